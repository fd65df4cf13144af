import type { ReactElement } from 'react';

import { Badge } from './badge';
import type { IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & {
  /** What is shown, where that is shorter than the label. */
  text?: string;
  icon?: IconName;
  dot?: string;
  /** Makes the chip one of a set of choices. */
  isChosen?: boolean;
};

export function Chip({ text, icon, dot, isChosen, ...rest }: Props): ReactElement {
  return (
    <Touchable role={isChosen === undefined ? 'button' : 'radio'} aria-checked={isChosen} {...rest}>
      <Badge
        text={text ?? rest.label}
        icon={icon}
        dot={dot}
        fill={isChosen ? 'accent' : 'accentTint'}
        ink={isChosen ? 'onAccent' : 'accent'}
      />
    </Touchable>
  );
}
