import type { Book } from '@/types/bible';
import type { Stretch } from '@/types/scan';

import { chapterIndex } from '../chapters';
import { lastVerseOf } from '../verse-numbering';
import { ordinalOf, stretchOf } from '../verse-ordinals';
import { chaptersIn } from './stretches';

const ROMAN_DIGITS: Record<string, number> = { i: 1, v: 5, x: 10, l: 50, c: 100 };
/** The shortest psalms come about six to a page. */
export const MAX_CHAPTERS_ON_PAGE = 6;

function toNumber(numeral: string): number {
  // No printer writes 08: a digit before it was lost.
  if (/\d/.test(numeral)) return numeral.startsWith('0') ? 0 : Number(numeral);
  // The "I." that ends a Roman numeral is often read as "L".
  const digits = [...numeral.replace(/(i|v|xx)l$/, '$1i')].map((letter) => ROMAN_DIGITS[letter]);
  return digits.reduce((sum, digit, at) => sum + (digit < digits[at + 1] ? -digit : digit), 0);
}

/** One side of a range: "3", "3:16", the German "3,16", or two chapters as in "22, 23". */
function readSide({ number: book }: Book, text: string): Stretch | null {
  const [chapter, second] = (text.match(/\d+|[ivxlc]+/g) ?? []).map(toNumber);
  const lastVerse = lastVerseOf({ book, chapter });
  if (lastVerse === 0) return null;

  const whole = stretchOf(chapterIndex({ book, chapter }));
  const later = { book, chapter: second };
  if (!text.includes(':') && second > chapter && second <= chapter + 2 && lastVerseOf(later) > 0) {
    return { first: whole.first, last: stretchOf(chapterIndex(later)).last };
  }
  if (!second || second > lastVerse) return whole;
  const ordinal = ordinalOf({ book, chapter, verse: second });
  return { first: ordinal, last: ordinal };
}

/** The verses that a header's numbers name, from "iii" to "2:23-3:21", if the book has them. */
export function readHeaderNumbers(book: Book, numbers: string): Stretch | null {
  if (book.chapterCount === 1) return stretchOf(chapterIndex({ book: book.number, chapter: 1 }));

  const [from, to] = numbers.split('-');
  const start = readSide(book, from);
  if (!start || !to) return start;

  // In "6:6-36" the range ends at a verse of the same chapter.
  const endsAtVerse = /\d[:.,] ?\d/.test(from) && !/\d[:.,] ?\d/.test(to);
  const end = readSide(book, endsAtVerse ? `${parseInt(from, 10)}:${to}` : to);
  if (!end || end.last < start.first) return start;
  const range = { first: start.first, last: end.last };
  return chaptersIn(range).length <= MAX_CHAPTERS_ON_PAGE ? range : start;
}
