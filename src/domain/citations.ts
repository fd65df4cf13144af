import type { Passage, Span } from '@/types/bible';
import type { ReferenceSearch } from '@/types/notes';

import { sharesWords } from './mark-verses';
import { type TypedPassage, readTypedReference } from './typed-reference';

/** A word, or numbers such as "8", "8:28" or "8:28-30". */
const TOKEN = /\p{L}+|\d+(?:[:.]\d+)?(?:[-–]\d+)?/gu;

/** What could be a book's name, at the end of a text: "Rom. ", "1 John " or "Song of Songs ". */
const NAME_AT_END =
  /\b(?:[123] ?|(?:i{1,3}|1st|2nd|3rd|first|second|third|song of) )?([a-z]+\.? ?)$/i;
const LONGEST_NAME = 'Second Thessalonians '.length;

type Token = Span & { text: string };
type Citation = Span & TypedPassage;

function tokensOf(text: string): Token[] {
  return [...text.matchAll(TOKEN)].map(({ 0: token, index }) => ({
    text: token.toLowerCase(),
    start: index,
    end: index + token.length,
  }));
}

/** The citation that ends with these numbers, if a book's name comes before them. */
function citationAt(text: string, numbers: Token): Citation | undefined {
  const before = text.slice(Math.max(0, numbers.start - LONGEST_NAME), numbers.start);
  // The longer reading comes first, so "1 John 3" is not John's, yet "point 1 Romans 8" is read.
  for (const name of new Set(NAME_AT_END.exec(before))) {
    // "Is 40" and "is 40:31" are Isaiah, but "is 40" is English.
    if (/^[a-z]{1,3}\W*\d+$/.test(name + numbers.text)) return undefined;
    const reference = readTypedReference(name + numbers.text);
    if (reference.kind === 'passages' && reference.choices.length === 1) {
      return { ...reference.choices[0], start: numbers.start - name.length, end: numbers.end };
    }
  }
  return undefined;
}

/** To mention a chapter is not to cite each of its verses. */
function cites({ passage, isWholeChapter }: Citation, sought: Passage): boolean {
  const isNarrower = sought.verseStart > 1 || sought.verseEnd < passage.verseEnd;
  return !(isWholeChapter && isNarrower) && sharesWords(passage, sought);
}

function isNumbers({ text }: Token): boolean {
  return /^\d/.test(text);
}

/** Every typed word, outside any citation: "job 40" is in "my job is 40 hours". */
function findAsWords(text: string, tokens: Token[], typed: Token[]): Span[] {
  function findEach(among: Token[]): Token[] {
    const found = typed.map((wanted) => among.filter((token) => token.text === wanted.text));
    return found.every((each) => each.length > 0) ? found.flat() : [];
  }

  const found = findEach(tokens);
  if (found.length === 0) return [];
  const citations = tokens.filter(isNumbers).flatMap((token) => citationAt(text, token) ?? []);
  return findEach(
    found.filter(({ end }) => !citations.some((cited) => end > cited.start && end <= cited.end)),
  );
}

/** Where a note's text cites one of the passages or, failing that, has the words that were typed. */
export function findReference(text: string, { passages, typed }: ReferenceSearch): Span[] {
  const tokens = tokensOf(text);
  // Reading a citation is slow, so only those that start with a likely number are read.
  const likely = passages.flatMap(({ chapter, verseStart }) =>
    chapter === 1 ? [1, verseStart] : chapter,
  );
  const citations = tokens
    .filter((token) => likely.includes(parseInt(token.text, 10)))
    .flatMap((token) => citationAt(text, token) ?? [])
    .filter((cited) => passages.some((passage) => cites(cited, passage)));
  return citations.length > 0 ? citations : findAsWords(text, tokens, tokensOf(typed));
}
