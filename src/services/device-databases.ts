import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { type SQLiteDatabase, openDatabaseAsync } from 'expo-sqlite';

import { CONTENT_ASSETS } from '@/constants/content-assets';
import type { ContentName, Database, UserConnection } from '@/types/database';

import { type ContentFolder, installContent } from './install-content';

// The cache is left out of backups, and the system may clear it: a missing file is copied again.
const directory = new Directory(Paths.cache, 'content');

const folder: ContentFolder = {
  list: () => (directory.exists ? directory.list().map(({ name }) => name) : []),
  sizeOf: (fileName) => new File(directory, fileName).size,
  rename: (from, to) => new File(directory, from).rename(to),
  remove: (fileName) => new File(directory, fileName).delete(),
  freeBytes: () => Paths.availableDiskSpace,
};

async function copyAsset(asset: Asset, fileName: string): Promise<number> {
  directory.create({ idempotent: true, intermediates: true });
  const { localUri } = await asset.downloadAsync();
  const source = new File(localUri!);
  await source.copy(new File(directory, fileName));
  return source.size;
}

/** Android unpacks an asset into the cache under this name. iOS reads it from the app itself. */
function removeUnpackedAsset({ hash, type }: Asset): void {
  const unpacked = new File(Paths.cache, `ExponentAsset-${hash}.${type}`);
  if (unpacked.exists) unpacked.delete();
}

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
  const asset = Asset.fromModule(CONTENT_ASSETS[name]);
  const fileName = await installContent(folder, {
    name,
    hash: asset.hash!,
    copyTo: (target) => copyAsset(asset, target),
  });
  removeUnpackedAsset(asset);
  const db = toDatabase(await openSqlite(fileName, directory.uri));
  await db.exec('PRAGMA query_only = ON');
  return db;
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
