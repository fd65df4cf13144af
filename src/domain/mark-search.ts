import type { Passage, Span } from '@/types/bible';
import type { MarkSearch, Note, NoteSieve, SearchableNote } from '@/types/notes';
import type { MatchedText } from '@/types/search';

import { bookOf } from './chapters';
import { citationClues, findReference } from './citations';
import { foldText } from './fold-text';
import { sharesWords } from './mark-verses';
import { verseRangeLabel } from './reference-labels';
import { readTypedReference } from './typed-reference';

/** In characters: enough to fill a card, and how much of that may come before the match. */
const EXCERPT = { length: 600, lead: 40 };

/** What a search for words looks through: a mark's reference and its words. */
export function searchTextOf(passage: Passage, words: string): string {
  const numbers = `${passage.chapter}:${verseRangeLabel(passage)}`;
  return foldText(`${bookOf(passage.book).name}\n${numbers}\n${words}`);
}

export function searchableNote(note: Note): SearchableNote {
  return { ...note, searchText: searchTextOf(note, note.text) };
}

/** With nothing typed there are no terms, and every mark is found. */
export function readMarkSearch(text: string): MarkSearch {
  const words = foldText(text).match(/[^\s"“”]+/g) ?? [];
  const typed = words.join(' ');
  const reference = readTypedReference(typed);
  if (reference.kind === 'books') {
    const books = reference.books.map(({ number }) => number);
    // A book's name is one term, so that "1 john" does not find John 1.
    return { kind: 'words', terms: books.length > 0 ? [typed] : words, books };
  }
  const choices = reference.kind === 'passages' ? reference.choices : [];
  return { kind: 'reference', passages: choices.map(({ passage }) => passage), typed };
}

/** For words this is the whole search. For a reference it saves reading most notes for citations. */
export function sieveOf(search: MarkSearch): NoteSieve {
  if (search.kind === 'words') return { books: search.books, terms: search.terms, clues: [] };
  return {
    books: search.passages.map(({ book }) => book),
    terms: search.typed.match(/[a-z]+|\d+/g) ?? [],
    clues: [...new Set(search.passages.flatMap(citationClues))],
  };
}

/** Whether a search names a mark's verses or their book, and so finds it whatever its words. */
export function namesPassage(search: MarkSearch, passage: Passage): boolean {
  return search.kind === 'words'
    ? search.books.includes(passage.book)
    : search.passages.some((named) => sharesWords(named, passage));
}

/** For each character of the folded text, and for its end, the offset that it came from. */
function foldedOffsets(text: string): number[] {
  const offsets: number[] = [];
  let offset = 0;
  for (const character of text) {
    const length = character < '\x80' ? 1 : foldText(character).length;
    for (let count = 0; count < length; count += 1) offsets.push(offset);
    offset += character.length;
  }
  return [...offsets, offset];
}

function findTerms(text: string, terms: string[]): Span[] {
  if (terms.length === 0) return [];
  const folded = foldText(text);
  const offsets = foldedOffsets(text);
  const spans: Span[] = [];
  for (const term of terms) {
    for (let at = folded.indexOf(term); at >= 0; at = folded.indexOf(term, at + term.length)) {
      spans.push({ start: offsets[at], end: offsets[at + term.length] });
    }
  }
  return spans;
}

/** The start of the match's line if that is near, and otherwise of a word a little before it. */
function excerptStart(text: string, match: number): number {
  const line = text.lastIndexOf('\n', match) + 1;
  if (match - line <= EXCERPT.lead) return line;
  const space = text.indexOf(' ', match - EXCERPT.lead);
  return space >= 0 && space < match ? space + 1 : match;
}

/** The part of a text that holds the longest match, or its start if nothing in it matched. */
export function excerptOf(text: string, search: MarkSearch): MatchedText {
  const spans =
    search.kind === 'words' ? findTerms(text, search.terms) : findReference(text, search);
  spans.sort((one, other) => one.start - other.start);
  const longest = spans.reduce(
    (best, span) => (span.end - span.start > best.end - best.start ? span : best),
    { start: 0, end: 0 },
  );
  const start = longest.start > 0 ? excerptStart(text, longest.start) : 0;
  const end = start + EXCERPT.length;
  const opening = start > 0 ? '… ' : '';
  const shift = opening.length - start;
  return {
    text: opening + text.slice(start, end) + (end < text.length ? '…' : ''),
    marks: spans
      .filter((span) => span.start >= start && span.end <= end)
      .map((span) => ({ start: span.start + shift, end: span.end + shift })),
  };
}
