import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { contentDatabasePath, fromRoot } from '../../paths';

let folder;
let inputs;

beforeEach(() => {
  jest.resetModules();
  inputs = require('../inputs');
  folder = path.relative(fromRoot(), mkdtempSync(path.join(tmpdir(), 'lampleaf-')));
  writeFileSync(fromRoot(folder, 'ruth.md'), 'Ruth');
  for (const name of inputs.listInputs(folder)) inputs.readInput(path.join(folder, name));
});
afterEach(() => rmSync(fromRoot(folder), { recursive: true }));

test('inputs that nobody touched are unchanged', () => {
  expect(inputs.areUnchanged(inputs.inputHashes())).toBe(true);
});

test.each([
  ['editing', () => writeFileSync(fromRoot(folder, 'ruth.md'), 'Naomi')],
  ['adding', () => writeFileSync(fromRoot(folder, 'jonah.md'), 'Jonah')],
  ['removing', () => rmSync(fromRoot(folder, 'ruth.md'))],
])('%s a file is a change', (_, change) => {
  change();
  expect(inputs.areUnchanged(inputs.inputHashes())).toBe(false);
});

test('the list of translations is an input of the Bible, though no one listed it', () => {
  const recorded = JSON.parse(readFileSync(`${contentDatabasePath('bible')}.inputs`, 'utf8'));
  expect(Object.keys(recorded)).toContain(path.join('src', 'constants', 'translations.ts'));
});
