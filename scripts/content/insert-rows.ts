import type { Database } from 'node-sqlite3-wasm';

import type { SqlValue } from '@/types/database';

export function insertRows(db: Database, sql: string, rows: Iterable<SqlValue[]>): void {
  const statement = db.prepare(sql);
  for (const row of rows) statement.run(row);
  statement.finalize();
}
