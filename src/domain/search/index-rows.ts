import type { Testament, VerseRef } from '@/types/bible';
import type { RowRange } from '@/types/search';

import { CHAPTERS, chapterIndex } from '../chapters';
import { lastVerseOf } from '../verse-numbering';

// The search index counts verses from 0 to the Bible's end. Verse keys would make it a tenth larger.

/** The row of each chapter's first verse, and last the number of rows. */
const CHAPTER_STARTS = [0];
for (const [index, chapter] of CHAPTERS.entries()) {
  CHAPTER_STARTS.push(CHAPTER_STARTS[index] + lastVerseOf(chapter));
}

export function toSearchRow(ref: VerseRef): number {
  return CHAPTER_STARTS[chapterIndex(ref)] + ref.verse - 1;
}

export function fromSearchRow(row: number): VerseRef {
  const index = CHAPTER_STARTS.findIndex((start) => start > row) - 1;
  return { ...CHAPTERS[index], verse: row - CHAPTER_STARTS[index] + 1 };
}

export function rowsOf(testament?: Testament): RowRange {
  const matthew = toSearchRow({ book: 40, chapter: 1, verse: 1 });
  const end = CHAPTER_STARTS[CHAPTERS.length];
  return [testament === 'NT' ? matthew : 0, (testament === 'OT' ? matthew : end) - 1];
}
