import type { ChapterIndex, Postings, Stretch } from '@/types/scan';

import { verseAt } from '../verse-ordinals';
import { type Header, findHeaders } from './headers';
import { chaptersIn, gapBetween } from './stretches';
import { SHINGLE, WORD, hashWords, termsOf } from './terms';
import { toWords } from './words';

const VERSES_ON_PAGE = 30;
/** A frame of this size may span the page's width. */
const WORDS_IN_WIDE_VIEW = 300;
/** "The" and "and" are about a tenth of English prose, and survive much misreading. */
const MIN_COMMONEST_SHARE = 0.02;
/** Shorter words of any language are often English words too. */
const MIN_TELLING_LETTERS = 4;
/** The index has about two thirds of an English page's longer words, and a fifth of a French one's. */
const MIN_KNOWN_SHARE = 1 / 3;

/** What was read from a frame: its headers, and the rest as text and as hashed words. */
export type Page = { headers: Header[]; text: string; words: number[] };

export function readPage(lines: string[]): Page {
  const headers = findHeaders(lines.map((line) => line.trim()));
  const text = lines.filter((_, at) => !headers.some(({ line }) => line === at)).join('\n');
  return { headers, text, words: hashWords(text) };
}

export function isEnglishProse(text: string): boolean {
  const spelt = toWords(text);
  const commonest = spelt.filter((word) => word === 'the' || word === 'and');
  return commonest.length > spelt.length * MIN_COMMONEST_SHARE;
}

export function isEnglish({ text, words }: Page, postings: Postings): boolean {
  if (isEnglishProse(text)) return true;

  // A list may have no "the" or "and".
  const spelt = toWords(text);
  const telling = termsOf(words, WORD).filter((_, at) => spelt[at].length >= MIN_TELLING_LETTERS);
  return telling.filter((term) => postings.has(term)).length > telling.length * MIN_KNOWN_SHARE;
}

/** For each distinct shingle of the page that the index has, its verses. */
export function shingleHits({ words }: Page, postings: Postings): Uint16Array[] {
  return [...new Set(termsOf(words, SHINGLE))]
    .map((shingle) => postings.get(shingle))
    .filter((ordinals) => ordinals !== undefined);
}

export function headedChapters({ headers }: Page): ChapterIndex[] {
  return [...new Set(headers.flatMap(({ stretch }) => (stretch ? chaptersIn(stretch) : [])))];
}

/** Whether a header points to within a page of the passage. */
export function isHeaded({ headers }: Page, passage: Stretch): boolean {
  return headers.some(({ stretch }) => stretch && gapBetween(stretch, passage) <= VERSES_ON_PAGE);
}

/** Whether a header that gives no chapter names the passage's book. */
export function isBookNamed({ headers }: Page, passage: Stretch): boolean {
  return headers.some(({ book, stretch }) => !stretch && book === verseAt(passage.last).book);
}

/** How many unseen verses may lie between two parts of the frame, as between its columns. */
export function maxVerseGap({ words }: Page): number {
  return VERSES_ON_PAGE * Math.min(1, words.length / WORDS_IN_WIDE_VIEW);
}
