import { BOOKS } from '@/constants/books';
import { type VerseMatch, countMatches, selectMatches } from '@/db/verse-search';
import { findTerms, parseSearchTerms } from '@/domain/search-terms';
import type { Bible } from '@/features/bible';
import type { Span, Testament, TranslationId, VerseRef, VerseText } from '@/types/bible';
import type { OpenContent } from '@/types/database';

export type SearchQuery = { text: string; translationId: TranslationId; testament?: Testament };
export type SearchCursor = { after: VerseRef; total: number };
export type SearchPage = {
  total: number;
  verses: (VerseText & { marks: Span[] })[];
  next?: SearchCursor;
};
export type Search = { findVerses(query: SearchQuery, cursor?: SearchCursor): Promise<SearchPage> };

const PAGE_SIZE = 20;

function boundsOf(testament?: Testament): Pick<VerseMatch, 'after' | 'before'> {
  const books = BOOKS.filter((book) => !testament || book.testament === testament);
  return {
    after: { book: books[0].number, chapter: 0, verse: 0 },
    before: { book: books[0].number + books.length, chapter: 0, verse: 0 },
  };
}

export function createSearch(openContent: OpenContent, bible: Bible): Search {
  return {
    async findVerses({ text, translationId, testament }, cursor) {
      const terms = parseSearchTerms(text);
      if (terms.length === 0) return { total: 0, verses: [] };

      const db = await openContent('search');
      const match = { translationId, terms, ...boundsOf(testament) };
      const refs = await selectMatches(
        db,
        { ...match, after: cursor?.after ?? match.after },
        PAGE_SIZE,
      );
      const isFull = refs.length === PAGE_SIZE;
      const total = cursor?.total ?? (isFull ? await countMatches(db, match) : refs.length);
      const verses = await bible.loadVerses(translationId, refs);
      return {
        total,
        verses: verses.map((verse) => ({ ...verse, marks: findTerms(verse.text, terms) })),
        next: isFull ? { after: refs[PAGE_SIZE - 1], total } : undefined,
      };
    },
  };
}
