import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, type Tone } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import { Icon, type IconName } from './icon';
import { Touchable, type TouchableProps } from './touchable';

type Props = TouchableProps & { icon: IconName; tone?: Tone; fill?: Tone };

export function IconButton({ icon, tone, fill, style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return (
    <Touchable style={[styles.button, fill && { backgroundColor: palette[fill] }, style]} {...rest}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: SIZES.touch / 2 },
});
