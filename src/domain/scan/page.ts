import type { ChapterRef } from '@/types/bible';

import { type Header, findHeaders } from './headers';
import { type Stretch, chaptersIn } from './stretches';
import { hashWords } from './terms';

/** What was read from a frame: its headers, and the rest as text and as hashed words. */
export type Page = { headers: Header[]; text: string; words: number[] };

export function readPage(lines: string[]): Page {
  const headers = findHeaders(lines);
  const text = lines.filter((_, at) => !headers.some(({ line }) => line === at)).join('\n');
  return { headers, text, words: hashWords(text) };
}

export function headedChapters({ headers }: Page): ChapterRef[] {
  return [...new Set(headers.flatMap(({ stretch }) => (stretch ? chaptersIn(stretch) : [])))];
}

/** Whether a header names one of the passage's chapters or, naming no chapter, its book. */
export function isHeaded({ headers }: Page, passage: Stretch): boolean {
  return chaptersIn(passage).some((chapter) =>
    headers.some(({ book, stretch }) =>
      stretch ? chaptersIn(stretch).includes(chapter) : book === chapter.book,
    ),
  );
}

/** How many unseen verses may lie between two parts of the frame, as between its columns. */
export function maxVerseGap({ words }: Page): number {
  return Math.min(30, words.length / 10);
}
