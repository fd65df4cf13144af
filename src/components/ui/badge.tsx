import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_TEXT_SCALE, type Tone } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type Props = {
  text: string;
  icon?: IconName;
  /** A colour to show before the text. */
  dot?: string;
  fill?: Tone;
  ink?: Tone;
};

export function Badge({
  text,
  icon,
  dot,
  fill = 'accentTint',
  ink = 'accent',
}: Props): ReactElement {
  return (
    <View style={[styles.badge, { backgroundColor: usePalette()[fill] }]}>
      {icon && <Icon name={icon} size={16} tone={ink} />}
      {dot ? <View style={[styles.dot, { backgroundColor: dot }]} /> : null}
      <Text
        variant="label"
        tone={ink}
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 8,
  },
  dot: { width: 14, height: 14, borderRadius: 7 },
  text: { flexShrink: 1 },
});
