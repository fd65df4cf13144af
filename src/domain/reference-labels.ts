import type { ChapterRef, Passage, VerseRef } from '@/types/bible';

import { bookOf } from './chapters';

/** The book's name as it stands before a chapter number: one of the Psalms is a Psalm. */
export function citedBookName(book: number): string {
  const { name } = bookOf(book);
  return name === 'Psalms' ? 'Psalm' : name;
}

export function chapterLabel({ book, chapter }: ChapterRef): string {
  return `${citedBookName(book)} ${chapter}`;
}

export function verseLabel(ref: VerseRef): string {
  return `${chapterLabel(ref)}:${ref.verse}`;
}

export function verseRangeLabel({ verseStart, verseEnd }: Passage): string {
  return verseStart === verseEnd ? `${verseStart}` : `${verseStart}–${verseEnd}`;
}

export function passageLabel(passage: Passage): string {
  return `${chapterLabel(passage)}:${verseRangeLabel(passage)}`;
}
