import { selectChapterColours, selectHighlightsBefore } from '@/db/highlights';
import { selectChapterNotes, selectNotesBefore } from '@/db/notes';
import { joinRuns } from '@/domain/highlight-runs';
import { isFound, readMarkSearch } from '@/domain/mark-search';
import type { ChapterRef, Passage, TranslationId } from '@/types/bible';
import type {
  ChapterMarks,
  HighlightColour,
  HighlightRun,
  Mark,
  MarkCursor,
  MarkSearch,
  Quote,
  TranslatedPassage,
} from '@/types/notes';

import type { NotesContext } from './dependencies';
import { loadQuotes } from './quotes';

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

/** Later than any mark. */
const TOP: MarkCursor = { createdAt: 'Z', id: '' };

/** More than the longest chapter has verses, so that a batch holds at least one whole run. */
const HIGHLIGHT_BATCH = 200;

function cardPassage(mark: Mark, translationId: TranslationId): TranslatedPassage {
  if (mark.kind === 'highlight') return mark;
  const verseEnd = Math.min(mark.verseEnd, mark.verseStart + VERSES_ON_A_CARD - 1);
  return { ...mark, verseEnd, translationId };
}

function newestFirst(one: MarkCursor, other: MarkCursor): number {
  return one.createdAt + one.id < other.createdAt + other.id ? 1 : -1;
}

async function findHighlights(
  { database, bible }: NotesContext,
  colour: HighlightColour | undefined,
  search: MarkSearch | undefined,
  start: MarkCursor,
): Promise<HighlightRun[]> {
  const found: HighlightRun[] = [];
  let cursor: MarkCursor | undefined = start;
  while (cursor && found.length <= PAGE_SIZE) {
    const before: MarkCursor = cursor;
    const batch = await database.read((db) =>
      selectHighlightsBefore(db, before, colour, HIGHLIGHT_BATCH),
    );
    const runs = joinRuns(batch);
    const isLast = batch.length < HIGHLIGHT_BATCH;
    // The last run may go on in the next batch.
    if (!isLast) runs.pop();
    cursor = isLast ? undefined : runs.at(-1);
    const quotes = search ? await loadQuotes(bible, runs) : [];
    found.push(
      ...runs.filter(
        (run, index) =>
          !search || isFound(search, run, quotes[index].verses.map(({ text }) => text).join(' ')),
      ),
    );
  }
  return found;
}

export function createFinding(context: NotesContext): Finding {
  const { database, bible } = context;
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
    async listMarks({ translationId, kind, colour, text = '' }, cursor = TOP) {
      const search = readMarkSearch(text);
      // One more than a page shows whether another page follows.
      const notes =
        kind === 'highlight' || colour
          ? []
          : await database.read((db) =>
              selectNotesBefore(db, cursor, search ?? { terms: [] }, PAGE_SIZE + 1),
            );
      const runs = kind === 'note' ? [] : await findHighlights(context, colour, search, cursor);
      const found = [
        ...notes.map((note): Mark => ({ ...note, kind: 'note' })),
        ...runs.map((run): Mark => ({ ...run, kind: 'highlight' })),
      ].sort(newestFirst);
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
