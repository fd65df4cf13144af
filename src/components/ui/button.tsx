import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, type Tone } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

const KINDS = {
  primary: { fill: 'accent', ink: 'onAccent' },
  secondary: { fill: 'accentTint', ink: 'accent' },
  danger: { fill: 'danger', ink: 'onAccent' },
} satisfies Record<string, { fill: Tone; ink: Tone }>;

type Props = TouchableProps & { kind?: keyof typeof KINDS; icon?: IconName };

export function Button({ kind = 'primary', icon, style, ...rest }: Props): ReactElement {
  const { fill, ink } = KINDS[kind];
  return (
    <Touchable style={[styles.button, { backgroundColor: usePalette()[fill] }, style]} {...rest}>
      {icon && <Icon name={icon} size={20} tone={ink} />}
      <Text variant="strong" tone={ink} style={styles.label}>
        {rest.label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: SIZES.padding,
    paddingVertical: 11,
    borderRadius: 10,
  },
  label: { flexShrink: 1, textAlign: 'center' },
});
