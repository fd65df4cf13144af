import { BOOKS } from '@/constants/books';
import { selectHighlightsBefore } from '@/db/highlights';
import { selectNotesBefore } from '@/db/notes';
import { BATCH_SIZE } from '@/domain/batches';
import { findReference } from '@/domain/citations';
import { joinRuns } from '@/domain/highlight-runs';
import { namesPassage, searchTextOf, sieveOf } from '@/domain/mark-search';
import type { HighlightColour, HighlightRun, Mark, MarkCursor, MarkSearch } from '@/types/notes';

import type { NotesContext } from './dependencies';
import { loadQuotes, wordsOf } from './quotes';

export type MarkFilter = {
  kind?: Mark['kind'];
  /** Notes have no colour, so this leaves only highlights. */
  colour?: HighlightColour;
};

type Request = MarkFilter & { search: MarkSearch };

/** The newest marks before the cursor that match, up to `count` of them. */
type FindMarks = (request: Request, cursor: MarkCursor, count: number) => Promise<Mark[]>;

/** Reads up to `size` rows and keeps those that match. There is no `next` after the last row. */
type ReadBatch = (
  request: Request,
  cursor: MarkCursor,
  size: number,
) => Promise<{ found: Mark[]; next?: MarkCursor }>;

const ALL_BOOKS = BOOKS.map(({ number }) => number);

/** Each batch is twice the last, so a page costs little and a long search makes few trips. */
function untilFound(readBatch: ReadBatch): FindMarks {
  return async (request, start, count) => {
    const marks: Mark[] = [];
    let cursor: MarkCursor | undefined = start;
    for (
      let size = count + 1;
      cursor && marks.length < count;
      size = Math.min(size * 2, BATCH_SIZE)
    ) {
      const { found, next } = await readBatch(request, cursor, size);
      marks.push(...found);
      cursor = next;
    }
    return marks;
  };
}

function newestFirst(one: MarkCursor, other: MarkCursor): number {
  return one.createdAt + one.id < other.createdAt + other.id ? 1 : -1;
}

export function createMatching({ database, bible }: NotesContext): FindMarks {
  // Never stored, so a search is always of the wording that this release's Bibles have.
  const searchTexts = new Map<string, string>();
  const keyOf = ({ id, verseEnd }: HighlightRun): string => `${id}-${verseEnd}`;

  async function matchingRuns(runs: HighlightRun[], search: MarkSearch): Promise<HighlightRun[]> {
    if (search.kind === 'reference') return runs.filter((run) => namesPassage(search, run));
    if (search.terms.length === 0) return runs;

    const unread = runs.filter((run) => !searchTexts.has(keyOf(run)));
    for (const [index, quote] of (await loadQuotes(bible, unread)).entries()) {
      searchTexts.set(keyOf(unread[index]), searchTextOf(quote, wordsOf(quote)));
    }
    return runs.filter((run) => {
      const text = searchTexts.get(keyOf(run))!;
      return namesPassage(search, run) || search.terms.every((term) => text.includes(term));
    });
  }

  const findHighlights = untilFound(async ({ colour, search }, cursor, size) => {
    const books = search.kind === 'reference' ? sieveOf(search).books : ALL_BOOKS;
    const verses = await database.read((db) =>
      selectHighlightsBefore(db, cursor, { colour, books }, size),
    );
    const runs = joinRuns(verses);
    const hasMore = verses.length === size;
    // The last run may go on past the batch, so the next batch reads it again.
    if (hasMore) runs.pop();
    return {
      found: (await matchingRuns(runs, search)).map((run) => ({ ...run, kind: 'highlight' })),
      next: hasMore ? (runs.at(-1) ?? cursor) : undefined,
    };
  });

  const findNotes = untilFound(async ({ search }, cursor, size) => {
    const notes = await database.read((db) => selectNotesBefore(db, cursor, sieveOf(search), size));
    const found = notes.filter(
      (note) =>
        search.kind === 'words' ||
        namesPassage(search, note) ||
        findReference(note.text, search).length > 0,
    );
    return {
      found: found.map((note) => ({ ...note, kind: 'note' })),
      next: notes.length === size ? notes.at(-1) : undefined,
    };
  });

  return async (request, cursor, count) => {
    const { kind, colour } = request;
    const notes = kind === 'highlight' || colour ? [] : await findNotes(request, cursor, count);
    const highlights = kind === 'note' ? [] : await findHighlights(request, cursor, count);
    return [...notes, ...highlights].sort(newestFirst).slice(0, count);
  };
}
