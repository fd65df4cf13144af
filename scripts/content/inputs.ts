import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import { fromRoot } from '../paths';

/** The hash of each file or folder that was read, by its path from the project's root. */
export type InputHashes = Record<string, string>;

const hashesSoFar: InputHashes = {};

/** A file's text, or the names in a folder, one a line. */
function contentsOf(input: string): string {
  const entry = fromRoot(input);
  return statSync(entry).isDirectory()
    ? readdirSync(entry).sort().join('\n')
    : readFileSync(entry, 'utf8');
}

function hashOf(text: string): string {
  return createHash('sha1').update(text).digest('hex');
}

/** The content build reads only through here, as lint enforces, so it knows all that it read. */
export function readInput(input: string): string {
  const text = contentsOf(input);
  hashesSoFar[input] = hashOf(text);
  return text;
}

/** The rows of a file of tab-separated values. */
export function readTable(file: string): string[][] {
  return readInput(file)
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split('\t'));
}

export function listInputs(folder: string): string[] {
  return readInput(folder).split('\n');
}

/** Counts the running code as input: our own modules, and packages by their installed versions. */
export function readLoadedCode(): void {
  const modules = Object.keys(require.cache).map((file) => path.relative(fromRoot(), file));
  for (const file of modules) if (!file.includes('node_modules')) readInput(file);
  readInput('node_modules/.package-lock.json');
}

export function inputHashes(): InputHashes {
  return { ...hashesSoFar };
}

export function areUnchanged(hashes: InputHashes): boolean {
  return Object.entries(hashes).every(
    ([input, hash]) => existsSync(fromRoot(input)) && hashOf(contentsOf(input)) === hash,
  );
}
