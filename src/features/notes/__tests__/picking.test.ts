import { notePhone, notesFile } from '../../../../test/note-phone';
import { noteItem } from './samples';

jest.mock('@/log');

function importPicked(file) {
  return notePhone({ files: { pick: async () => file } }).notes.importMarks();
}

test('closing the picker cancels the import', async () => {
  expect(await importPicked(null)).toEqual({ cause: 'cancelled' });
});

test('a file over 50 MB is refused unread, and its copy is removed', async () => {
  const file = { size: 50_000_001, bytes: jest.fn(), release: jest.fn() };
  expect(await importPicked(file)).toEqual({ cause: 'tooLarge' });
  expect(file.bytes).not.toHaveBeenCalled();
  expect(file.release).toHaveBeenCalledTimes(1);
});

test('the limit holds for a file whose size the picker did not give', async () => {
  const file = { bytes: async () => new Uint8Array(50_000_001) };
  expect(await importPicked(file)).toEqual({ cause: 'tooLarge' });
});

test('a file that cannot be read says so', async () => {
  const file = { size: 10, bytes: () => Promise.reject(new Error('The drive is offline')) };
  expect(await importPicked(file)).toEqual({ cause: 'unreadable' });
});

test('one bad item keeps the whole file out', async () => {
  const { importFile, list } = notePhone();
  const result = await importFile(notesFile({ notes: [noteItem(), noteItem({ text: null })] }));
  expect(result).toEqual({ cause: 'badItem', kind: 'note', position: 2, field: 'text' });
  expect(await list()).toEqual([]);
});

test('an empty note is counted and left out, and the rest come in', async () => {
  const file = notesFile({ notes: [noteItem(), noteItem({ text: '\u200b' })] });
  expect(await notePhone().importFile(file)).toMatchObject({ notes: { added: 1 }, blank: 1 });
});
