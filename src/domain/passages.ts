import type { ChapterRef, Passage, TranslationId, Verse, VerseRef } from '@/types/bible';

import { isSameChapter } from './chapters';
import { versesIn } from './verse-numbering';

export function firstVerseOf({ book, chapter, verseStart }: Passage): VerseRef {
  return { book, chapter, verse: verseStart };
}

export function passageOf({ book, chapter, verse }: VerseRef): Passage {
  return { book, chapter, verseStart: verse, verseEnd: verse };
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

export function verseOf({ book, chapter }: ChapterRef, verse: number): VerseRef {
  return { book, chapter, verse };
}

export function holdsVerse(passage: Passage | null, ref: VerseRef): boolean {
  return passage !== null && isSameChapter(passage, ref) && coversVerse(passage, ref.verse);
}

/** A passage as a translation numbers it, as far as one chapter goes. Nothing if all is omitted. */
export function passageIn(translationId: TranslationId, passage: Passage): Passage | null {
  const [first, ...others] = versesIn(translationId, passage);
  if (!first) return null;
  const last = others.findLast((ref) => isSameChapter(ref, first)) ?? first;
  return { ...passageOf(first), verseEnd: last.verse };
}
