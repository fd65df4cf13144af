import type { ChapterRef, VerseRef } from '@/types/bible';

/** One number for a verse that sorts in Bible order: John 3:16 is 43,003,016. */
export function toVerseKey({ book, chapter, verse }: VerseRef): number {
  return book * 1_000_000 + chapter * 1_000 + verse;
}

export function fromVerseKey(key: number): VerseRef {
  return {
    book: Math.floor(key / 1_000_000),
    chapter: Math.floor(key / 1_000) % 1_000,
    verse: key % 1_000,
  };
}

/** The bounds of a chapter's keys, for BETWEEN. */
export function chapterKeyRange({ book, chapter }: ChapterRef): [number, number] {
  const first = toVerseKey({ book, chapter, verse: 0 });
  return [first, first + 999];
}
