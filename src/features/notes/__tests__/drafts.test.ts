import { notePhone } from '../../../../test/note-phone';
import { JOHN_3_16, ROMANS_8_28, addNote, draftOn, gist } from './samples';

const DRAFT = draftOn(ROMANS_8_28, 'Half a thou', 30);

test('a draft survives a relaunch, however long it is', async () => {
  const { notes, relaunch } = notePhone();
  const draft = { ...DRAFT, text: 'a'.repeat(6_000) };
  await notes.keepDraft(ROMANS_8_28, draft);
  expect(await relaunch().loadDraft(ROMANS_8_28)).toEqual(draft);
});

test('each verse and each note has a draft of its own', async () => {
  const { notes } = notePhone();
  const noteId = await addNote(notes, ROMANS_8_28, 'Memorise');
  await notes.keepDraft(ROMANS_8_28, DRAFT);
  expect(await notes.loadDraft(JOHN_3_16)).toBeNull();
  expect(await notes.loadDraft({ noteId })).toBeNull();
});

test.each([
  ['discarding', (notes, noteId) => notes.discardDraft({ noteId })],
  ['saving', (notes, noteId) => notes.saveNote({ noteId }, DRAFT)],
  ['deleting', (notes, noteId) => notes.deleteNote(noteId)],
])('%s clears the draft of an edit', async (_, act) => {
  const { notes, saved } = notePhone();
  const noteId = await addNote(notes, ROMANS_8_28, 'Memorise');
  await notes.keepDraft({ noteId }, DRAFT);
  await act(notes, noteId);
  expect(saved.size).toBe(0);
});

test('saving a new note clears its draft even if the range now starts earlier', async () => {
  const { notes } = notePhone();
  await notes.keepDraft(ROMANS_8_28, DRAFT);
  await notes.saveNote(ROMANS_8_28, { ...DRAFT, verseStart: 26 });
  expect(await notes.loadDraft(ROMANS_8_28)).toBeNull();
});

test('a failed save rejects and keeps the draft', async () => {
  const { notes } = notePhone({ openUserDatabase: () => Promise.reject(new Error('I/O error')) });
  await notes.keepDraft(ROMANS_8_28, DRAFT);
  await expect(notes.saveNote(ROMANS_8_28, DRAFT)).rejects.toMatchObject({ reason: 'cannotOpen' });
  expect(await notes.loadDraft(ROMANS_8_28)).toEqual(DRAFT);
});

test('a stored note counts as saved even if its draft cannot be cleared', async () => {
  const preferences = { removeItem: () => Promise.reject(new Error('I/O error')) };
  const { notes, list } = notePhone({ preferences });
  await notes.saveNote(ROMANS_8_28, DRAFT);
  expect(gist(await list())).toEqual([DRAFT.text]);
});

test('a damaged draft does not stop the editor from opening', async () => {
  const { notes } = notePhone({ preferences: { getItem: async () => '{"book":45,"te' } });
  expect(await notes.loadDraft(ROMANS_8_28)).toBeNull();
});
