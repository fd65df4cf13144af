import type { ChapterRef, VerseRef } from '@/types/bible';
import type { Database } from '@/types/database';
import type { WordUse, WordVersesQuery } from '@/types/words';

import { toEntryKey } from './entry-key';
import { unpackUses } from './packed-uses';
import { chapterKeyRange, fromVerseKey, toVerseKey } from './verse-key';

/** A psalm's title is verse 0, and brings its own text. */
type VerseUses = { ref: VerseRef; uses: WordUse[]; title?: string | null };
type Row = { key: number; uses: Uint8Array; title?: string | null };

/** The word under which the index lists the verses of an entry, or of one of its renderings. */
export function verseIndexToken({ id, renderingId }: WordVersesQuery): string {
  return renderingId === undefined ? `${toEntryKey(id)}` : `${toEntryKey(id)}r${renderingId}`;
}

export async function selectChapterUses(db: Database, chapter: ChapterRef): Promise<VerseUses[]> {
  const rows = await db.query<Row>(
    'SELECT key, uses FROM verse_uses WHERE key BETWEEN ? AND ?',
    chapterKeyRange(chapter),
  );
  return rows.map(({ key, uses }) => ({ ref: fromVerseKey(key), uses: unpackUses(uses) }));
}

export async function selectVerseUses(db: Database, refs: VerseRef[]): Promise<VerseUses[]> {
  const rows = await db.query<Row>(
    'SELECT key, uses FROM verse_uses WHERE key IN (SELECT value FROM json_each(?)) ORDER BY key',
    [JSON.stringify(refs.map(toVerseKey))],
  );
  return rows.map(({ key, uses }) => ({ ref: fromVerseKey(key), uses: unpackUses(uses) }));
}

/** The next verses that use an entry, in Bible order, each with that entry's uses alone. */
export async function selectEntryUses(
  db: Database,
  query: WordVersesQuery,
  limit: number,
  after?: VerseRef,
): Promise<VerseUses[]> {
  // FTS5 seeks by rowid only when given an integer, and iOS binds numbers as REAL.
  const rows = await db.query<Row>(
    `SELECT key, uses, title FROM verse_index(?) AS found CROSS JOIN verse_uses ON key = found.rowid
     WHERE found.rowid > CAST(? AS INTEGER) ORDER BY found.rowid LIMIT ?`,
    [`"${verseIndexToken(query)}"`, after ? toVerseKey(after) : 0, limit],
  );
  return rows.map(({ key, uses, title }) => ({
    ref: fromVerseKey(key),
    uses: unpackUses(uses, query.id),
    title,
  }));
}
