import type { TranslationId } from '@/types/bible';
import type { Database } from '@/types/database';
import type { RowFame, RowRange, SearchTerm } from '@/types/search';

// FTS5 seeks by rowid only when given integers, and iOS binds numbers as REAL, hence each CAST.

/** The verses of one translation that hold every term. */
export type VerseMatch = { translationId: TranslationId; terms: SearchTerm[]; rows: RowRange };

export function searchTable(translationId: TranslationId): string {
  return `search_${translationId}`;
}

/** Every phrase is quoted and holds only letters and digits, so none is read as an operator. */
function matchExpression(terms: SearchTerm[]): string {
  return terms
    .map((phrases) => `(${phrases.map((words) => `"${words.join(' ')}"`).join(' OR ')})`)
    .join(' AND ');
}

export async function countMatches(
  db: Database,
  { translationId, terms, rows }: VerseMatch,
): Promise<number> {
  const [{ total }] = await db.query<{ total: number }>(
    `SELECT count(*) AS total FROM ${searchTable(translationId)}(?)
     WHERE rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)`,
    [matchExpression(terms), ...rows],
  );
  return total;
}

/** The first matches in Bible order. */
export async function selectMatches(
  db: Database,
  { translationId, terms, rows }: VerseMatch,
  limit: number,
): Promise<number[]> {
  const found = await db.query<{ row: number }>(
    `SELECT rowid AS row FROM ${searchTable(translationId)}(?)
     WHERE rowid BETWEEN CAST(? AS INTEGER) AND CAST(? AS INTEGER)
     ORDER BY rowid LIMIT ?`,
    [matchExpression(terms), ...rows, limit],
  );
  return found.map(({ row }) => row);
}

/** The verses that hold the most of some phrases and, among equals, are the best known. */
export function selectByPhrases(
  db: Database,
  { translationId, terms, rows }: VerseMatch,
  limit: number,
): Promise<RowFame[]> {
  return db.query(
    `WITH held AS (SELECT found.rowid AS row, count(*) AS phrases
                   FROM json_each(?) AS query
                   CROSS JOIN ${searchTable(translationId)}(query.value) AS found
                   GROUP BY row)
     SELECT row, fame FROM held CROSS JOIN verse_fame USING (row) WHERE row BETWEEN ? AND ?
     ORDER BY phrases DESC, fame DESC, row LIMIT ?`,
    [JSON.stringify(terms.map((term) => matchExpression([term]))), ...rows, limit],
  );
}
