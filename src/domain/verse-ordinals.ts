import type { Testament, VerseRef } from '@/types/bible';
import type { ChapterIndex, Stretch } from '@/types/scan';

import { CHAPTERS, chapterIndex } from './chapters';
import { lastVerseOf } from './verse-numbering';

// A verse's ordinal counts from 0 at Genesis 1:1, so neighbours differ by one even across books.

const FIRST_ORDINALS = [0];
for (const chapter of CHAPTERS) FIRST_ORDINALS.push(FIRST_ORDINALS.at(-1)! + lastVerseOf(chapter));

export const VERSE_COUNT = FIRST_ORDINALS[CHAPTERS.length];

const CHAPTER_INDEXES = new Uint16Array(VERSE_COUNT);
CHAPTERS.forEach((_, index) => {
  CHAPTER_INDEXES.fill(index, FIRST_ORDINALS[index], FIRST_ORDINALS[index + 1]);
});

export function ordinalOf(ref: VerseRef): number {
  return FIRST_ORDINALS[chapterIndex(ref)] + ref.verse - 1;
}

export function chapterAt(ordinal: number): ChapterIndex {
  return CHAPTER_INDEXES[ordinal];
}

export function stretchOf(chapter: ChapterIndex): Stretch {
  return { first: FIRST_ORDINALS[chapter], last: FIRST_ORDINALS[chapter + 1] - 1 };
}

export function verseAt(ordinal: number): VerseRef {
  const chapter = chapterAt(ordinal);
  return { ...CHAPTERS[chapter], verse: ordinal - FIRST_ORDINALS[chapter] + 1 };
}

/** The ordinals of a testament, or of the whole Bible. */
export function ordinalRangeOf(testament?: Testament): [first: number, last: number] {
  const matthew = ordinalOf({ book: 40, chapter: 1, verse: 1 });
  return [testament === 'NT' ? matthew : 0, (testament === 'OT' ? matthew : VERSE_COUNT) - 1];
}
