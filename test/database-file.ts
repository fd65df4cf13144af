import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Database } from '@/types/database';

import { openNodeDatabase } from '../scripts/node-sqlite';

/** Opens the bytes as a real file, and returns what the file holds once the work is done. */
export async function withDatabaseFile(
  bytes: Uint8Array,
  work: (db: Database) => Promise<unknown>,
) {
  const folder = mkdtempSync(path.join(tmpdir(), 'lampleaf-'));
  const file = path.join(folder, 'user.db');
  try {
    writeFileSync(file, bytes);
    const db = openNodeDatabase(file);
    // This SQLite build has no shared memory, so it keeps a write-ahead log only in this mode.
    await db.exec('PRAGMA locking_mode = EXCLUSIVE');
    await work(db).finally(() => db.close());
    return readFileSync(file);
  } finally {
    rmSync(folder, { recursive: true });
  }
}
