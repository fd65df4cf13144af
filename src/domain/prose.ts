import { BOOKS } from '@/constants/books';
import type { Passage, Span, VerseRef } from '@/types/bible';

import { CHAPTERS, bookOf, chapterIndex } from './chapters';
import { passageOf } from './passages';
import { citedBookName } from './reference-labels';
import { cutAtSpans } from './spans';
import { lastVerseOf, versesOf } from './verse-numbering';

/** A reference written in full, such as "Joshua 1:3", "Genesis 12-14" or "John 7:53-8:11". */
export type Citation = Span & { first: VerseRef; last: VerseRef; namesVerses: boolean };

export type ProseRun = { text: string; isItalic: boolean; citation?: Citation };

/** Part of a paragraph, and the references whose verses are shown after it. */
type ProsePiece = { runs: ProseRun[]; cited: { reference: string; citation: Citation }[] };

const TO_SENTENCE_END = /^.*?[.!?][”’)]* (?![a-z(])/;

const BOOK_NUMBERS = new Map(
  BOOKS.flatMap(({ name, number }) => [
    [name, number] as const,
    [citedBookName(number), number] as const,
  ]),
);

const CITATION = new RegExp(
  `\\b(${[...BOOK_NUMBERS.keys()].join('|')}) (\\d+)(?::(\\d+))?(?:[-–](\\d+)(?::(\\d+))?)?`,
  'g',
);

function rangeOf(book: number, numbers: (number | undefined)[]): Omit<Citation, keyof Span> {
  const [chapter = 1, verse, to, toVerse] = numbers;
  // "Jude 3" is a verse, since the book has one chapter.
  if (verse === undefined && bookOf(book).chapterCount === 1)
    return rangeOf(book, [1, chapter, to]);

  const first = { book, chapter, verse: verse ?? 1 };
  if (verse !== undefined && toVerse === undefined) {
    return { first, last: { ...first, verse: to ?? verse }, namesVerses: true };
  }
  const lastChapter = { book, chapter: to ?? chapter };
  const last = { ...lastChapter, verse: toVerse ?? lastVerseOf(lastChapter) };
  return { first, last, namesVerses: verse !== undefined };
}

export function findCitations(text: string): Citation[] {
  return [...text.matchAll(CITATION)].map((match) => {
    const [whole, name, ...digits] = match;
    const numbers = digits.map((number) => (number ? Number(number) : undefined));
    return {
      start: match.index,
      end: match.index + whole.length,
      ...rangeOf(BOOK_NUMBERS.get(name)!, numbers),
    };
  });
}

/** The verses that a citation names in its first chapter. A whole chapter gives its first verse. */
export function citedPassage({ first, last, namesVerses }: Citation): Passage {
  if (!namesVerses) return passageOf(first);
  const verseEnd = last.chapter === first.chapter ? last.verse : lastVerseOf(first);
  return { ...passageOf(first), verseEnd };
}

/** Every verse that a citation names, through all of its chapters. */
export function citedVerses({ first, last }: Citation): VerseRef[] {
  return CHAPTERS.slice(chapterIndex(first), chapterIndex(last) + 1).flatMap((each) =>
    versesOf({
      ...each,
      verseStart: each.chapter === first.chapter ? first.verse : 1,
      verseEnd: each.chapter === last.chapter ? last.verse : lastVerseOf(each),
    }),
  );
}

export function paragraphsOf(body: string): string[] {
  return body.split(/\n{2,}/).map((paragraph) => paragraph.replaceAll('\n', ' '));
}

/** Splits a paragraph at its *italics* and its references. */
export function proseRuns(paragraph: string): ProseRun[] {
  return paragraph.split('*').flatMap((part, index) =>
    cutAtSpans({ start: 0, end: part.length }, findCitations(part)).map(
      ({ start, end, marked }) => ({
        text: part.slice(start, end),
        isItalic: index % 2 === 1,
        citation: marked,
      }),
    ),
  );
}

/** Cuts a paragraph after each sentence that holds one of the references given. */
export function prosePieces(paragraph: string, references: string[]): ProsePiece[] {
  const waiting = new Set(references);
  const pieces: ProsePiece[] = [{ runs: [], cited: [] }];
  for (const run of proseRuns(paragraph)) {
    const { runs, cited } = pieces[pieces.length - 1];
    const { text, citation } = run;
    if (citation && waiting.delete(text)) cited.push({ reference: text, citation });
    const ending = cited.length > 0 && TO_SENTENCE_END.exec(text)?.[0];
    runs.push(ending ? { ...run, text: ending } : run);
    if (ending) pieces.push({ runs: [{ ...run, text: text.slice(ending.length) }], cited: [] });
  }
  return pieces;
}
