import type { ReactElement } from 'react';
import { PixelRatio, Pressable, StyleSheet, Text, View } from 'react-native';

import { usePalette } from '@/contexts/theme-context';
import type { Piece } from '@/domain/page-rows';
import { wordSpans } from '@/domain/spans';
import type { Span } from '@/types/bible';

import { NoteMarker } from './note-marker';
import type { RowProps } from './row-props';
import { verseBlockStyle } from './verse-block';
import { StyledWords, VerseNumber } from './verse-parts';

const NARROWEST_LINE = 250;
const WIDE_CHARACTER_EMS = 0.58;

/** The opening words, which fit one line on any phone, share a box so that there are fewer to draw. */
function wrappingBoxes(piece: Piece, fontSize: number): Span[] {
  const sureToFit = piece.start + NARROWEST_LINE / (fontSize * WIDE_CHARACTER_EMS);
  const later = wordSpans(piece.text, piece).filter(
    ({ end }, index) => index > 0 && end > sureToFit,
  );
  return [{ start: piece.start, end: later[0]?.start ?? piece.end }, ...later];
}

/** A line of poetry. Text has no hanging indent, so its words wrap as boxes and the first is pulled back. */
export function PoetryRow({ row, marks, type, actions }: RowProps): ReactElement {
  const palette = usePalette();
  const [piece] = row.pieces;
  const [{ tint, isSpoken, hasNote }] = marks;
  const { verse } = piece;
  const words = wrappingBoxes(piece, type.fontSize * PixelRatio.getFontScale());
  const overflowIndent = type.fontSize * 1.7;
  const firstIndent = row.kind === 'indent' ? type.fontSize * 0.85 : 0;
  return (
    <Pressable
      testID={`verse-${verse}`}
      aria-selected={isSpoken}
      style={verseBlockStyle(piece, tint && palette[tint])}
      onPress={() => actions.pressVerse(verse)}>
      <View style={[styles.words, { paddingLeft: overflowIndent }]}>
        {words.map((word, index) => (
          <Text
            key={index}
            style={[type, index === 0 && { marginLeft: firstIndent - overflowIndent }]}>
            {index === 0 && piece.opensVerse && (
              <VerseNumber verse={verse} isTinted={tint !== undefined} />
            )}
            <StyledWords piece={piece} span={word} fontSize={type.fontSize} />
          </Text>
        ))}
        {hasNote && <NoteMarker piece={piece} type={type} actions={actions} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: 'row', flexWrap: 'wrap' },
});
