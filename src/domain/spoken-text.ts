import type { Chapter, ChapterRef, ReadingPosition } from '@/types/bible';

import { bookOf } from './chapters';
import { citedBookName } from './reference-labels';

/** What the engine says in one go: an announcement, a heading or a verse. */
export type Phrase = {
  text: string;
  isVerse: boolean;
  /** The verse that is marked meanwhile. */
  position: ReadingPosition;
  /** Counts the chapter's phrases from 0. */
  index: number;
};

const ORDINALS = ['First', 'Second', 'Third'];

/** Printed text as an engine should get it, so that it spells nothing out and names no marks. */
export function spokenText(printed: string): string {
  return printed
    // The BBE prints "***" or "..." where words are lost. Between two words, that is a pause.
    .replace(/(\w) (?:\*{3}|\.{3}) (?=\w)/g, '$1, ')
    .replace(/\*+|\.{3,}|[[\]]/g, ' ')
    .replace(/[A-Z]{2,}/g, (word) => word[0] + word.slice(1).toLowerCase())
    .replace(/’(?=\w)/g, "'")
    // Spelt as it sounds, or it is read as a piece of work.
    .replace(/\bJob\b/g, 'Jobe')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;:.?!])/g, '')
    .replace(/^[ ,;:.?!]+| $/g, '');
}

export function chapterAnnouncement({ book, chapter }: ChapterRef): string {
  const name = citedBookName(book).replace(/^\d/, (digit) => ORDINALS[Number(digit) - 1]);
  if (bookOf(book).chapterCount === 1) return `${name}.`;
  return name === 'Psalm' ? `Psalm ${chapter}.` : `${name}, chapter ${chapter}.`;
}

/** All that is said for a chapter, in order. A verse with no words is left out. */
export function chapterPhrases({ verses, ...chapter }: Chapter): Phrase[] {
  const phrases = verses.flatMap(({ verse, text, layout }) => {
    const position = { ...chapter, verse };
    return [
      { text: spokenText(layout.heading?.text ?? ''), isVerse: false, position },
      { text: spokenText(text), isVerse: true, position },
    ].filter((phrase) => phrase.text !== '');
  });
  const announcement = {
    ...phrases[0],
    text: spokenText(chapterAnnouncement(chapter)),
    isVerse: false,
  };
  return [announcement, ...phrases].map((phrase, index) => ({ ...phrase, index }));
}
