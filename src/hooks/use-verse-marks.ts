import { useStore } from 'zustand';

import type { Tone } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { isSameChapter } from '@/domain/chapters';
import { standsFor } from '@/domain/passages';
import type { Chapter } from '@/types/bible';

import { useChapterMarks } from './use-chapter-marks';

export type VerseMark = { tint: Tone | undefined; isSpoken: boolean; hasNote: boolean };

/** How each verse of a page is marked: by the reader, by read-aloud, or as the one in hand. */
export function useVerseMarks(
  chapter: Chapter,
  selectedVerse: number | undefined,
): (verse: number) => VerseMark {
  const { reading, speech } = useFeatures();
  const { colourOf, notesOn } = useChapterMarks(chapter);
  const sought = useStore(reading.store, (state) =>
    state.sought && isSameChapter(state.sought, chapter) ? state.sought : null,
  );
  const spokenVerse = useStore(speech.store, ({ position }) =>
    position && isSameChapter(position, chapter) ? position.verse : null,
  );

  return (verse) => {
    const isSpoken = verse === spokenVerse;
    const isInHand =
      verse === selectedVerse || (sought !== null && standsFor(chapter.verses, verse, sought));
    const restingTint = colourOf(verse) ?? (isInHand ? 'accentTint' : undefined);
    return {
      tint: isSpoken ? 'accentTint' : restingTint,
      isSpoken,
      hasNote: notesOn(verse).length > 0,
    };
  };
}
