import { Database as Sqlite } from 'node-sqlite3-wasm';
import { randomUUID } from 'node:crypto';
import { copyFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openEachOnce } from '@/db/open-once';
import type { Database, OpenContent, SqlValue } from '@/types/database';

import { contentDatabasePath } from './paths';

export type NodeDatabase = Database & { close(): void };

/** Real SQLite for tests and scripts. With no file, the database is in memory. */
export function openNodeDatabase(file?: string): NodeDatabase {
  const sqlite = new Sqlite(file);
  return {
    query: async <Row>(sql: string, params?: SqlValue[]) => sqlite.all(sql, params) as Row[],
    exec: async (sql) => sqlite.exec(sql),
    close: () => sqlite.close(),
  };
}

/** This SQLite build lets one process read a file at a time, so each opens a copy of its own. */
export const openNodeContent: OpenContent = openEachOnce(async (name) => {
  const copy = path.join(tmpdir(), `lampleaf-${randomUUID()}.db`);
  copyFileSync(contentDatabasePath(name), copy);
  const db = openNodeDatabase(copy);
  await db.exec(
    'PRAGMA locking_mode = EXCLUSIVE; PRAGMA query_only = ON; SELECT count(*) FROM sqlite_schema',
  );
  // An open file outlives its name, so nothing is left behind when the process ends.
  rmSync(copy);
  rmSync(`${copy}.lock`, { recursive: true });
  return db;
});
