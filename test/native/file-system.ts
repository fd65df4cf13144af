// Mirrors expo-file-system's FileSystemPath, FileSystemFile and FileSystemDirectory (.kt and .swift).
import fs from 'node:fs';
import path from 'node:path';

import { disk } from './disk';

/** What Android's document providers serve. The right to read goes with the exact address. */
export const providedDocuments = new Map<string, Buffer>();

class FileSystemPath {
  constructor(public uri: string) {}

  get path() {
    return disk.pathOf(this.uri);
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  validatePath() {}
  validateWritable() {
    if (this.uri.startsWith(disk.uri('bundle'))) throw new Error('The bundle is read-only');
  }
  validateAbsent() {
    if (this.exists) throw new Error(`${this.uri} already exists`);
  }
  delete() {
    this.validateWritable();
    if (!providedDocuments.delete(this.uri)) fs.rmSync(this.path, { recursive: true });
  }
  moveSync(to: FileSystemPath) {
    this.validateWritable();
    to.validateAbsent();
    fs.renameSync(this.path, to.path);
    this.uri = to.uri;
  }
  async move(to: FileSystemPath) {
    this.moveSync(to);
  }
  rename(name: string) {
    this.moveSync(new FileSystemPath(`${path.dirname(this.uri)}/${name}`));
  }
}

class FileSystemFile extends FileSystemPath {
  async copy(to: FileSystemPath) {
    to.validateAbsent();
    disk.write(to.path, fs.readFileSync(this.path));
  }
  write(text: string) {
    disk.write(this.path, Buffer.from(text));
  }
  async bytes() {
    return new Uint8Array(providedDocuments.get(this.uri) ?? fs.readFileSync(this.path));
  }
}

class FileSystemDirectory extends FileSystemPath {
  create({ idempotent = false, intermediates = false } = {}) {
    if (idempotent && this.exists) return;
    this.validateAbsent();
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: encodeURI(`file://${path.join(this.path, entry.name)}`),
    }));
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  cacheDirectory: disk.uri('cache/'),
  documentDirectory: disk.uri('documents/'),
  get availableDiskSpace() {
    return disk.freeBytes();
  },
};

beforeEach(() => providedDocuments.clear());
