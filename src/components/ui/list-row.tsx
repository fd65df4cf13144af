import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { layout } from './layout';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & {
  detail?: string;
  icon?: IconName;
  /** Makes the row one of a set of choices. */
  isChosen?: boolean;
  /** Leads to another screen or sheet. */
  leadsOn?: boolean;
  /** The first row of a card has no rule above it. */
  isFirst?: boolean;
};

export function ListRow({
  detail,
  icon,
  isChosen,
  leadsOn,
  isFirst,
  label,
  ...rest
}: Props): ReactElement {
  const { line } = usePalette();
  return (
    <Touchable
      label={detail ? `${label}, ${detail}` : label}
      role={isChosen === undefined ? 'button' : 'radio'}
      aria-checked={isChosen}
      style={[styles.row, !isFirst && { borderTopWidth: 1, borderColor: line }]}
      {...rest}>
      {icon && <Icon name={icon} tone="accent" />}
      <View style={layout.fill}>
        <Text variant={isChosen ? 'strong' : 'body'} numberOfLines={3}>
          {label}
        </Text>
        {detail ? (
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        ) : null}
      </View>
      {isChosen && <Icon name="checkmark" tone="accent" />}
      {leadsOn && <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, minHeight: 52, paddingVertical: 10 },
});
