import type { ChapterRef, VerseRef } from '@/types/bible';

import { CHAPTERS, chapterIndex } from '../chapters';
import { lastVerseOf } from '../verse-numbering';

// A verse's place counts from 0 at Genesis 1:1, so neighbours differ by one even across books.

const FIRST_PLACES = [0];
for (const chapter of CHAPTERS) FIRST_PLACES.push(FIRST_PLACES.at(-1)! + lastVerseOf(chapter));

export const PLACE_COUNT = FIRST_PLACES[CHAPTERS.length];

const CHAPTER_INDEXES = new Uint16Array(PLACE_COUNT);
CHAPTERS.forEach((_, index) => {
  CHAPTER_INDEXES.fill(index, FIRST_PLACES[index], FIRST_PLACES[index + 1]);
});

export function placeOf(chapter: ChapterRef, verse: number): number {
  return FIRST_PLACES[chapterIndex(chapter)] + verse - 1;
}

/** Always the same object for one chapter, so it can key a map. */
export function chapterAt(place: number): ChapterRef {
  return CHAPTERS[CHAPTER_INDEXES[place]];
}

export function verseAt(place: number): VerseRef {
  const chapter = chapterAt(place);
  return { ...chapter, verse: place - placeOf(chapter, 1) + 1 };
}
