import type { ReactElement } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { FONTS } from '@/constants/theme';
import { usePalette, useThemeName } from '@/contexts/theme-context';

export type TextFieldProps = TextInputProps & { label: string };

export function TextField({ label, style, ...rest }: TextFieldProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      aria-label={label}
      placeholder={label}
      placeholderTextColor={palette.quiet}
      cursorColor={palette.accent}
      keyboardAppearance={useThemeName() === 'dark' ? 'dark' : 'light'}
      style={[styles.field, { color: palette.text }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    minWidth: 0,
    fontFamily: FONTS.control,
    fontSize: 16,
  },
});
