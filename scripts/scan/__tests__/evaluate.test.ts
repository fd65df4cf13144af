import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { recordedLines } from '../../../test/recorded-pages';
import { fromRoot } from '../../paths';

const folder = mkdtempSync(path.join(tmpdir(), 'lampleaf-'));
const lines = recordedLines('john-3');

afterAll(() => rmSync(folder, { recursive: true }));

function evaluate(cases, ...options) {
  const file = path.join(folder, 'cases.jsonl');
  writeFileSync(file, cases.map((one) => JSON.stringify(one)).join('\n'));
  const script = ['--require', 'tsx/cjs', 'scripts/scan/evaluate.ts', ...options, file];
  return spawnSync(process.execPath, script, { cwd: fromRoot(), encoding: 'utf8' });
}

test('--json prints one line for each case, labelled or not, and nothing else', () => {
  const { stdout } = evaluate(
    [
      { id: 'a', lines },
      { id: 'b', lines: [] },
    ],
    '--json',
  );
  expect(stdout).toBe(
    '{"id":"a","book":43,"chapter":3,"verse":1,"confidence":"High"}\n{"id":"b"}\n',
  );
});

test('the table tells right offers from wrong ones and from offers on negatives', () => {
  const { stdout } = evaluate([
    { id: 'right', group: 'bundled', lines, chapters: [{ book: 43, chapter: 3, firstVerse: 9 }] },
    { id: 'wrong', group: 'bundled', lines, chapters: [{ book: 1, chapter: 3 }] },
    { id: 'blank', group: 'negative', lines: [], chapters: [] },
  ]);
  expect(stdout).toMatch(/bundled +1 of 2 \(50.0%\) +1 +1 +0/);
  expect(stdout).toContain('Offers on negatives: 0 of 1');
  expect(stdout).toContain('Verse within two of the first showing: 0 of 1');
});

test('--json prints a visit’s card each time that its chapter changes', () => {
  const luke = recordedLines('two-chapters');
  const { stdout } = evaluate(
    [
      { id: 'a', frames: [[], lines, lines, luke, luke] },
      { id: 'b', frames: [] },
    ],
    '--json',
  );
  expect(stdout).toBe(
    '{"id":"a","cards":[{"frame":1,"book":43,"chapter":3,"verse":1,"confidence":"High"},' +
      '{"frame":4,"book":42,"chapter":16,"verse":1,"confidence":"High"}]}\n{"id":"b","cards":[]}\n',
  );
});

test('the table of visits counts a wrong card that was later put right', () => {
  const frames = [recordedLines('two-chapters'), lines, lines];
  const { stdout } = evaluate([
    { id: 'a', motion: 'still', frames, chapters: [{ book: 43, chapter: 3 }] },
  ]);
  expect(stdout).toMatch(/English, still +1 of 1/);
  expect(stdout).toContain('A wrong card at any time, over one page: 1 of 1');
});

test('a bad file gets a one-line error that names the line', () => {
  const { status, stdout, stderr } = evaluate([{ id: 'a', lines }, { id: 'b' }], '--json');
  expect({ status, stdout }).toEqual({ status: 1, stdout: '' });
  expect(stderr).toMatch(/^.*cases\.jsonl, line 2: lines: .*\n$/);
});
