import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import type { RowProps } from './row-props';

/** A psalm's title, a letter of Psalm 119, or a speaker in the Song of Solomon. */
export function HeadingRow({ row, type }: RowProps): ReactElement {
  const { quiet } = usePalette();
  const face =
    row.kind === 'title'
      ? [styles.title, { fontSize: type.fontSize * 0.9 }]
      : [styles.label, { fontSize: type.fontSize * 0.68, marginBottom: -type.fontSize / 2 }];
  return (
    <Text role="heading" style={[type, face, { color: quiet }]}>
      {row.pieces[0].text}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: FONTS.bookItalic },
  label: { fontFamily: FONTS.controlStrong, letterSpacing: 1.5, textTransform: 'uppercase' },
});
