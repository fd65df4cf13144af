// Mirrors expo-sqlite's SQLiteModule (.kt and .swift), on real SQLite and real files.
import { Database as Sqlite, type Statement } from 'node-sqlite3-wasm';
import fs from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

import { disk } from './disk';

const connections = new Map<string, NativeDatabase>();

function allRows(statement: Statement, params) {
  // iOS binds every number as REAL. node-sqlite3-wasm does so with those that fail this check.
  const check =
    Platform.OS === 'ios' ? jest.spyOn(Number, 'isSafeInteger').mockReturnValue(false) : undefined;
  try {
    return statement.all(params);
  } finally {
    check?.mockRestore();
  }
}

const valuesOf = (row) =>
  Object.values(row).map((value) => (value instanceof Uint8Array ? value.buffer : value));

class NativeStatement {
  statement: Statement;
  rows = [];

  async runAsync(_database, primitives, blobs) {
    this.rows = allRows(this.statement, Object.values({ ...primitives, ...blobs }));
    return { firstRowValues: valuesOf(this.rows[0] ?? {}) };
  }
  getColumnNamesAsync = async () => Object.keys(this.rows[0]);
  getAllAsync = async () => this.rows.slice(1).map(valuesOf);
  finalizeAsync = async () => this.statement.finalize();
}

class NativeDatabase {
  sqlite: Sqlite;
  users = 1;

  constructor(public databasePath: string) {
    // A connection that is still open is handed back, whatever has become of its file.
    const open = connections.get(databasePath);
    if (open) return Object.assign(open, { users: open.users + 1 });
    this.sqlite = new Sqlite(disk.pathOf(databasePath));
    // This SQLite build has no shared memory, so it keeps a write-ahead log only in this mode.
    this.sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
    connections.set(databasePath, this);
  }
  async initAsync() {}
  async execAsync(sql: string) {
    this.sqlite.exec(sql);
  }
  async prepareAsync(native: NativeStatement, sql: string) {
    native.statement = this.sqlite.prepare(sql);
  }
  async closeAsync() {
    this.users -= 1;
    if (this.users > 0) return;
    connections.delete(this.databasePath);
    this.sqlite.close();
  }
}

export const ExpoSQLite = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: disk.path('documents/SQLite'),
  async ensureDatabasePathExistsAsync(databasePath: string) {
    fs.mkdirSync(path.dirname(disk.pathOf(databasePath)), { recursive: true });
  },
};

/** What the end of the app's process does. */
export function closeConnections() {
  for (const { sqlite } of connections.values()) sqlite.close();
  connections.clear();
}

afterEach(closeConnections);
