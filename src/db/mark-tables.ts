import type { Database } from '@/types/database';

export type MergeCounts = { added: number; updated: number };

/** The columns that notes and highlights both have. */
export const MARK_COLUMNS = {
  id: 'id',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  book: 'book',
  chapter: 'chapter',
};

/** In an upsert: an edit is dated after the one it replaces, even if the clock has gone back. */
export const EDIT_TIME = `max(excluded.updated_at,
  strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'))`;

/** Runs a merge into one table and counts the rows that it added and updated. */
export async function countMerge(
  db: Database,
  table: 'notes' | 'highlights',
  merge: () => Promise<void>,
): Promise<MergeCounts> {
  type Tally = { size: number; changes: number };
  const tally = `SELECT count(*) AS size, total_changes() AS changes FROM ${table}`;
  const [before] = await db.query<Tally>(tally);
  await merge();
  const [after] = await db.query<Tally>(tally);
  const added = after.size - before.size;
  return { added, updated: after.changes - before.changes - added };
}
