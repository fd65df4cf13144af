import type { ChapterIndex, Stretch } from '@/types/scan';

import { CHAPTERS } from '../chapters';
import { verseOf } from '../passages';
import { ordinalOf, stretchOf } from '../verse-ordinals';
import { sizeOf } from './stretches';

/** Small raised figures are often missed, so a count may skip a few. */
const MAX_STEP = 3;
const MIN_NUMBERS = 3;
/** Even a terse language has nine to a verse. With fewer, the numbers are a list's or a table's. */
const MIN_WORDS_IN_VERSE = 7;
/** Other traditions number a psalm's title, or move a verse to the next chapter. */
const NUMBERING_SLACK = 2;

function numbersIn(text: string): number[] {
  const numbers = (text.match(/(?:^|\s)[1-9]\d{0,2}(?![\d:,])/g) ?? []).map(Number);
  const words = text.match(/\p{L}{2,}/gu) ?? [];
  return words.length >= numbers.length * MIN_WORDS_IN_VERSE ? numbers : [];
}

/** Whether the text numbers three verses in a row that the chapter has. */
export function hasVerseNumbersOf(text: string, chapter: ChapterIndex): boolean {
  const lastVerse = sizeOf(stretchOf(chapter));
  const numbers = new Set(numbersIn(text).filter((number) => number <= lastVerse));
  return [...numbers].some((number) => numbers.has(number + 1) && numbers.has(number + 2));
}

/** The numbers in a text that count up from, or to, one nearby. Others are not verse numbers. */
function findVerseNumbers(text: string): number[] {
  const numbers = numbersIn(text);
  const isStep = (from: number, to: number): boolean => to > from && to - from <= MAX_STEP;
  const counting = numbers.filter(
    (number, at) => isStep(numbers[at - 1], number) || isStep(number, numbers[at + 1]),
  );
  // Columns read straight across interleave two counts, and what is left of them misleads.
  return counting.length >= Math.max(MIN_NUMBERS, numbers.length / 2) ? counting : [];
}

/** One count for each chapter: a new one starts where the numbers drop. */
function splitIntoCounts(numbers: number[]): number[][] {
  const counts: number[][] = [];
  numbers.forEach((number, at) => {
    if (number >= numbers[at - 1]) counts[counts.length - 1].push(number);
    else counts.push([number]);
  });
  return counts;
}

/** The verses that the counts cover, if each runs to its chapter's end before the next begins. */
function fitCounts(counts: number[][], start: ChapterIndex): Stretch | null {
  if (start < 0 || start + counts.length > CHAPTERS.length) return null;
  const parts = counts.map((count, at) => ({
    first: ordinalOf(verseOf(CHAPTERS[start + at], count[0])),
    last: ordinalOf(verseOf(CHAPTERS[start + at], count[count.length - 1])),
    chapterEnd: stretchOf(start + at).last,
  }));
  const fits = parts.every(
    ({ first, last, chapterEnd }, at) =>
      first <= chapterEnd &&
      last <= chapterEnd + NUMBERING_SLACK &&
      (at === 0 || first - parts[at - 1].last <= MAX_STEP + 1),
  );
  const { last, chapterEnd } = parts[parts.length - 1];
  return fits ? { first: parts[0].first, last: Math.min(last, chapterEnd) } : null;
}

/** Each way that the page's verse numbers could lie, given one chapter that is showing. */
export function fitVerseNumbers(text: string, showing: ChapterIndex): Stretch[] {
  const counts = splitIntoCounts(findVerseNumbers(text));
  return counts.flatMap((_, chaptersBefore) => fitCounts(counts, showing - chaptersBefore) ?? []);
}
