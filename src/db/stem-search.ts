import type { Database } from '@/types/database';
import type { RowFame, RowRange, SoughtWord } from '@/types/search';

/** A stem that may stand for a typed one, as "thought" does for "plan", or that stem itself. */
export type StemChoice = { typed: string; stem: string; verseCount: number };

/** Stems that no verse or name has are left out. */
export function selectStemChoices(db: Database, stems: string[]): Promise<StemChoice[]> {
  return db.query(
    `WITH sought AS (SELECT value AS typed FROM json_each(?)),
          choices AS (SELECT typed, typed AS stem FROM sought
                      UNION SELECT typed, older FROM sought JOIN older_stems ON modern = typed)
     SELECT typed, stem, verse_count AS verseCount FROM choices JOIN stems USING (stem)`,
    [JSON.stringify(stems)],
  );
}

/** The words of the Bible and of the passages' names that have a first letter, commonest first. */
export async function selectWordsUnder(db: Database, letter: string): Promise<string[]> {
  const [{ words }] = await db.query<{ words: string }>(
    `SELECT json_group_array(word ORDER BY verse_count DESC) AS words
     FROM words WHERE word BETWEEN ? AND ?`,
    [letter, `${letter}~`],
  );
  return JSON.parse(words);
}

/** A JSON object of weights by FTS5 query. A row answers only one query for each sought word. */
function weighedQueries(sought: SoughtWord[]): string {
  const entries = sought.flatMap(({ weights }) => {
    const heaviestFirst = [...weights].sort(([, a], [, b]) => b - a);
    const quoted = heaviestFirst.map(([stem]) => `"${stem}"`);
    return heaviestFirst.map(([, weight], index) => [
      [quoted[index], ...quoted.slice(0, index)].join(' NOT '),
      weight,
    ]);
  });
  return JSON.stringify(Object.fromEntries(entries));
}

/** The verses that hold the most weight in any translation, with `fameWeight` for each point of fame. */
export function selectWeightiestVerses(
  db: Database,
  sought: SoughtWord[],
  { rows, fameWeight, limit }: { rows: RowRange; fameWeight: number; limit: number },
): Promise<RowFame[]> {
  return db.query(
    `WITH held AS (SELECT found.rowid AS row, sum(query.value) AS weight
                   FROM json_each(?) AS query CROSS JOIN verse_stems(query.key) AS found
                   GROUP BY row)
     SELECT row, fame FROM held CROSS JOIN verse_fame USING (row) WHERE row BETWEEN ? AND ?
     ORDER BY weight + fame * ? DESC, row LIMIT ?`,
    [weighedQueries(sought), ...rows, fameWeight, limit],
  );
}

/** The passages whose names hold the most weight: the familiar first, and then the short. */
export function selectWeightiestNames(
  db: Database,
  sought: SoughtWord[],
  { rows, limit }: { rows: RowRange; limit: number },
): Promise<{ name: string; isFamiliar: 0 | 1; first: number; last: number }[]> {
  return db.query(
    `WITH held AS (SELECT found.rowid AS id, sum(query.value) AS weight
                   FROM json_each(?) AS query CROSS JOIN name_stems(query.key) AS found
                   GROUP BY found.rowid)
     SELECT name, is_familiar AS isFamiliar, first_row AS first, last_row AS last
     FROM held CROSS JOIN passage_names USING (id) WHERE first_row BETWEEN ? AND ?
     ORDER BY weight DESC, is_familiar DESC, length(name), id LIMIT ?`,
    [weighedQueries(sought), ...rows, limit],
  );
}
