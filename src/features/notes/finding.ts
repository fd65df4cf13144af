import { selectChapterColours } from '@/db/highlights';
import { type MarkCursor, selectMarks } from '@/db/mark-list';
import { selectChapterNotes } from '@/db/notes';
import { readMarkSearch } from '@/domain/mark-search';
import { passageOf } from '@/domain/passages';
import type { ChapterRef, Passage, TranslationId } from '@/types/bible';
import type { ChapterMarks, HighlightColour, Mark, Quote } from '@/types/notes';

import type { NotesContext } from './dependencies';
import { type QuoteRequest, loadQuotes } from './quotes';

export type MarkQuery = {
  /** The translation being read, in which notes quote their verses. */
  translationId: TranslationId;
  kind?: Mark['kind'];
  /** Notes have no colour, so this leaves only highlights. */
  colour?: HighlightColour;
  text?: string;
};

export type ListedMark = Mark & { quote: Quote };
export type MarkPage = { items: ListedMark[]; next?: MarkCursor };

export type Finding = {
  loadChapterMarks(translationId: TranslationId, chapter: ChapterRef): Promise<ChapterMarks>;
  /** A passage's verses, from another translation if this one lacks the first of them. */
  loadQuote(translationId: TranslationId, passage: Passage): Promise<Quote>;
  /** Newest first. Pass a page's `next` to get the page after it. */
  listMarks(query: MarkQuery, cursor?: MarkCursor): Promise<MarkPage>;
};

const PAGE_SIZE = 20;

/** Enough to fill a card, however long the note's range. */
const VERSES_ON_A_CARD = 4;

function cardPassage(mark: Mark, translationId: TranslationId): QuoteRequest {
  if (mark.kind === 'highlight') return { ...passageOf(mark), translationId: mark.translationId };
  const verseEnd = Math.min(mark.verseEnd, mark.verseStart + VERSES_ON_A_CARD - 1);
  return { ...mark, verseEnd, translationId };
}

export function createFinding({ database, bible }: NotesContext): Finding {
  return {
    loadChapterMarks: (translationId, chapter) =>
      database.read(async (db) => ({
        highlights: await selectChapterColours(db, translationId, chapter),
        notes: await selectChapterNotes(db, chapter),
      })),
    async loadQuote(translationId, passage) {
      const [quote] = await loadQuotes(bible, [{ ...passage, translationId }]);
      return quote;
    },
    async listMarks({ translationId, kind, colour, text = '' }, cursor) {
      const filter = { kind, colour, search: readMarkSearch(text), cursor };
      // One more than a page shows whether another page follows.
      const found = await database.read((db) => selectMarks(db, filter, PAGE_SIZE + 1));
      const marks = found.slice(0, PAGE_SIZE);
      const passages = marks.map((mark) => cardPassage(mark, translationId));
      const quotes = await loadQuotes(bible, passages);
      const items = marks.map((mark, index) => ({ ...mark, quote: quotes[index] }));
      if (found.length <= PAGE_SIZE) return { items };
      const { createdAt, id } = marks[PAGE_SIZE - 1];
      return { items, next: { createdAt, id } };
    },
  };
}
