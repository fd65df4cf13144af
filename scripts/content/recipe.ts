import { Database } from 'node-sqlite3-wasm';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  renameSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

import type { ContentName } from '@/types/database';

import { contentDatabasePath, fromRoot } from '../paths';

/** How one bundled database is made. */
export type Recipe = {
  name: ContentName;
  /** The files and folders, of data and of code, whose change makes it out of date. */
  inputs: string[];
  fill(db: Database): void;
};

function filesUnder(entry: string): string[] {
  if (statSync(entry).isFile()) return [entry];
  return readdirSync(entry)
    .filter((name) => name !== '__tests__')
    .sort()
    .flatMap((name) => filesUnder(path.join(entry, name)));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha1');
  for (const file of inputs.flatMap((input) => filesUnder(fromRoot(input)))) {
    hash.update(readFileSync(file));
  }
  return hash.digest('hex');
}

function writeDatabase(file: string, fill: Recipe['fill']): void {
  const db = new Database();
  db.exec('BEGIN');
  fill(db);
  db.exec('COMMIT');
  // An interrupted build must not leave half a file under the real name.
  const partial = `${file}.${process.pid}.partial`;
  mkdirSync(path.dirname(file), { recursive: true });
  db.run('VACUUM INTO ?', partial);
  db.close();
  renameSync(partial, file);
}

export function buildIfOutOfDate({ name, inputs, fill }: Recipe): void {
  const file = contentDatabasePath(name);
  const stampFile = `${file}.stamp`;
  const stamp = fingerprint(inputs);
  if (existsSync(file) && existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp)
    return;

  process.stderr.write(`Building ${name}.db … `);
  const started = performance.now();
  writeDatabase(file, fill);
  writeFileSync(stampFile, stamp);
  const seconds = (performance.now() - started) / 1000;
  console.error(`${(statSync(file).size / 1e6).toFixed(1)} MB in ${seconds.toFixed(1)} s`);
}
