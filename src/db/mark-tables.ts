import type { Database } from '@/types/database';

/** The columns that notes and highlights both have. */
export const MARK_COLUMNS = {
  id: 'id',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  book: 'book',
  chapter: 'chapter',
};

/**
 * In an upsert: an edit is dated after the one it replaces, even if the clock has gone back.
 * Past the end of the year 9999, `strftime` gives null.
 */
export const EDIT_TIME = `max(excluded.updated_at,
  ifnull(strftime('%Y-%m-%dT%H:%M:%fZ', updated_at, '+0.001 seconds'), updated_at))`;

export async function selectHasMarks(db: Database): Promise<boolean> {
  const rows = await db.query('SELECT 1 FROM notes UNION ALL SELECT 1 FROM highlights LIMIT 1');
  return rows.length > 0;
}
