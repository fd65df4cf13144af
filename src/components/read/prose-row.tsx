import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/contexts/theme-context';

import { NoteMarker } from './note-marker';
import type { RowProps } from './row-props';
import { StyledWords, VerseNumber } from './verse-parts';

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
            {hasNote && <NoteMarker piece={piece} type={type} actions={actions} />}
          </Fragment>
        );
      })}
    </Text>
  );
}
