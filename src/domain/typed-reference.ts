import { bcv_parser } from 'bible-passage-reference-parser/esm/bcv_parser.js';
import * as english from 'bible-passage-reference-parser/esm/lang/en.js';

import { BOOKS } from '@/constants/books';
import type { Book, ChapterRef, VerseRef } from '@/types/bible';

import { chapterLabel, verseLabel } from './reference-labels';
import { lastVerseOf, toOurNumbering, verseExists } from './verse-numbering';

export type TypedReference =
  /** No chapter was typed. These are the books that the text could mean, if any. */
  | { kind: 'books'; books: Book[] }
  | { kind: 'chapter' | 'verse'; place: VerseRef; label: string }
  | { kind: 'noSuchChapter'; book: Book }
  | { kind: 'noSuchVerse'; chapter: ChapterRef; lastVerse: number };

// The parser's own verse counts are not ours (they lack the WEB's Romans 14:25), so it checks none.
const parser = new bcv_parser(english).set_options({
  passage_existence_strategy: 'none',
  book_alone_strategy: 'first_chapter',
  zero_chapter_strategy: 'upgrade',
  zero_verse_strategy: 'upgrade',
  osis_compaction_strategy: 'bc',
  sequence_combination_strategy: 'combine',
});

/** The reference's OSIS form, if the text is a reference and nothing else. */
function osisOf(text: string): string | undefined {
  const [found] = parser.parse(text).osis_and_indices();
  if (!found) return undefined;
  const rest = text.slice(0, found.indices[0]) + text.slice(found.indices[1]);
  return /\w/.test(rest) ? undefined : found.osis;
}

/** "jo" starts Joshua, Job and John, and also 1 John. */
function startsName(text: string, { name }: Book): boolean {
  const [typed, compact] = [text, name].map((words) => words.toLowerCase().replaceAll(' ', ''));
  return compact.startsWith(typed) || compact.replace(/^\d/, '').startsWith(typed);
}

/** Reads what a person types, such as "rom 8 28" or "II Kings 2". A range gives its start. */
export function readTypedReference(text: string): TypedReference {
  const [osisBook, chapter, verse] = osisOf(text)?.split(/[-,]/)[0].split('.') ?? [];
  const book = BOOKS.find(({ osis }) => osis === osisBook);
  const namesChapter = /[a-z]\W*\d/i.test(text);
  if (!book || !namesChapter) {
    return {
      kind: 'books',
      books: BOOKS.filter((other) => other === book || startsName(text, other)),
    };
  }

  const ref = toOurNumbering({
    book: book.number,
    chapter: Number(chapter ?? 1),
    verse: Number(verse ?? 1),
  });
  const lastVerse = lastVerseOf(ref);
  if (lastVerse === 0) return { kind: 'noSuchChapter', book };
  if (!verseExists(ref)) return { kind: 'noSuchVerse', chapter: ref, lastVerse };
  if (verse) return { kind: 'verse', place: ref, label: verseLabel(ref) };
  return { kind: 'chapter', place: ref, label: chapterLabel(ref) };
}
