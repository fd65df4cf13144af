import { VERSE_COUNTS } from '@/constants/verse-counts';
import type { ChapterRef, Passage, Verse, VerseRef } from '@/types/bible';
import type { Mark } from '@/types/notes';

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

export function firstVerseOf({ book, chapter, verseStart }: Passage): VerseRef {
  return { book, chapter, verse: verseStart };
}

export function passageOf({ book, chapter, verse }: VerseRef): Passage {
  return { book, chapter, verseStart: verse, verseEnd: verse };
}

export function passageOfMark(mark: Mark): Passage {
  return mark.kind === 'note' ? mark : passageOf(mark);
}

/** The verse itself or, where a translation lacks it, the nearest lower one. */
export function nearestVerse<Item extends { verse: number }>(verses: Item[], wanted: number): Item {
  return verses.findLast(({ verse }) => verse <= wanted) ?? verses[0];
}

/** A chapter opens at the place given if that lies in it, and otherwise at its start. */
export function openingVerse(chapter: ChapterRef, place: VerseRef | null): number {
  return place && isSameChapter(place, chapter) ? place.verse : 1;
}

/** Whether a verse is in a passage, or is the nearest to one that the translation lacks. */
export function standsFor(verses: Verse[], verse: number, passage: Passage): boolean {
  return coversVerse(passage, verse) || nearestVerse(verses, passage.verseEnd).verse === verse;
}

export function coversVerse({ verseStart, verseEnd }: Passage, verse: number): boolean {
  return verse >= verseStart && verse <= verseEnd;
}

/** Those of a passage's verses that the translation has, which may be none. */
export function versesInPassage(verses: Verse[], passage: Passage): Verse[] {
  return verses.filter(({ verse }) => coversVerse(passage, verse));
}
