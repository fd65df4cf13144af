import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { TYPE, type Tone } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone };

export function Text({ variant = 'body', tone = 'text', style, ...rest }: Props): ReactElement {
  const palette = usePalette();
  return <NativeText style={[TYPE[variant], { color: palette[tone] }, style]} {...rest} />;
}
