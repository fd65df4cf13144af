import { VERSE_COUNTS } from '@/constants/verse-counts';
import type { ChapterRef, Passage, TranslationId, VerseRef } from '@/types/bible';

import { isSameChapter } from './chapters';

const [MATTHEW, MARK, LUKE, JOHN, ACTS, ROMANS] = [40, 41, 42, 43, 44, 45];
const [THIRD_JOHN, REVELATION] = [64, 66];

function at(book: number, chapter: number, verse: number): VerseRef {
  return { book, chapter, verse };
}

type Move = { from: VerseRef; to: VerseRef };

/** Verses that other Bibles number and none of ours do. */
const FROM_OTHER_BIBLES: Move[] = [
  { from: at(THIRD_JOHN, 1, 15), to: at(THIRD_JOHN, 1, 14) },
  { from: at(REVELATION, 12, 18), to: at(REVELATION, 13, 1) },
];

/** The doxology of Romans. No translation has other words at either set of numbers. */
const TO_WEB: Move[] = [
  { from: at(ROMANS, 16, 25), to: at(ROMANS, 14, 24) },
  { from: at(ROMANS, 16, 26), to: at(ROMANS, 14, 25) },
  { from: at(ROMANS, 16, 27), to: at(ROMANS, 14, 26) },
];
const FROM_WEB: Move[] = TO_WEB.map(({ from, to }) => ({ from: to, to: from }));

const ONLY_IN_KJV = [at(LUKE, 17, 36), at(ACTS, 8, 37), at(ACTS, 15, 34), at(ACTS, 24, 7)];
const ONLY_IN_KJV_AND_WEB = [
  at(MATTHEW, 17, 21),
  at(MATTHEW, 18, 11),
  at(MATTHEW, 23, 14),
  at(MARK, 7, 16),
  at(MARK, 9, 44),
  at(MARK, 9, 46),
  at(MARK, 11, 26),
  at(MARK, 15, 28),
  at(LUKE, 23, 17),
  at(JOHN, 5, 4),
  at(ACTS, 28, 29),
  at(ROMANS, 16, 24),
];

type Numbering = { moves: Move[]; omitted: VerseRef[] };

const KJV: Numbering = { moves: [...FROM_OTHER_BIBLES, ...FROM_WEB], omitted: [] };
const WEB: Numbering = { moves: [...FROM_OTHER_BIBLES, ...TO_WEB], omitted: ONLY_IN_KJV };
const ASV: Numbering = { ...KJV, omitted: [...ONLY_IN_KJV, ...ONLY_IN_KJV_AND_WEB] };
const NUMBERINGS: Record<TranslationId, Numbering> = { WEB, KJV, ASV, BBE: ASV };

export function isSameVerse(a: VerseRef, b: VerseRef): boolean {
  return a.verse === b.verse && isSameChapter(a, b);
}

/** Where a translation has the words of a reference, whichever Bible the reference came from. */
export function verseIn(translationId: TranslationId, ref: VerseRef): VerseRef {
  const move = NUMBERINGS[translationId].moves.find(({ from }) => isSameVerse(from, ref));
  return move?.to ?? at(ref.book, ref.chapter, ref.verse);
}

/** Whether a translation leaves the verse out. The KJV leaves out none. */
export function isOmitted(translationId: TranslationId, ref: VerseRef): boolean {
  return NUMBERINGS[translationId].omitted.some((omitted) => isSameVerse(omitted, ref));
}

export function versesOf({ book, chapter, verseStart, verseEnd }: Passage): VerseRef[] {
  const length = verseEnd - verseStart + 1;
  return Array.from({ length }, (_, index) => ({ book, chapter, verse: verseStart + index }));
}

/** Where a translation has a passage's words: perhaps nowhere, or partly in another chapter. */
export function versesIn(translationId: TranslationId, passage: Passage): VerseRef[] {
  return versesOf(passage)
    .map((ref) => verseIn(translationId, ref))
    .filter((ref) => !isOmitted(translationId, ref));
}

/** The highest verse number in any of the translations, or 0 if there is no such chapter. */
export function lastVerseOf({ book, chapter }: ChapterRef): number {
  return VERSE_COUNTS[book - 1]?.[chapter - 1] ?? 0;
}

export function verseExists(ref: VerseRef): boolean {
  return ref.verse >= 1 && ref.verse <= lastVerseOf(ref);
}

/** The verse itself or, where a translation lacks it, the nearest lower one. */
export function nearestVerse<Item extends { verse: number }>(verses: Item[], wanted: number): Item {
  return verses.findLast(({ verse }) => verse <= wanted) ?? verses[0];
}

/** A chapter opens at the place given if that lies in it, and otherwise at its start. */
export function openingVerse(chapter: ChapterRef, place: VerseRef | null): number {
  return place && isSameChapter(place, chapter) ? place.verse : 1;
}
