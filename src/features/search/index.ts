import { type VerseMatch, countMatches, selectMatches } from '@/db/verse-search';
import { withoutFrame } from '@/domain/search/frames';
import { findTerms, parseSearchTerms } from '@/domain/search/terms';
import { ordinalRangeOf, verseAt } from '@/domain/verse-ordinals';
import type { Bible } from '@/features/bible';
import type { OpenContent } from '@/types/database';
import type { SearchCursor, SearchPage, SearchQuery } from '@/types/search';

import { findBestMatches } from './best-matches';

export type Search = {
  /** The verses of the reader's translation that hold every word, in Bible order. */
  findVerses(query: SearchQuery, cursor?: SearchCursor): Promise<SearchPage>;
  /** The same, with the best matches of all the translations on the first page. */
  find(query: SearchQuery, cursor?: SearchCursor): Promise<SearchPage>;
};

const PAGE_SIZE = 20;

export function createSearch(openContent: OpenContent, bible: Bible): Search {
  async function findVerses(query: SearchQuery, cursor?: SearchCursor): Promise<SearchPage> {
    const { translationId, testament } = query;
    const terms = parseSearchTerms(query.text);
    if (terms.length === 0) return { query, total: 0, verses: [] };

    const db = await openContent('search');
    const [first, last] = ordinalRangeOf(testament);
    const match: VerseMatch = { translationId, terms, rows: [cursor?.fromRow ?? first, last] };
    const rows = await selectMatches(db, match, PAGE_SIZE);
    const isFull = rows.length === PAGE_SIZE;
    const total = cursor?.total ?? (isFull ? await countMatches(db, match) : rows.length);
    const verses = await bible.loadVerses(translationId, rows.map(verseAt));
    return {
      query,
      total,
      verses: verses.map(({ text, ...ref }) => ({
        ref,
        own: { text, marks: findTerms(text, terms) },
      })),
      next: isFull ? { fromRow: rows[PAGE_SIZE - 1] + 1, total } : undefined,
    };
  }

  return {
    findVerses,
    async find(asked, cursor) {
      const query = { ...asked, text: withoutFrame(asked.text) };
      const page = await findVerses(query, cursor);
      if (cursor || parseSearchTerms(query.text).length === 0) return page;
      return { ...page, best: await findBestMatches(await openContent('search'), bible, query) };
    },
  };
}
