import { Database } from 'node-sqlite3-wasm';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { ContentName } from '@/types/database';

import { contentDatabasePath } from '../paths';
import { areUnchanged, inputHashes, readLoadedCode } from './inputs';

function inputsPath(name: ContentName): string {
  return `${contentDatabasePath(name)}.inputs`;
}

/** Whether the database exists, and nothing that its build read has changed since. */
export function isUpToDate(name: ContentName): boolean {
  return (
    existsSync(contentDatabasePath(name)) &&
    existsSync(inputsPath(name)) &&
    areUnchanged(JSON.parse(readFileSync(inputsPath(name), 'utf8')))
  );
}

/** Writes a bundled database, and beside it the record of all that this process read. */
export function writeDatabase(name: ContentName, fill: (db: Database) => void): void {
  readLoadedCode();
  const db = new Database();
  db.exec('BEGIN');
  fill(db);
  db.exec('COMMIT');

  // An interrupted build must leave neither half a file nor a record that vouches for one.
  const file = contentDatabasePath(name);
  const partial = `${file}.${process.pid}.partial`;
  mkdirSync(path.dirname(file), { recursive: true });
  db.run('VACUUM INTO ?', partial);
  db.close();
  rmSync(inputsPath(name), { force: true });
  renameSync(partial, file);
  writeFileSync(inputsPath(name), JSON.stringify(inputHashes()));

  const megabytes = (statSync(file).size / 1e6).toFixed(1);
  console.error(`Built ${name}.db: ${megabytes} MB in ${process.uptime().toFixed(1)} s`);
}
