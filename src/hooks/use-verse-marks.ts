import type { Tone } from '@/constants/theme';
import { holdsVerse, verseOf } from '@/domain/passages';
import { isSameVerse } from '@/domain/verse-numbering';
import type { Chapter, Passage, VerseRef } from '@/types/bible';

import { useChapterMarks } from './use-chapter-marks';

/** The marks that come and go, wherever in the Bible they are. */
export type PassingMarks = {
  selection: Passage | null;
  sought: Passage | null;
  spoken: VerseRef | null;
};

export type VerseMark = {
  tint: Tone | undefined;
  isSpoken: boolean;
  isSelected: boolean;
  hasNote: boolean;
};

/** How each verse of a page is marked. */
export function useVerseMarks(
  chapter: Chapter,
  { selection, sought, spoken }: PassingMarks,
): (verse: number) => VerseMark {
  const { colourOf, notesOn } = useChapterMarks(chapter);

  return (verse) => {
    const ref = verseOf(chapter, verse);
    const isSpoken = spoken !== null && isSameVerse(spoken, ref);
    const isSelected = holdsVerse(selection, ref);
    const restingTint = colourOf(verse) ?? (holdsVerse(sought, ref) ? 'accentTint' : undefined);
    return {
      tint: isSpoken || isSelected ? 'accentTint' : restingTint,
      isSpoken,
      isSelected,
      hasNote: notesOn(verse).length > 0,
    };
  };
}
