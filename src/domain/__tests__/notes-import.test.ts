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
])('a file with %s reads the same', (_, text) => {
  expect(read(text)).toEqual(MARKS);
});

test('a file cut at any byte is reported as cut off', () => {
  const bytes = Buffer.from(TEXT.trimEnd());
  const causes = Array.from(bytes, (_, length) => read(bytes.subarray(0, length)).cause);
  expect(new Set(causes)).toEqual(new Set(['cutOff']));
});

test('a whole file with a slip from editing is not called cut off', () => {
  expect(read(TEXT.replace('Memorise', 'Memorise "all"'))).toEqual({ cause: 'badJson' });
});

test.each([
  'Romans 8:28,Memorise',
  'null',
  '[]',
  '{"format":"other","notes":[',
  '{"version":1,"notes":[],"highlights":[]}',
  '{"format":"lampleaf-notes","version":1}',
])('%s is not one of our files', (text) => {
  expect(read(text)).toEqual({ cause: 'notOurs' });
});

test.each(['latin1', 'utf16le'])('a file saved again as %s is refused, not garbled', (encoding) => {
  const text = JSON.stringify({ ...FILE, notes: [{ ...FILE.notes[0], text: 'café au lait' }] });
  expect(read(Buffer.from(text, encoding))).toEqual({ cause: 'notText' });
});

test('a newer version is named as the cause, whatever its shape', () => {
  expect(read('{"format":"lampleaf-notes","version":2,"items":{}}')).toEqual({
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
  ['note', 'text', ' '],
  ['note', 'text', undefined],
  ['note', 'createdAt', '2026-02-30T08:00:00Z'],
  ['note', 'updatedAt', '2026-05-01T08:00:00'],
  ['highlight', 'translationId', 'NIV'],
  ['highlight', 'chapter', 0],
  ['highlight', 'verse', 177],
  ['highlight', 'colour', 'orange'],
])('a %s whose %s is %j is pointed out', (kind, field, value) => {
  expect(read(withSecond(kind, { [field]: value }))).toEqual({
    cause: 'badItem',
    kind,
    position: 2,
    field,
  });
});

test('a highlight with no updatedAt has never been recoloured', () => {
  const { highlights } = read(withSecond('highlight', { updatedAt: undefined }));
  expect(highlights[1].updatedAt).toBe(FILE.highlights[1].createdAt);
});
