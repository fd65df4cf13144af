import type { Passage } from '@/types/bible';
import type { ReadSheet } from '@/types/reading';

export function selectionOf(sheet: ReadSheet | null): Passage | null {
  return sheet && 'passage' in sheet ? sheet.passage : null;
}

/** A tap on either end takes that verse off. A tap on any other verse makes it an end. */
export function selectionAfterTap(selection: Passage, verse: number): Passage | null {
  const { verseStart, verseEnd } = selection;
  if (verse === verseStart && verse === verseEnd) return null;
  if (verse === verseStart) return { ...selection, verseStart: verse + 1 };
  if (verse === verseEnd) return { ...selection, verseEnd: verse - 1 };
  return verse < verseStart
    ? { ...selection, verseStart: verse }
    : { ...selection, verseEnd: verse };
}
