import type { Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';

import { CONTENT_ASSETS } from '@/constants/content-assets';
import { openEachOnce } from '@/db/open-once';
import type { Database, OpenContent, SqlValue, UserConnection } from '@/types/database';

import { SCENARIO } from './scenario';

declare const sqliteModule: Promise<typeof import('@sqlite.org/sqlite-wasm')>;

const engine = sqliteModule.then(({ default: start }) => start());
const SAVED_NOTES = '/notes.db';

async function openInMemory(file: Response | undefined): Promise<Sqlite> {
  const [{ oo1, capi, wasm }, buffer] = await Promise.all([engine, file?.arrayBuffer()]);
  const db = new oo1.DB();
  if (buffer) {
    const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE | capi.SQLITE_DESERIALIZE_RESIZEABLE;
    const size = buffer.byteLength;
    db.checkRc(
      capi.sqlite3_deserialize(db, 'main', wasm.allocFromTypedArray(buffer), size, size, flags),
    );
  }
  return db;
}

function toDatabase(db: Sqlite, onCommit?: () => Promise<void>): Database {
  return {
    query: async <Row>(sql: string, params: SqlValue[] = []) =>
      db.selectObjects(sql, params.length > 0 ? params : undefined) as Row[],
    async exec(sql) {
      db.exec(sql);
      if (sql === 'COMMIT') await onCommit?.();
    },
  };
}

export const openBrowserContent: OpenContent = openEachOnce(async (name) => {
  const file = await fetch(Asset.fromModule(CONTENT_ASSETS[name]).uri);
  if (!file.ok) throw new Error(`${name}.db could not be fetched`);
  return toDatabase(await openInMemory(file));
});

/** As on a phone, the screen can draw while a statement runs. */
function inBackground({ query, exec }: Database): Database {
  const pause = (ms: number): Promise<void> => new Promise((resume) => setTimeout(resume, ms));
  return {
    query: (sql, params) => pause(0).then(() => query(sql, params)),
    async exec(sql) {
      if (sql === 'COMMIT' && SCENARIO.notes === 'slow') await pause(1_500);
      if (sql === 'COMMIT' && SCENARIO.notes === 'full')
        throw new Error('database or disk is full');
      await exec(sql);
    },
  };
}

/** Runs in memory, and writes the whole file to the browser's storage at each commit. */
export async function openBrowserUserDatabase(): Promise<UserConnection> {
  const { capi } = await engine;
  const storage = await caches.open('lampleaf');
  const db = await openInMemory(
    SCENARIO.notes === 'damaged'
      ? new Response('?'.repeat(4_096))
      : await storage.match(SAVED_NOTES),
  );
  const save = (): Promise<void> =>
    storage.put(SAVED_NOTES, new Response(capi.sqlite3_js_db_export(db)));
  return {
    ...inBackground(toDatabase(db, save)),
    async setAside() {
      db.close();
      const file = await storage.match(SAVED_NOTES);
      if (file) await storage.put(`/damaged-notes-${Date.now()}.db`, file);
      await storage.delete(SAVED_NOTES);
      delete SCENARIO.notes;
    },
  };
}
