import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { fromRoot } from '../../../scripts/paths';
import { readNotesFile } from '../notes-import';

const TEXT = readFileSync(fromRoot('test/fixtures/notes-v1.json'), 'utf8');
const FILE = JSON.parse(TEXT);
const MARKS = { notes: FILE.notes, highlights: FILE.highlights };

function read(content) {
  return readNotesFile(Buffer.from(content));
}

function withEachObject(change) {
  const isObject = (value) => typeof value === 'object' && !Array.isArray(value);
  return JSON.stringify(FILE, (_, value) => (isObject(value) ? change(value) : value));
}

function withSecond(kind, change) {
  const list = FILE[`${kind}s`];
  return JSON.stringify({ ...FILE, [`${kind}s`]: list.with(1, { ...list[1], ...change }) });
}

test.each([
  ['a byte-order mark', `\uFEFF${TEXT}`],
  ['CRLF line ends', TEXT.replaceAll('\n', '\r\n')],
  [
    'reordered keys',
    withEachObject((object) => Object.fromEntries(Object.entries(object).reverse())),
  ],
  ['unknown keys', withEachObject((object) => ({ tags: ['new'], ...object }))],
  ['ids in capitals', withEachObject((object) => ({ ...object, id: object.id?.toUpperCase() }))],
  ['times with an offset and no milliseconds', TEXT.replaceAll('.000Z', '+00:00')],
  ['times as other tools write them', TEXT.replace(/T([\d:.]+)Z/g, ' $1+0000')],
])('a file with %s reads the same', async (_, text) => {
  expect(await read(text)).toEqual(MARKS);
});

test('a file cut at any byte is reported as damaged', async () => {
  const bytes = Buffer.from(TEXT.trimEnd());
  const results = await Promise.all(
    Array.from(bytes, (_, length) => read(bytes.subarray(0, length))),
  );
  expect(new Set(results.map(({ cause }) => cause))).toEqual(new Set(['damaged']));
});

test('a large file is read whole, with turns for other work on the way', async () => {
  const notes = Array.from({ length: 1_000 }, () => ({
    ...FILE.notes[0],
    id: randomUUID(),
    text: '太初有道'.repeat(200),
  }));
  const otherWork = jest.fn();
  setTimeout(otherWork);
  expect((await read(JSON.stringify({ ...FILE, notes }))).notes).toEqual(notes);
  expect(otherWork).toHaveBeenCalled();
});

test.each(['null', '[]', '{"version":1,"notes":[],"highlights":[]}'])(
  '%s is not one of our files',
  async (text) => {
    expect(await read(text)).toEqual({ cause: 'notOurs' });
  },
);

test.each([{ version: '1' }, { notes: undefined }])(
  'our file with %o is damaged',
  async (change) => {
    expect(await read(JSON.stringify({ ...FILE, ...change }))).toEqual({ cause: 'damaged' });
  },
);

test.each(['latin1', 'utf16le'])(
  'a file saved again as %s is refused, not garbled',
  async (encoding) => {
    const text = JSON.stringify({ ...FILE, notes: [{ ...FILE.notes[0], text: 'café au lait' }] });
    expect(await read(Buffer.from(text, encoding))).toEqual({ cause: 'notText' });
  },
);

test('a newer version is named as the cause, whatever its shape', async () => {
  expect(await read('{"format":"lampleaf-notes","version":2,"items":{}}')).toEqual({
    cause: 'newerVersion',
  });
});

test.each([
  ['note', 'id', 'note-2'],
  ['note', 'id', FILE.notes[0].id],
  ['note', 'book', 67],
  ['note', 'chapter', 151],
  ['note', 'verseStart', 1.5],
  ['note', 'verseEnd', 177],
  ['note', 'text', undefined],
  ['note', 'createdAt', '2026-02-30T08:00:00Z'],
  ['note', 'updatedAt', '2026-05-01T08:00:00'],
  ['note', 'updatedAt', '9999-12-31T23:59:59-05:00'],
  ['highlight', 'createdAt', '0000-01-01T00:00:00+05:00'],
  ['highlight', 'translationId', 'NIV'],
  ['highlight', 'chapter', 0],
  ['highlight', 'verse', 177],
  ['highlight', 'colour', 'orange'],
])('a %s whose %s is %j is pointed out', async (kind, field, value) => {
  expect(await read(withSecond(kind, { [field]: value }))).toEqual({
    cause: 'badItem',
    kind,
    position: 2,
    field,
  });
});

test('a highlight with no updatedAt has never been recoloured', async () => {
  const { highlights } = await read(withSecond('highlight', { updatedAt: undefined }));
  expect(highlights[1].updatedAt).toBe(FILE.highlights[1].createdAt);
});
