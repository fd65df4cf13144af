import type { ChapterRef } from '@/types/bible';

import { type Header, findHeaders } from './headers';
import { type Stretch, chaptersIn, overlap } from './stretches';
import { hashWords } from './terms';
import { chapterAt } from './verse-ordinals';

const VERSES_ON_PAGE = 30;
/** A frame of this size may span the page's width. */
const WORDS_IN_WIDE_VIEW = 300;

/** What was read from a frame: its headers, and the rest as text and as hashed words. */
export type Page = { headers: Header[]; text: string; words: number[] };

export function readPage(lines: string[]): Page {
  const headers = findHeaders(lines.map((line) => line.trim()));
  const text = lines.filter((_, at) => !headers.some(({ line }) => line === at)).join('\n');
  return { headers, text, words: hashWords(text) };
}

export function headedChapters({ headers }: Page): ChapterRef[] {
  return [...new Set(headers.flatMap(({ stretch }) => (stretch ? chaptersIn(stretch) : [])))];
}

/** Whether a header points to within a page of the passage or, naming no chapter, to its book. */
export function isHeaded({ headers }: Page, passage: Stretch): boolean {
  return headers.some(({ book, stretch }) =>
    stretch ? -overlap(stretch, passage) <= VERSES_ON_PAGE : book === chapterAt(passage.last).book,
  );
}

/** How many unseen verses may lie between two parts of the frame, as between its columns. */
export function maxVerseGap({ words }: Page): number {
  return VERSES_ON_PAGE * Math.min(1, words.length / WORDS_IN_WIDE_VIEW);
}
