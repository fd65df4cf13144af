import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { singleTap } from '@/components/ui/tap-shield';
import { usePalette } from '@/contexts/theme-context';
import type { Piece } from '@/domain/page-rows';
import { verseOf } from '@/domain/passages';
import { t } from '@/locales';

import type { RowProps } from './row-props';
import { NO_BREAK_SPACE } from './verse-parts';

type Props = Pick<RowProps, 'chapter' | 'type' | 'actions'> & { piece: Piece };

/** Follows the last word of a verse that has a note. */
export function NoteMarker({
  chapter,
  piece: { verse, closesVerse },
  type,
  actions,
}: Props): ReactElement | null {
  const { accent } = usePalette();
  if (!closesVerse) return null;
  return (
    <Text
      role="link"
      aria-label={t('read.notesOnVerse', { verse })}
      suppressHighlighting
      onPress={singleTap(() => actions.openNotes(verseOf(chapter, verse)))}
      style={type}>
      {NO_BREAK_SPACE}
      <Ionicons allowFontScaling name="document-text" size={type.fontSize * 0.8} color={accent} />
    </Text>
  );
}
