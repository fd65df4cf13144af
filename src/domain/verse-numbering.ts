import { VERSE_COUNTS } from '@/constants/verse-counts';
import type { ChapterRef, Passage, Verse, VerseRef } from '@/types/bible';

import { verseLabel } from './reference-labels';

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

/** The verse itself or, where a translation lacks it, the nearest lower one. */
export function nearestVerse(verses: Verse[], wanted: number): Verse {
  return verses.findLast(({ verse }) => verse <= wanted) ?? verses[0];
}

/** Those of a passage's verses that the translation has, which may be none. */
export function versesInPassage(verses: Verse[], { verseStart, verseEnd }: Passage): Verse[] {
  return verses.filter(({ verse }) => verse >= verseStart && verse <= verseEnd);
}
