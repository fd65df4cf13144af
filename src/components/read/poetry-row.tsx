import type { ReactElement } from 'react';
import { PixelRatio, Pressable, StyleSheet, Text } from 'react-native';

import { singleTap } from '@/components/ui/tap-shield';
import { FONTS } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import type { Piece } from '@/domain/page-rows';
import { verseOf } from '@/domain/passages';
import { wordSpans } from '@/domain/spans';
import type { Span } from '@/types/bible';

import { NoteMarker } from './note-marker';
import { verseBlockStyle } from './page-styles';
import type { RowProps } from './row-props';
import { StyledWords, VerseNumber } from './verse-parts';

const INSET = 3;
const NUMBER_EMS = 1.1;
const INDENT_EMS = 0.8;
const NARROWEST_LINE = 230;
const WIDE_CHARACTER_EMS = 0.58;

/** The opening words, which fit one line on any phone, share a box so that there are fewer to draw. */
function wrappingBoxes(piece: Piece, fontSize: number): Span[] {
  const sureToFit = piece.start + NARROWEST_LINE / (fontSize * WIDE_CHARACTER_EMS);
  const later = wordSpans(piece.text, piece).filter(
    ({ end }, index) => index > 0 && end > sureToFit,
  );
  return [{ start: piece.start, end: later[0]?.start ?? piece.end }, ...later];
}

/**
 * A line of poetry. Text has no hanging indent, so its words wrap as boxes, and the box of the
 * verse number pulls the first line back.
 */
export function PoetryRow({ chapter, row, marks, type, actions }: RowProps): ReactElement {
  const palette = usePalette();
  const [piece] = row.pieces;
  const [{ tint, isSpoken, hasNote }] = marks;
  const { verse } = piece;
  const words = wrappingBoxes(piece, type.fontSize * PixelRatio.getFontScale());
  const indent = (NUMBER_EMS + (row.kind === 'indent' ? INDENT_EMS : 0)) * type.fontSize;
  const turnover = (NUMBER_EMS + 2 * INDENT_EMS) * type.fontSize;
  const isSelah = row.kind === 'selah';
  return (
    <Pressable
      testID={`verse-${verse}`}
      aria-selected={isSpoken}
      style={[
        verseBlockStyle(piece, tint && palette[tint]),
        styles.words,
        { paddingLeft: INSET + turnover },
        isSelah && styles.selah,
      ]}
      onPress={singleTap(() => actions.pressVerse(verseOf(chapter, verse)))}>
      <Text style={[type, { marginLeft: -turnover, minWidth: indent }]}>
        {piece.opensVerse && <VerseNumber verse={verse} isTinted={tint !== undefined} />}
      </Text>
      {words.map((word) => (
        <Text key={word.start} style={[type, isSelah && styles.selahWord]}>
          <StyledWords piece={piece} span={word} fontSize={type.fontSize} />
        </Text>
      ))}
      {hasNote && <NoteMarker chapter={chapter} piece={piece} type={type} actions={actions} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
  selah: { justifyContent: 'flex-end' },
  selahWord: { fontFamily: FONTS.bookItalic },
});
