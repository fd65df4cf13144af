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

/** For where a chapter's label will not fit: "1 Chron. 5", then "1 Chr 5". */
export function shorterChapterLabels({ book, chapter }: ChapterRef): string[] {
  const { name, shortName, osis } = bookOf(book);
  const shortest = osis.replace(/^\d/, '$& ');
  const names = shortName === name ? [shortest] : [shortName, shortest];
  return names.map((shorter) => `${shorter} ${chapter}`);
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
