import { spawnSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';

import { fromRoot } from '../../paths';

const file = `${tmpdir()}/lampleaf-phrases-${process.pid}.jsonl`;

afterAll(() => rmSync(file));

function evaluate(lines, ...options) {
  writeFileSync(file, lines.join('\n'));
  const script = ['--require', 'tsx/cjs', 'scripts/search/evaluate.ts', file, ...options];
  return spawnSync(process.execPath, script, { cwd: fromRoot(), encoding: 'utf8' });
}

test('--json prints the verses for each phrase, and nothing else', () => {
  expect(evaluate(['{"typed":"Eubulus"}', '{"typed":"zzzz"}'], '--json').stdout).toBe(
    '{"typed":"Eubulus","verses":[{"book":55,"chapter":4,"verse":21}]}\n{"typed":"zzzz","verses":[]}\n',
  );
});

test('the table gives the rates', () => {
  const { stdout } = evaluate([
    '{"typed":"it is finished","book":43,"chapter":19,"verse":30}',
    '{"typed":"it is finished","book":59,"chapter":1,"verse":15}',
    '{"typed":"it is finished","book":1,"chapter":1,"verse":1}',
    '{"typed":"zzzz","book":1,"chapter":1,"verse":1}',
  ]);
  expect(stdout).toContain('| All | 4 | 50.0% | 25.0% | 25.0% |');
});

test('a line that is no phrase is refused by its number', () => {
  const { status, stderr } = evaluate(['{"typed":"love"}', '{"text":"love"}'], '--json');
  expect([status, stderr]).toEqual([1, expect.stringContaining('line 2')]);
});
