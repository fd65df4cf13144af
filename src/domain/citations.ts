import type { Passage, Span } from '@/types/bible';
import type { ReferenceSearch } from '@/types/notes';

import { bookOf } from './chapters';
import { sharesWords } from './mark-verses';
import { type TypedPassage, readTypedReference } from './typed-reference';

/** "8", "8:28" or "8:28-30". */
const NUMBERS = /\d+(?:[:.]\d+)?(?:[-–]\d+)?/g;
const WORD = /[a-z]+/gi;

/** What could be a book's name, at the end of a text: "Rom. ", "1 John " or "Song of Songs ". */
const NAME_AT_END =
  /\b(?:[123] ?|(?:i{1,3}|1st|2nd|3rd|first|second|third|song of) )?([a-z]+\.? ?)$/i;
const LONGEST_NAME = 'Second Thessalonians '.length;

/** "Jude 3" has no chapter to look for. These are how such books' names and short forms begin. */
const ONE_CHAPTER_BOOKS: Partial<Record<string, string[]>> = {
  OBA: ['ob'],
  PHM: ['ph'],
  '2JN': ['jo', 'jh', 'jn'],
  '3JN': ['jo', 'jh', 'jn'],
  JUD: ['jud', 'jd'],
};

type Token = Span & { text: string };
type Citation = Span & TypedPassage;

function tokensOf(text: string, pattern: RegExp): Token[] {
  return [...text.matchAll(pattern)].map(({ 0: token, index }) => ({
    text: token.toLowerCase().replace('–', '-'),
    start: index,
    end: index + token.length,
  }));
}

/** The longer comes first, so "1 John 3" is not John's, yet "point 1 Romans 8" is Romans'. */
function namesBefore(text: string, { start }: Token): string[] {
  return [...new Set(NAME_AT_END.exec(text.slice(Math.max(0, start - LONGEST_NAME), start)))];
}

/** The citation that ends with these numbers, if a book's name comes before them. */
function citationAt(text: string, numbers: Token): Citation | undefined {
  for (const name of namesBefore(text, numbers)) {
    // "Is 40" and "is 40:31" are Isaiah, but "is 40" is English.
    if (/^[a-z]{1,3}\W*\d+$/.test(name + numbers.text)) return undefined;
    const reference = readTypedReference(name + numbers.text);
    if (reference.kind === 'passages' && reference.choices.length === 1) {
      return { ...reference.choices[0], start: numbers.start - name.length, end: numbers.end };
    }
  }
  return undefined;
}

/** A citation of a passage has one of these in it. */
export function citationClues({ book, chapter }: Passage): string[] {
  return ONE_CHAPTER_BOOKS[bookOf(book).code] ?? [String(chapter)];
}

/** Reading a citation is slow, so most are ruled out by their first number or first letter. */
function mayCite(text: string, numbers: Token, sought: Passage): boolean {
  const { name, chapterCount } = bookOf(sought.book);
  if (chapterCount > 1 && parseInt(numbers.text, 10) !== sought.chapter) return false;
  return namesBefore(text, numbers).at(-1)?.[0].toUpperCase() === name.replace(/^\d /, '')[0];
}

/** To mention a chapter is not to cite each of its verses. */
function cites({ passage, isWholeChapter }: Citation, sought: Passage): boolean {
  const isNarrower = sought.verseStart > 1 || sought.verseEnd < passage.verseEnd;
  return !(isWholeChapter && isNarrower) && sharesWords(passage, sought);
}

/** Every typed word and number, outside any citation: "job 40" is in "my job is 40 hours". */
function findAsWords(text: string, numbers: Token[], typed: string): Span[] {
  const findEach = (pattern: RegExp, among: Token[]): Token[][] =>
    tokensOf(typed, pattern).map((wanted) => among.filter((token) => token.text === wanted.text));
  const isComplete = (found: Token[][]): boolean => found.every((each) => each.length > 0);

  const found = findEach(NUMBERS, numbers);
  if (isComplete(found)) found.push(...findEach(WORD, tokensOf(text, WORD)));
  if (!isComplete(found)) return [];

  const citations = numbers.flatMap((token) => citationAt(text, token) ?? []);
  const isUncited = ({ start }: Token): boolean =>
    !citations.some((cited) => start >= cited.start && start < cited.end);
  const uncited = found.map((each) => each.filter(isUncited));
  return isComplete(uncited) ? uncited.flat() : [];
}

/** Where a note's text cites one of the passages or, failing that, has the words that were typed. */
export function findReference(text: string, { passages, typed }: ReferenceSearch): Span[] {
  const numbers = tokensOf(text, NUMBERS);
  const citations = numbers
    .filter((token) => passages.some((passage) => mayCite(text, token, passage)))
    .flatMap((token) => citationAt(text, token) ?? [])
    .filter((cited) => passages.some((passage) => cites(cited, passage)));
  return citations.length > 0 ? citations : findAsWords(text, numbers, typed);
}
