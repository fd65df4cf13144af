import type { ChapterRef } from '@/types/bible';

import { CHAPTERS, chapterIndex } from '../chapters';
import { lastVerseOf } from '../verse-numbering';
import type { Stretch } from './stretches';
import { placeOf } from './verse-places';

/** Small raised figures are often missed, so a count may skip a few. */
const MAX_STEP = 3;
const MIN_COUNT_LENGTH = 3;
/** Other traditions number a psalm's title, or move a verse to the next chapter. */
const NUMBERING_SLACK = 2;

/** The numbers in a text that count upwards, as one list for each chapter. */
function findCounts(text: string): number[][] {
  const counts: number[][] = [];
  for (const [, digits] of text.matchAll(/(?:^|\s)([1-9]\d{0,2})(?![\d:,])/g)) {
    const number = Number(digits);
    const count = counts.findLast((earlier) => {
      const step = number - earlier[earlier.length - 1];
      return step > 0 && step <= MAX_STEP;
    });
    if (count) count.push(number);
    else counts.push([number]);
  }
  return counts.filter(({ length }) => length >= MIN_COUNT_LENGTH);
}

/** The verses that the counts cover, if they fit these chapters: all but the last must finish. */
function fitCounts(counts: number[][], chapters: ChapterRef[]): Stretch | null {
  if (chapters.length < counts.length) return null;
  const ends = counts.map((count) => Math.max(...count));
  const final = counts.length - 1;
  const fits = ends.every((end, at) => {
    const versesLeft = lastVerseOf(chapters[at]) - end;
    return versesLeft >= -NUMBERING_SLACK && (at === final || versesLeft <= NUMBERING_SLACK);
  });
  const place = (at: number, verse: number): number =>
    placeOf(chapters[at], Math.min(verse, lastVerseOf(chapters[at])));
  return fits ? { first: place(0, counts[0][0]), last: place(final, ends[final]) } : null;
}

/** Each way that the page's verse numbers could lie, given one chapter that is showing. */
export function fitVerseNumbers(text: string, showing: ChapterRef): Stretch[] {
  const counts = findCounts(text);
  return counts.flatMap((_, chaptersBefore) => {
    const start = chapterIndex(showing) - chaptersBefore;
    return fitCounts(counts, CHAPTERS.slice(start, start + counts.length)) ?? [];
  });
}
