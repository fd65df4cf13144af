import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { Text } from 'react-native';

import { usePalette } from '@/contexts/theme-context';
import type { Piece } from '@/domain/page-rows';
import { t } from '@/locales';

import type { RowProps } from './row-props';
import { NO_BREAK_SPACE } from './verse-parts';

type Props = Pick<RowProps, 'type' | 'actions'> & { piece: Piece };

/** Follows the last word of a verse that has a note. */
export function NoteMarker({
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
      onPress={() => actions.openVerseSheet(verse)}
      style={type}>
      {NO_BREAK_SPACE}
      <Ionicons allowFontScaling name="document-text" size={type.fontSize * 0.8} color={accent} />
    </Text>
  );
}
