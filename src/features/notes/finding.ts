import { selectChapterColours } from '@/db/highlights';
import { selectHasMarks } from '@/db/mark-tables';
import { selectChapterNotes } from '@/db/notes';
import { excerptOf, readMarkSearch } from '@/domain/mark-search';
import { chaptersSharing } from '@/domain/mark-verses';
import type { ChapterRef, TranslationId } from '@/types/bible';
import type { ChapterMarks, Mark, MarkCursor, Quote, TranslatedPassage } from '@/types/notes';
import type { MatchedText } from '@/types/search';

import type { NotesContext } from './dependencies';
import { type MarkFilter, createMatching } from './matching';
import { loadQuotes, wordsOf } from './quotes';

export type MarkQuery = MarkFilter & {
  /** The translation being read, in which notes quote their verses. */
  translationId: TranslationId;
  text?: string;
};

/** The excerpt is of a note's text, or of a highlight's verses. */
export type ListedMark = Mark & { quote: Quote; excerpt: MatchedText };
export type MarkPage = { items: ListedMark[]; next?: MarkCursor };

export type Finding = {
  /** The notes include those of any chapter under which another translation has its words. */
  loadChapterMarks(translationId: TranslationId, chapter: ChapterRef): Promise<ChapterMarks>;
  /** A passage's verses, from another translation if this one cannot show them together. */
  loadQuote(passage: TranslatedPassage): Promise<Quote>;
  hasMarks(): Promise<boolean>;
  /** Newest first. Pass a page's `next` to get the page after it. */
  listMarks(query: MarkQuery, cursor?: MarkCursor): Promise<MarkPage>;
};

const PAGE_SIZE = 20;

/** Sorts after any date. */
const TOP: MarkCursor = { createdAt: 'Z', id: '' };

export function createFinding(context: NotesContext): Finding {
  const { database, bible } = context;
  const findMarks = createMatching(context);
  return {
    loadChapterMarks: (translationId, chapter) =>
      database.read(async (db) => ({
        highlights: await selectChapterColours(db, translationId, chapter),
        notes: await selectChapterNotes(db, chapter.book, chaptersSharing(chapter)),
      })),
    async loadQuote(passage) {
      const [quote] = await loadQuotes(bible, [passage]);
      return quote;
    },
    hasMarks: () => database.read(selectHasMarks),
    async listMarks({ translationId, text = '', ...filter }, cursor = TOP) {
      const search = readMarkSearch(text);
      // One more than a page shows whether another page follows.
      const found = await findMarks({ ...filter, search }, cursor, PAGE_SIZE + 1);
      const marks = found.slice(0, PAGE_SIZE);
      const quotes = await loadQuotes(
        bible,
        marks.map((mark) => ({ translationId, ...mark })),
      );
      const items = marks.map((mark, index) => {
        const quote = quotes[index];
        const words = mark.kind === 'note' ? mark.text.trimStart() : wordsOf(quote);
        return { ...mark, quote, excerpt: excerptOf(words, search) };
      });
      if (found.length <= PAGE_SIZE) return { items };
      const { createdAt, id } = marks[PAGE_SIZE - 1];
      return { items, next: { createdAt, id } };
    },
  };
}
