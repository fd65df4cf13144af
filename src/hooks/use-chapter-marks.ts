import { useQuery } from '@tanstack/react-query';

import { useFeatures } from '@/contexts/features-context';
import { markedVerses } from '@/domain/mark-verses';
import type { Chapter } from '@/types/bible';
import type { HighlightColour, Note } from '@/types/notes';

type MarksByVerse = {
  colourOf(verse: number): HighlightColour | undefined;
  notesOn(verse: number): Note[];
};

/** The reader's marks. If their database will not open there are none, and the Notes tab says why. */
export function useChapterMarks({ translationId, book, chapter }: Chapter): MarksByVerse {
  const { notes } = useFeatures();
  const { data } = useQuery({
    queryKey: ['notes', 'chapter', translationId, book, chapter],
    queryFn: () => notes.loadChapterMarks(translationId, { book, chapter }),
  });

  const notesByVerse = new Map<number, Note[]>();
  for (const note of data?.notes ?? []) {
    for (const ref of markedVerses(translationId, note)) {
      if (ref.chapter === chapter)
        notesByVerse.set(ref.verse, [...(notesByVerse.get(ref.verse) ?? []), note]);
    }
  }

  return {
    colourOf: (verse) => data?.highlights[verse],
    notesOn: (verse) => notesByVerse.get(verse) ?? [],
  };
}
