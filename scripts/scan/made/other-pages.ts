import { BOOKS } from '@/constants/books';
import { bookOf } from '@/domain/chapters';
import type { VerseText } from '@/types/bible';

import { type PrintedPage, toLines } from './bible-pages';
import type { Chance } from './chance';

/** One translation, and the sentences of our commentary and devotionals. */
export type Sources = { verses: VerseText[]; sentences: string[]; chance: Chance };

const CONCORDANCE_LINES = 80;

function times<Item>(count: number, make: (at: number) => Item): Item[] {
  return Array.from({ length: count }, (_, at) => make(at));
}

/** Talk about the Bible that stays with no passage. */
function essay({ sentences, chance }: Sources): string[] {
  return toLines(times(30, () => chance.oneOf(sentences)).join(' '));
}

/** The Bible's own phrases in new verses, as in the Apocrypha. */
function pastiche({ verses, chance }: Sources): string[] {
  const phrase = (): string => chance.oneOf(verses).text.split(' ').slice(0, 5).join(' ');
  return toLines(times(22, (at) => `${at + 1} ${times(5, phrase).join(' ')}`).join(' '));
}

function concordance({ verses, chance }: Sources): string[] {
  const lines: string[] = [];
  while (lines.length < CONCORDANCE_LINES) {
    const word = chance.oneOf(chance.oneOf(verses).text.match(/\w{5,}/g) ?? ['light']);
    const inContext = new RegExp(String.raw`(\S+ ){0,4}\b${word}\b\S*( \S+){0,4}`);
    lines.push(word.toUpperCase());
    for (const { book, chapter, verse, text } of verses.filter((one) => one.text.includes(word))) {
      const scrap = inContext.exec(text)?.[0];
      if (scrap) lines.push(`${bookOf(book).shortName} ${chapter}:${verse} ${scrap}`);
    }
  }
  return lines.slice(0, CONCORDANCE_LINES);
}

function contents({ chance }: Sources): string[] {
  const testament = chance.oneOf(['OT', 'NT']);
  const gap = chance.oneOf([' ', ' ........ ', '\n']);
  let page = 1;
  const entries = BOOKS.filter((book) => book.testament === testament).flatMap((book) => {
    const entry = `${book.name}${gap}${page}`;
    page += book.chapterCount;
    return entry.split('\n');
  });
  return ['CONTENTS', ...entries];
}

/** A numbered list, under a heading that happens to name a book. */
function list({ sentences, chance }: Sources): string[] {
  const heading = `${chance.oneOf(['JOB', 'MARK', 'NUMBERS', 'DANIEL'])} ${1 + chance.below(9)}`;
  return [heading, ...times(8, (at) => toLines(`${at + 1} ${chance.oneOf(sentences)}`)).flat()];
}

/** One page of each kind that should get no offer. */
export function printOtherPages(sources: Sources): PrintedPage[] {
  return Object.entries({ essay, pastiche, concordance, contents, list }).map(([group, print]) => ({
    group,
    lines: print(sources),
    chapters: [],
  }));
}
