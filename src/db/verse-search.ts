import type { TranslationId, VerseRef } from '@/types/bible';
import type { Database } from '@/types/database';

import { fromVerseKey, toVerseKey } from './verse-key';

/** Verses that hold one phrase from each list, between two verses that are themselves left out. */
export type VerseMatch = {
  translationId: TranslationId;
  terms: string[][][];
  after: VerseRef;
  before: VerseRef;
};

export function searchTable(translationId: TranslationId): string {
  return `search_${translationId}`;
}

/** Every phrase is quoted and holds only letters and digits, so none is read as an operator. */
function matchExpression(terms: VerseMatch['terms']): string {
  return terms
    .map((phrases) => `(${phrases.map((words) => `"${words.join(' ')}"`).join(' OR ')})`)
    .join(' AND ');
}

function fromMatch({
  translationId,
  terms,
  after,
  before,
}: VerseMatch): [string, (string | number)[]] {
  // FTS5 seeks by rowid only when given integers, and iOS binds numbers as REAL.
  const sql = `FROM ${searchTable(translationId)}(?)
               WHERE rowid > CAST(? AS INTEGER) AND rowid < CAST(? AS INTEGER)`;
  return [sql, [matchExpression(terms), toVerseKey(after), toVerseKey(before)]];
}

export async function countMatches(db: Database, match: VerseMatch): Promise<number> {
  const [from, params] = fromMatch(match);
  const [{ total }] = await db.query<{ total: number }>(`SELECT count(*) AS total ${from}`, params);
  return total;
}

export async function selectMatches(
  db: Database,
  match: VerseMatch,
  limit: number,
): Promise<VerseRef[]> {
  const [from, params] = fromMatch(match);
  const rows = await db.query<{ key: number }>(
    `SELECT rowid AS key ${from} ORDER BY rowid LIMIT ?`,
    [...params, limit],
  );
  return rows.map(({ key }) => fromVerseKey(key));
}
