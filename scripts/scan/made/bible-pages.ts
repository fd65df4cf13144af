import { bookOf, isSameChapter } from '@/domain/chapters';
import type { VerseText } from '@/types/bible';

import type { ShownChapter } from '../cases';
import type { Chance } from './chance';

/** A page before it is misread. */
export type PrintedPage = { group: string; lines: string[]; chapters: ShownChapter[] };

const WORDS_ON_PAGE = 550;
const LINE = /\S.{0,41}(?= |$)/g;
const FILLERS = ['really', 'just', 'people', 'things', 'very', 'also', 'about', 'which', 'were'];

export function toLines(text: string): string[] {
  return text.match(LINE) ?? [];
}

const countWords = ({ text }: VerseText): number => text.split(' ').length;

/** Keeps the names, and changes that share of the other words. */
function reword(text: string, share: number, chance: Chance): string {
  return text.replace(/\b[a-z]+/g, (word) =>
    chance.happens(share) ? chance.oneOf(FILLERS) : word,
  );
}

/** Only our four texts are at hand, so other translations are made from them. */
const PRINTINGS: Record<string, (text: string, chance: Chance) => string> = {
  bundled: (text) => text,
  'other-english': (text, chance) => reword(text, 0.2, chance),
  paraphrase: (text, chance) => reword(text, 0.45, chance),
  'other-language': (text) => text.replace(/\w+/g, (word) => `${[...word].reverse().join('')}o`),
};

export const GROUPS = Object.keys(PRINTINGS);

/** As many verses as fill a page. */
export function pageFrom(verses: VerseText[], start: number): VerseText[] {
  let end = start;
  for (let words = 0; words < WORDS_ON_PAGE && end < verses.length; end += 1) {
    words += countWords(verses[end]);
  }
  return verses.slice(start, end);
}

function chaptersOf(verses: VerseText[]): ShownChapter[] {
  const openings = verses.filter((verse, at) => at === 0 || !isSameChapter(verse, verses[at - 1]));
  return openings.map(({ book, chapter, verse }) => ({
    book,
    chapter,
    firstVerse: verse,
    words: verses
      .filter((other) => isSameChapter(other, { book, chapter }))
      .reduce((sum, other) => sum + countWords(other), 0),
  }));
}

export function printBiblePage(verses: VerseText[], group: string, chance: Chance): PrintedPage {
  const { book, chapter, verse } = chance.oneOf([verses[0], verses[verses.length - 1]]);
  const name = bookOf(book).name.toUpperCase();
  const header = chance.oneOf([`${name} ${chapter}`, `${name} ${chapter}:${verse}`]);
  const isHeaded = group === 'other-language' || chance.happens(0.7);
  const text = verses.map((one) => `${one.verse} ${PRINTINGS[group](one.text, chance)}`).join(' ');
  const lines = toLines(text);
  return { group, lines: isHeaded ? [header, ...lines] : lines, chapters: chaptersOf(verses) };
}
