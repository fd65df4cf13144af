import { VERSE_COUNTS } from '@/constants/verse-counts';
import type { ChapterRef, VerseRef } from '@/types/bible';

import { isSameChapter } from './chapters';
import { chapterLabel, verseLabel } from './reference-labels';

/** Verses that other Bibles number and none of ours do, with where their words are. */
const NUMBERED_ELSEWHERE: Record<string, VerseRef> = {
  '3 John 1:15': { book: 64, chapter: 1, verse: 14 },
  'Revelation 12:18': { book: 66, chapter: 13, verse: 1 },
};

/** The highest verse number in any of the translations, or 0 if there is no such chapter. */
export function lastVerseOf({ book, chapter }: ChapterRef): number {
  return VERSE_COUNTS[book - 1]?.[chapter - 1] ?? 0;
}

export function verseExists(ref: VerseRef): boolean {
  return ref.verse >= 1 && ref.verse <= lastVerseOf(ref);
}

export function toOurNumbering(ref: VerseRef): VerseRef {
  return NUMBERED_ELSEWHERE[verseLabel(ref)] ?? ref;
}

/** The commentary follows the KJV, whose Romans 16:25-27 the WEB prints as 14:24-26. */
export function toKjvNumbering(ref: VerseRef): VerseRef {
  const isMovedDoxology = chapterLabel(ref) === 'Romans 14' && ref.verse >= 24;
  return isMovedDoxology ? { book: ref.book, chapter: 16, verse: ref.verse + 1 } : ref;
}

/** The verse itself or, where a translation lacks it, the nearest lower one. */
export function nearestVerse<Item extends { verse: number }>(verses: Item[], wanted: number): Item {
  return verses.findLast(({ verse }) => verse <= wanted) ?? verses[0];
}

/** A chapter opens at the place given if that lies in it, and otherwise at its start. */
export function openingVerse(chapter: ChapterRef, place: VerseRef | null): number {
  return place && isSameChapter(place, chapter) ? place.verse : 1;
}
