import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { SIZES } from '@/constants/theme';

export type TouchableProps = Omit<PressableProps, 'style'> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({ label, style, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touch, minHeight: SIZES.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
