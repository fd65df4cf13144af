import { Directory, Paths } from 'expo-file-system';
import { type SQLiteDatabase, openDatabaseAsync } from 'expo-sqlite';

import type { ContentName, Database, UserConnection } from '@/types/database';

import { installContent } from './install-content';

function openSqlite(fileName: string, folderUri?: string): Promise<SQLiteDatabase> {
  // Finalising FTS5's own statements on close can crash.
  return openDatabaseAsync(fileName, { finalizeUnusedStatementsBeforeClosing: false }, folderUri);
}

function toDatabase(db: SQLiteDatabase): Database {
  return {
    query: (sql, params = []) => db.getAllAsync(sql, params),
    exec: (sql) => db.execAsync(sql),
  };
}

export async function openDeviceContent(name: ContentName): Promise<Database> {
  const file = await installContent(name);
  const db = await openSqlite(file.name, file.parentDirectory.uri);
  try {
    await db.execAsync('PRAGMA query_only = ON');
    // A power cut can leave a new copy short, which SQLite refuses, or empty, which it accepts.
    const tables = await db.getAllAsync('SELECT name FROM sqlite_schema LIMIT 1');
    if (tables.length === 0) throw new Error(`The copy of ${name} is empty`);
    return toDatabase(db);
  } catch (error) {
    // Retry then installs it afresh.
    await db.closeAsync();
    file.delete();
    throw error;
  }
}

export async function openDeviceUserDatabase(): Promise<UserConnection> {
  const db = await openSqlite('notes.db');
  return {
    ...toDatabase(db),
    async setAside() {
      // Left open, this connection would be handed back for the next file at the same path.
      await db.closeAsync();
      // Nothing else is in expo-sqlite's folder, so one rename takes the -wal and -shm files too.
      new Directory(Paths.document, 'SQLite').rename(`damaged-notes-${Date.now()}`);
    },
  };
}
