import type { Database as Sqlite } from '@sqlite.org/sqlite-wasm';
import { Asset } from 'expo-asset';

import { CONTENT_ASSETS } from '@/constants/content-assets';
import { openEachOnce } from '@/db/open-once';
import type { Database, OpenContent, SqlValue } from '@/types/database';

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

/** Runs in memory, and writes the whole file to the browser's storage at each commit. */
export async function openBrowserUserDatabase(): Promise<Database> {
  const { capi } = await engine;
  const storage = await caches.open('lampleaf');
  const db = await openInMemory(await storage.match(SAVED_NOTES));
  return toDatabase(db, () =>
    storage.put(SAVED_NOTES, new Response(capi.sqlite3_js_db_export(db))),
  );
}
