import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { SIZES } from '@/constants/theme';

import { singleTap } from './tap-shield';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  /** What a screen reader says. */
  label: string;
  style?: StyleProp<ViewStyle>;
  /** Made to be tapped several times in a row, as a stepper is. */
  repeats?: boolean;
  onPress: () => void;
};

/** The base of every control: labelled, large enough for a thumb, and dimmed while pressed. */
export function Touchable({
  label,
  style,
  repeats,
  onPress,
  ...rest
}: TouchableProps): ReactElement {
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
      onPress={repeats ? onPress : singleTap(onPress)}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: SIZES.touch, minHeight: SIZES.touch, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
