import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';

import { singleTap } from '@/components/ui/tap-shield';
import { usePalette } from '@/contexts/theme-context';
import { verseOf } from '@/domain/passages';

import { NoteMarker } from './note-marker';
import type { RowProps } from './row-props';
import { StyledWords, VerseNumber } from './verse-parts';

export function ProseRow({ chapter, row, marks, type, actions }: RowProps): ReactElement {
  const palette = usePalette();
  return (
    <Text style={type}>
      {row.pieces.map((piece, index) => {
        const { verse } = piece;
        const { tint, isSpoken, hasNote } = marks[index];
        // Verses of one tint read as one stretch, so the space between them is tinted too.
        const joinsNext = tint !== undefined && tint === marks[index + 1]?.tint;
        return (
          <Fragment key={verse}>
            <Text
              testID={`verse-${verse}`}
              aria-selected={isSpoken}
              style={tint && { backgroundColor: palette[tint] }}
              suppressHighlighting
              onPress={singleTap(() => actions.pressVerse(verseOf(chapter, verse)))}>
              {piece.opensVerse && <VerseNumber verse={verse} isTinted={tint !== undefined} />}
              <StyledWords piece={piece} fontSize={type.fontSize} />
              {hasNote && (
                <NoteMarker chapter={chapter} piece={piece} type={type} actions={actions} />
              )}
              {joinsNext && ' '}
            </Text>
            {!joinsNext && index < marks.length - 1 && ' '}
          </Fragment>
        );
      })}
    </Text>
  );
}
