import type { Passage } from '@/types/bible';
import type { MarkSearch, Note, SearchableNote } from '@/types/notes';

import { bookOf } from './chapters';
import { foldText } from './fold-text';
import { coversVerse } from './passages';
import { verseRangeLabel } from './reference-labels';
import { readTypedReference } from './typed-reference';

/**
 * What a mark is found by: its reference and its words. The parts are on separate lines so that
 * the phrase "psalm 1" is never found in the reference of Psalm 119.
 */
function searchTextOf(passage: Passage, words: string): string {
  const numbers = `${passage.chapter}:${verseRangeLabel(passage)}`;
  return foldText(`${bookOf(passage.book).name}\n${numbers}\n${words}`);
}

export function searchableNote(note: Note): SearchableNote {
  return { ...note, searchText: searchTextOf(note, note.text) };
}

/** Words are found in any order. A reference finds its place, and notes that cite it as typed. */
export function readMarkSearch(typed: string): MarkSearch | undefined {
  const words = foldText(typed).match(/[^\s"“”]+/g);
  if (!words) return undefined;

  const phrase = words.join(' ');
  const reference = readTypedReference(phrase);
  const terms = [phrase];
  switch (reference.kind) {
    case 'books': {
      const { books } = reference;
      if (books.length === 0) return { terms: words };
      // The start of a name is in the search text. A short form such as "jn" is not.
      return { terms, place: books.length === 1 ? { book: books[0].number } : undefined };
    }
    case 'passages': {
      const [{ passage, isWholeChapter }] = reference.choices;
      return {
        terms,
        place: { ...passage, verse: isWholeChapter ? undefined : passage.verseStart },
      };
    }
    default:
      return { terms };
  }
}

export function isFound({ terms, place }: MarkSearch, passage: Passage, words: string): boolean {
  const { book, chapter = passage.chapter, verse = passage.verseStart } = place ?? {};
  if (book === passage.book && chapter === passage.chapter && coversVerse(passage, verse))
    return true;
  const text = searchTextOf(passage, words);
  return terms.every((term) => text.includes(term));
}
