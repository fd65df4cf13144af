import type { Database } from '@/types/database';
import type { StrongsId, TermRange, WordEntry, WordSummary } from '@/types/words';

import { fromEntryKey, toEntryKey } from './entry-key';

export type StoredSummary = Omit<WordSummary, 'definition'> & { definition: string };
type StoredEntry = StoredSummary &
  Omit<WordEntry, 'definition' | 'kjvUsage'> & { kjvUsage: string };
type SummaryRow = Omit<StoredSummary, 'id' | 'isUnused'> & { key: number };
type EntryRow = SummaryRow & {
  pronunciation: string;
  kjvUsage: string;
  verseCount: number | null;
  renderings: string;
};
type StoredRendering = [label: string, verseCount: number];

const SUMMARY_COLUMNS = 'key, language, lemma, transliteration, gloss, definition';

function toSummary({ key, ...row }: SummaryRow): StoredSummary {
  return { ...row, id: fromEntryKey(key), isUnused: row.lemma === '' };
}

export async function selectEntry(db: Database, id: StrongsId): Promise<StoredEntry | undefined> {
  const [row] = await db.query<EntryRow>(
    `SELECT ${SUMMARY_COLUMNS}, pronunciation, kjv_usage AS kjvUsage,
            verse_count AS verseCount, renderings
     FROM entries WHERE key = ?`,
    [toEntryKey(id)],
  );
  if (!row) return undefined;
  const { pronunciation, kjvUsage, verseCount } = row;
  const stored: StoredRendering[] = JSON.parse(row.renderings);
  const renderings = stored.map(([label, count], index) => ({
    id: index,
    label,
    verseCount: count,
  }));
  return { ...toSummary(row), pronunciation, kjvUsage, verseCount, renderings };
}

export async function selectSummaries(db: Database, ids: StrongsId[]): Promise<StoredSummary[]> {
  const rows = await db.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM entries
     WHERE key IN (SELECT value FROM json_each(?)) ORDER BY key`,
    [JSON.stringify(ids.map(toEntryKey))],
  );
  return rows.map(toSummary);
}

/** Entries that answer the most typed words come first, then those with the highest scores. */
export async function selectBestMatches(
  db: Database,
  ranges: TermRange[],
  limit: number,
): Promise<StoredSummary[]> {
  const rows = await db.query<SummaryRow>(
    `WITH ranges AS MATERIALIZED (
       SELECT value ->> 'word' AS word, value ->> 'first' AS first, value ->> 'last' AS last,
              value ->> 'weight' AS weight
       FROM json_each(?)
     ), answers AS (
       SELECT entry, max(score * weight) AS score
       FROM ranges CROSS JOIN terms ON term BETWEEN first AND last GROUP BY entry, word
     ), best AS (
       SELECT entry, count(*) AS words, sum(score) AS total
       FROM answers GROUP BY entry ORDER BY words DESC, total DESC, entry LIMIT ?
     )
     SELECT ${SUMMARY_COLUMNS} FROM best JOIN entries ON key = entry
     ORDER BY words DESC, total DESC, entry`,
    [JSON.stringify(ranges), limit],
  );
  return rows.map(toSummary);
}
