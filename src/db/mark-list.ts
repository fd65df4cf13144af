import type { Database, SqlValue } from '@/types/database';
import type { HighlightColour, Mark, MarkSearch } from '@/types/notes';

import { HIGHLIGHT_FIELDS } from './highlights';
import { selectObjects } from './json-rows';
import { NOTE_FIELDS } from './notes';

/** The last mark of the page before. */
export type MarkCursor = Pick<Mark, 'createdAt' | 'id'>;

type MarkFilter = {
  kind?: Mark['kind'];
  colour?: HighlightColour;
  search?: MarkSearch;
  cursor?: MarkCursor;
};

type Sql = { text: string; params: SqlValue[] };
type Table = { kind: Mark['kind']; name: string; fields: string; coversVerse: string };

const TABLES: Table[] = [
  {
    kind: 'note',
    name: 'notes',
    fields: NOTE_FIELDS,
    coversVerse: '? BETWEEN verse_start AND verse_end',
  },
  { kind: 'highlight', name: 'highlights', fields: HIGHLIGHT_FIELDS, coversVerse: 'verse = ?' },
];

function sql(text: string, ...params: SqlValue[]): Sql {
  return { text, params };
}

function joinSql(parts: Sql[], operator: string): Sql {
  return {
    text: parts.map(({ text }) => text).join(` ${operator} `),
    params: parts.flatMap(({ params }) => params),
  };
}

function searchCondition(table: Table, { terms, place }: MarkSearch): Sql {
  // Unlike LIKE, instr has no wildcards, so % and _ are only text.
  const holdsTerms = sql(
    'NOT EXISTS (SELECT 1 FROM json_each(?) WHERE instr(search_text, value) = 0)',
    JSON.stringify(terms),
  );
  if (!place) return holdsTerms;

  const inPlace = [sql('book = ?', place.book)];
  if (place.chapter) inPlace.push(sql('chapter = ?', place.chapter));
  if (place.verse) inPlace.push(sql(table.coversVerse, place.verse));
  const { text, params } = joinSql([joinSql(inPlace, 'AND'), holdsTerms], 'OR');
  return sql(`(${text})`, ...params);
}

function selectFrom(table: Table, { colour, search, cursor }: MarkFilter): Sql {
  const conditions = [sql('true')];
  if (colour) conditions.push(sql('colour = ?', colour));
  if (cursor) conditions.push(sql('(created_at, id) < (?, ?)', cursor.createdAt, cursor.id));
  if (search) conditions.push(searchCondition(table, search));
  const where = joinSql(conditions, 'AND');
  return sql(
    `SELECT json_object('kind', '${table.kind}', ${table.fields}) AS object, created_at, id
     FROM ${table.name} WHERE ${where.text}`,
    ...where.params,
  );
}

/** Newest first. SQLite merges the two tables' indexes and stops at the limit. */
export async function selectMarks(
  db: Database,
  filter: MarkFilter,
  limit: number,
): Promise<Mark[]> {
  if (filter.colour && filter.kind === 'note') return [];
  const kind = filter.colour ? 'highlight' : filter.kind;
  const tables = TABLES.filter((table) => !kind || table.kind === kind);
  const selects = tables.map((table) => selectFrom(table, filter));
  const { text, params } = joinSql(selects, 'UNION ALL');
  return selectObjects(db, `${text} ORDER BY created_at DESC, id DESC LIMIT ?`, [...params, limit]);
}
