import type { ReactElement } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { usePalette } from '@/contexts/theme-context';
import { wordSpans } from '@/domain/spans';

import { NoteMarker } from './note-marker';
import type { RowProps } from './row-props';
import { verseBlockStyle } from './verse-block';
import { StyledWords, VerseNumber } from './verse-parts';

/** A line of poetry. Text has no hanging indent, so its words wrap as boxes and the first is pulled back. */
export function PoetryRow({ row, marks, type, actions }: RowProps): ReactElement {
  const palette = usePalette();
  const [piece] = row.pieces;
  const [{ tint, isSpoken, hasNote }] = marks;
  const { verse } = piece;
  const words = wordSpans(piece.text, piece);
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
