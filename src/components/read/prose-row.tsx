import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/contexts/theme-context';

import type { RowProps } from './row-props';
import { NoteMarker, StyledWords, VerseNumber } from './verse-parts';

export function ProseRow({ row, marks, type, actions }: RowProps): ReactElement {
  const palette = usePalette();
  return (
    <Text style={type}>
      {row.pieces.map((piece, index) => {
        const { verse } = piece;
        const { tint, isSpoken, hasNote } = marks[index];
        return (
          <Fragment key={verse}>
            {index > 0 && ' '}
            <Text
              testID={`verse-${verse}`}
              aria-selected={isSpoken}
              style={tint && { backgroundColor: palette[tint] }}
              onPress={() => actions.pressVerse(verse)}>
              {piece.opensVerse && <VerseNumber verse={verse} isTinted={tint !== undefined} />}
              <StyledWords piece={piece} fontSize={type.fontSize} />
            </Text>
            {hasNote && piece.closesVerse && (
              <NoteMarker
                verse={verse}
                fontSize={type.fontSize}
                onPress={() => actions.openVerseSheet(verse)}
              />
            )}
          </Fragment>
        );
      })}
    </Text>
  );
}
