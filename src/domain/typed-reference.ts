import { bcv_parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import { BOOKS } from '@/constants/books';
import type { Book, ChapterRef, Passage } from '@/types/bible';

import { foldText } from './fold-text';
import { chapterLabel, passageLabel } from './reference-labels';
import { lastVerseOf, verseExists, verseIn } from './verse-numbering';

/** One thing that a reference could mean. A whole chapter's passage holds all its verses. */
export type TypedPassage = { passage: Passage; isWholeChapter: boolean; label: string };

/** The chapter is past the book's end, or the verse is past the chapter's. */
export type MissingPassage = ChapterRef & { lacks: 'chapter' | 'verse' };

export type TypedReference =
  /** No chapter was typed. These are the books that the text could mean, if any. */
  | { kind: 'books'; books: Book[] }
  /** One or more, in Bible order. */
  | { kind: 'passages'; choices: TypedPassage[] }
  /** None of the books that the name could mean has these numbers. */
  | { kind: 'missing'; misses: MissingPassage[] };

type Numbers = { first: number; second?: number; last?: number };

const NAME_THEN_NUMBERS = /^(\d?\D*?[a-z])\W*(?:\b(?:chapter|chap|ch)\W*)?(\d.*)$/;
/** "3", "3:16", "3,16", "3 verse 16" or "3:16-18". In "3:16-4:2" the 4 is not a last verse. */
const NUMBERS =
  /^(\d+)(?:[\s:.,;]*(?:verses?|vv?|vs)?[\s.]*(\d+))?(?:[ab]? ?- ?(\d+)\b(?![:.]\d))?/;
/** The only words that may follow the numbers: "16a", "16ff" or a translation. */
const SUFFIX = /^(?:[abc]|ff?|and|to|web|n?kjv|asv|bbe|niv|esv|nlt|nasb|n?rsv|csb|net|msg|amp)$/;
const ORDINALS = [/^(?:i|1st|first)\W+(?=[a-z])/, /^(?:ii|2nd|second)\W+/, /^(?:iii|3rd|third)\W+/];

const parser = new bcv_parser(english).set_options({ book_alone_strategy: 'first_chapter' });

/** Pasted references come with brackets, long dashes and invisible direction marks. */
function tidy(typed: string): string {
  const text = foldText(typed)
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\s+/g, ' ')
    .replace(/^[\s([]+/, '');
  return ORDINALS.reduce((name, ordinal, index) => name.replace(ordinal, `${index + 1} `), text);
}

/** The book that a usual short form, such as "jn" or "1 kgs", stands for. */
function booksAbbreviatedAs(name: string): Book[] {
  const [found] = parser.parse(name).osis_and_indices();
  if (!found || /\w/.test(name.slice(0, found.indices[0]) + name.slice(found.indices[1])))
    return [];
  return BOOKS.filter(({ osis }) => osis === found.osis.split('.')[0]);
}

function compact(name: string): string {
  return name.toLowerCase().replace(/[\s.]/g, '');
}

/** "jo" could be Joshua, Job, Joel, Jonah or John, and also 1 John. */
function booksNamed(name: string): Book[] {
  const typed = compact(name);
  const asTyped = booksAbbreviatedAs(name);
  // "jn" is John alone, but "kgs" is either book of Kings.
  const isWhole = /^\d/.test(name) || asTyped.some((book) => !/^\d/.test(book.name));
  const abbreviated = isWhole ? asTyped : [`1 ${name}`, `2 ${name}`].flatMap(booksAbbreviatedAs);
  return BOOKS.filter(
    (book) =>
      abbreviated.includes(book) ||
      compact(book.name).startsWith(typed) ||
      compact(book.name).replace(/^\d/, '').startsWith(typed),
  );
}

function readNumbers(text: string): Numbers | undefined {
  const [read, first, second, last] = NUMBERS.exec(text)!;
  const words = text.slice(read.length).match(/\p{L}+/gu) ?? [];
  if (!words.every((word) => SUFFIX.test(word))) return undefined;
  return {
    first: Math.max(Number(first), 1),
    second: second ? Math.max(Number(second), 1) : undefined,
    last: last ? Number(last) : undefined,
  };
}

function lookUp(book: Book, { first, second, last }: Numbers): TypedPassage | MissingPassage {
  // In a book of one chapter, "Jude 6" and "Jude 1-4" are verses.
  const isVerseAlone = book.chapterCount === 1 && !second && (first > 1 || last !== undefined);
  const [chapter, verse] = isVerseAlone ? [1, first] : [first, second];
  const asTyped = { book: book.number, chapter, verse: verse ?? 1 };
  // Only other Bibles have a 3 John 15. Whatever one of ours numbers stays as it was typed.
  const ref = verseExists(asTyped) ? asTyped : verseIn('KJV', asTyped);
  const inChapter = { book: ref.book, chapter: ref.chapter };
  const lastVerse = lastVerseOf(ref);
  if (!verseExists(ref)) return { ...inChapter, lacks: lastVerse === 0 ? 'chapter' : 'verse' };

  const isWholeChapter = verse === undefined;
  const end = isWholeChapter ? lastVerse : Math.min(last ?? 0, lastVerse);
  const passage = { ...inChapter, verseStart: ref.verse, verseEnd: Math.max(end, ref.verse) };
  const label = isWholeChapter ? chapterLabel(passage) : passageLabel(passage);
  return { passage, isWholeChapter, label };
}

/** Reads what a person types, such as "rom 8 28", "II Kings 2" or "cor 13". */
export function readTypedReference(typed: string): TypedReference {
  const text = tidy(typed);
  const [, name, digits] = NAME_THEN_NUMBERS.exec(text) ?? [];
  if (!name) return { kind: 'books', books: compact(text) ? booksNamed(text) : [] };

  const numbers = readNumbers(digits);
  // "John 3:16" is never 1 John's.
  const inFull = BOOKS.filter((book) => compact(book.name) === compact(name));
  const books = inFull.length > 0 ? inFull : booksNamed(name);
  // "The 12" is English, though Thessalonians begins so.
  if (!numbers || books.length === 0 || name === 'the') return { kind: 'books', books: [] };

  const found = books.map((book) => lookUp(book, numbers));
  const choices = found.filter((item) => 'passage' in item);
  if (choices.length > 0) return { kind: 'passages', choices };
  return { kind: 'missing', misses: found.filter((item) => 'lacks' in item) };
}
