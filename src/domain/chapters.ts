import { BOOKS } from '@/constants/books';
import type { Book, ChapterRef } from '@/types/bible';

/** All 1,189 chapters, from Genesis 1 to Revelation 22. */
export const CHAPTERS: ChapterRef[] = BOOKS.flatMap(({ number, chapterCount }) =>
  Array.from({ length: chapterCount }, (_, index) => ({ book: number, chapter: index + 1 })),
);

const BOOK_STARTS = CHAPTERS.flatMap(({ chapter }, index) => (chapter === 1 ? [index] : []));

export function bookOf(number: number): Book {
  return BOOKS[number - 1];
}

/** A chapter's index in `CHAPTERS`. */
export function chapterIndex({ book, chapter }: ChapterRef): number {
  return BOOK_STARTS[book - 1] + chapter - 1;
}

/** The next or previous chapter, across books. There is none beyond either end of the Bible. */
export function adjacentChapter(from: ChapterRef, step: 1 | -1): ChapterRef | undefined {
  return CHAPTERS[chapterIndex(from) + step];
}

export function isSameChapter(a: ChapterRef, b: ChapterRef): boolean {
  return a.book === b.book && a.chapter === b.chapter;
}
