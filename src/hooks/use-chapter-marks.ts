import { useQuery } from '@tanstack/react-query';

import { useFeatures } from '@/contexts/features-context';
import { standsFor } from '@/domain/passages';
import type { Chapter } from '@/types/bible';
import type { HighlightColour, Note } from '@/types/notes';

type MarksByVerse = {
  colourOf(verse: number): HighlightColour | undefined;
  notesOn(verse: number): Note[];
};

/** The reader's marks. If their database will not open there are none, and the Notes tab says why. */
export function useChapterMarks({ translationId, book, chapter, verses }: Chapter): MarksByVerse {
  const { notes } = useFeatures();
  const { data } = useQuery({
    queryKey: ['notes', 'chapter', translationId, book, chapter],
    queryFn: () => notes.loadChapterMarks(translationId, { book, chapter }),
  });

  return {
    colourOf: (verse) => data?.highlights[verse],
    notesOn: (verse) => data?.notes.filter((note) => standsFor(verses, verse, note)) ?? [],
  };
}
