import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const root = path.join(tmpdir(), `lampleaf-${randomUUID()}`);

function filesIn(folder: string): string[] {
  const names = fs.readdirSync(disk.path(folder), { recursive: true, encoding: 'utf8' });
  return names
    .map((name) => path.join(folder, name))
    .filter((name) => fs.statSync(disk.path(name)).isFile());
}

/** A phone's storage, as real folders: `documents`, `cache`, `tmp`, and iOS's `bundle`. */
export const disk = {
  capacity: Infinity,

  path: (name: string) => path.join(root, name),
  uri: (name: string) => encodeURI(`file://${disk.path(name)}`),
  pathOf: (uri: string) => decodeURIComponent(uri.replace(/^file:\/\//, '')),

  /** Every file that the app has made or been given. */
  files: () => ['cache', 'documents', 'tmp'].flatMap(filesIn),
  freeBytes: () =>
    disk.files().reduce((free, name) => free - fs.statSync(disk.path(name)).size, disk.capacity),

  /** Leaves as much of the file as there was room for. */
  write(file: string, bytes: Buffer) {
    const room = disk.freeBytes();
    fs.writeFileSync(file, bytes.subarray(0, room));
    if (bytes.length > room) throw new Error('No space left on device');
  },

  put(name: string, content: string | Buffer = 'Left behind') {
    fs.mkdirSync(path.dirname(disk.path(name)), { recursive: true });
    fs.writeFileSync(disk.path(name), content);
  },
};

const wipe = () => fs.rmSync(root, { recursive: true, force: true });

beforeEach(() => {
  wipe();
  disk.capacity = Infinity;
  for (const folder of ['cache', 'documents', 'tmp', 'bundle'])
    fs.mkdirSync(disk.path(folder), { recursive: true });
});

afterAll(wipe);
