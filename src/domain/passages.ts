import type { Passage, Verse, VerseRef } from '@/types/bible';

import { isSameChapter } from './chapters';
import { nearestVerse } from './verse-numbering';

export function firstVerseOf({ book, chapter, verseStart }: Passage): VerseRef {
  return { book, chapter, verse: verseStart };
}

export function passageOf({ book, chapter, verse }: VerseRef): Passage {
  return { book, chapter, verseStart: verse, verseEnd: verse };
}

export function versesOf({ book, chapter, verseStart, verseEnd }: Passage): VerseRef[] {
  const length = verseEnd - verseStart + 1;
  return Array.from({ length }, (_, index) => ({ book, chapter, verse: verseStart + index }));
}

/** Whether a verse is in a passage, or is the nearest to one that the translation lacks. */
export function standsFor(verses: Verse[], verse: number, passage: Passage): boolean {
  return coversVerse(passage, verse) || nearestVerse(verses, passage.verseEnd).verse === verse;
}

export function coversVerse({ verseStart, verseEnd }: Passage, verse: number): boolean {
  return verse >= verseStart && verse <= verseEnd;
}

export function overlaps(a: Passage, b: Passage): boolean {
  return isSameChapter(a, b) && a.verseStart <= b.verseEnd && b.verseStart <= a.verseEnd;
}

/** Those of a passage's verses that the translation has, which may be none. */
export function versesInPassage(verses: Verse[], passage: Passage): Verse[] {
  return verses.filter(({ verse }) => coversVerse(passage, verse));
}
