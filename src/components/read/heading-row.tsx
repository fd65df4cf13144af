import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import type { RowProps } from './row-props';

export function HeadingRow({ row, type }: RowProps): ReactElement {
  const { quiet } = usePalette();
  const face =
    row.kind === 'title'
      ? [styles.title, { fontSize: type.fontSize * 0.9 }]
      : [styles.letter, { fontSize: type.fontSize * 0.72 }];
  return (
    <Text role="heading" style={[type, face, { color: quiet }]}>
      {row.pieces[0].text}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONTS.bookItalic },
  letter: { fontFamily: FONTS.controlStrong, letterSpacing: 1.5 },
});
