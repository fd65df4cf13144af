import type { Database, SqlValue } from '@/types/database';

// Rows cross to and from native code as one JSON string, which costs far less than cell by cell.

/** Each key of an object, with the column that holds it. */
type Columns = Record<string, string>;

/** The arguments of `json_object` that turn a row into an object. */
export function objectFields(columns: Columns): string {
  return Object.entries(columns)
    .map(([key, column]) => `'${key}', ${column}`)
    .join(', ');
}

/** An INSERT of the objects in a JSON array, which is its one parameter. */
export function insertObjects(table: string, columns: Columns): string {
  const values = Object.keys(columns).map((key) => `value ->> '${key}'`);
  // Without the WHERE, SQLite would read a following ON CONFLICT as part of a join.
  return `INSERT INTO ${table} (${Object.values(columns).join(', ')})
          SELECT ${values.join(', ')} FROM json_each(?) WHERE true`;
}

/** Runs a query whose column `object` is JSON. */
export async function selectObjects<Item>(
  db: Database,
  sql: string,
  params: SqlValue[] = [],
): Promise<Item[]> {
  const [{ objects }] = await db.query<{ objects: string }>(
    `SELECT json_group_array(json(object)) AS objects FROM (${sql})`,
    params,
  );
  return JSON.parse(objects);
}
