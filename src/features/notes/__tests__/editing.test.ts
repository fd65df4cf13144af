import { passageOf } from '@/domain/passages';

import { notePhone, notesFile } from '../../../../test/note-phone';
import { ROMANS_8_28, addNote, edit, gist, noteItem } from './samples';

jest.mock('@/log');

async function storedNotes(notes, translationId = 'WEB') {
  return (await notes.loadChapterMarks(translationId, ROMANS_8_28)).notes;
}

async function phoneWithNote() {
  const phone = notePhone();
  const note = await addNote(phone.notes, ROMANS_8_28, 'Memorise');
  return { ...phone, note, editor: phone.notes.openNote(note) };
}

test('what is typed is there after a relaunch, though the editor never closed', async () => {
  const { notes, relaunch } = notePhone();
  await notes.openNote(passageOf(ROMANS_8_28)).change({ text: 'Half a thou', verseEnd: 30 });
  expect(await storedNotes(relaunch())).toMatchObject([{ text: 'Half a thou', verseEnd: 30 }]);
});

test('a note shows in every translation', async () => {
  const { notes, note } = await phoneWithNote();
  expect(await storedNotes(notes, 'KJV')).toEqual([note]);
});

test('a chapter has only its own notes', async () => {
  const { notes, note } = await phoneWithNote();
  await addNote(notes, { ...ROMANS_8_28, chapter: 9 }, 'next chapter');
  expect(await storedNotes(notes)).toEqual([note]);
});

test('a chapter’s notes are in verse order', async () => {
  const { notes } = await phoneWithNote();
  await addNote(notes, { ...ROMANS_8_28, verse: 1 }, 'first verse');
  expect(gist(await storedNotes(notes))).toEqual(['first verse', 'Memorise']);
});

test('keys pressed faster than the disk can follow are stored together', async () => {
  const { notes, db, editor } = await phoneWithNote();
  const exec = jest.spyOn(db, 'exec');
  await Promise.all(['a', 'ab', 'abc'].map((text) => editor.change({ text })));
  expect(exec.mock.calls.flat()).toEqual(['BEGIN IMMEDIATE', 'COMMIT']);
  expect(gist(await storedNotes(notes))).toEqual(['abc']);
});

test('an edit is dated, and keeps when the note was made', async () => {
  const { notes, note, editor, clock } = await phoneWithNote();
  await editor.change({ verseEnd: 30 });
  const updatedAt = new Date(clock.time).toISOString();
  expect(await storedNotes(notes)).toEqual([{ ...note, verseEnd: 30, updatedAt }]);
});

test('an edit is dated after the last one even if the clock has gone back', async () => {
  const { notes, note, editor, clock } = await phoneWithNote();
  clock.time = 0;
  await editor.change({ text: 'second' });
  const [{ updatedAt }] = await storedNotes(notes);
  expect(Date.parse(updatedAt)).toBe(Date.parse(note.updatedAt) + 1);
});

test('a note dated the last instant of 9999 can be edited', async () => {
  const { notes, importFile } = notePhone();
  const note = noteItem({ updatedAt: '9999-12-31T23:59:59.999Z' });
  await importFile(notesFile({ notes: [note] }));
  await edit(notes, note, { text: 'Edited' });
  expect(await storedNotes(notes)).toEqual([{ ...note, text: 'Edited' }]);
});

describe.each([
  ['discarding changes', (editor) => editor.discardChanges()],
  ['emptying the field', (editor) => editor.change({ text: ' \u200b' })],
])('%s', (_, undo) => {
  test('restores a note as it was opened, date and all', async () => {
    const { notes, note, editor } = await phoneWithNote();
    await editor.change({ text: 'M', verseEnd: 30 });
    await undo(editor);
    expect(await storedNotes(notes)).toEqual([note]);
  });

  test('leaves nothing of a new note', async () => {
    const { notes } = notePhone();
    const editor = notes.openNote(passageOf(ROMANS_8_28));
    await editor.change({ text: 'Half a thou' });
    await undo(editor);
    expect(await notes.hasMarks()).toBe(false);
  });
});

test('a note typed back to what it was keeps its date', async () => {
  const { notes, note, editor } = await phoneWithNote();
  await editor.change({ text: 'Memorised' });
  await editor.change({ text: 'Memorise' });
  expect(await storedNotes(notes)).toEqual([note]);
});

test('while the text is too long, the last that fitted is stored', async () => {
  const { notes, editor } = await phoneWithNote();
  await Promise.all(['It fits', 'a'.repeat(5_001)].map((text) => editor.change({ text })));
  expect(gist(await storedNotes(notes))).toEqual(['It fits']);
});

test('a range past the end of the chapter is not stored', async () => {
  const { notes, note, editor } = await phoneWithNote();
  await editor.change({ verseEnd: 40 });
  expect(await storedNotes(notes)).toEqual([note]);
});

test('a failed write is reported until one succeeds', async () => {
  const { db, editor } = await phoneWithNote();
  await db.exec('PRAGMA query_only = ON');
  await editor.change({ text: 'one' });
  expect(String(editor.store.getState().error)).toMatch(/readonly/);
  await db.exec('PRAGMA query_only = OFF');
  await editor.change({ text: 'one, two' });
  expect(editor.store.getState().error).toBeNull();
});

test.each([
  ['typing', (editor) => editor.change({ text: 'mine' }), ['Memorise it', 'mine']],
  ['discarding', (editor) => editor.discardChanges(), ['Memorise it']],
])('%s does not erase what was imported while the editor was open', async (_, act, texts) => {
  const { notes, note, editor, importFile } = await phoneWithNote();
  await editor.change({ text: 'Memorise i' });
  const theirs = { ...note, text: 'Memorise it', updatedAt: '2030-01-01T00:00:00Z' };
  await importFile(notesFile({ notes: [theirs] }));
  await act(editor);
  expect(gist(await storedNotes(notes))).toEqual(texts);
});

test('deleting a note leaves the others', async () => {
  const { notes, note } = await phoneWithNote();
  await addNote(notes, ROMANS_8_28, 'two');
  await notes.deleteNote(note.id);
  expect(gist(await storedNotes(notes))).toEqual(['two']);
});

test('a write still on its way does not bring back a note deleted in the editor', async () => {
  const { notes, editor } = await phoneWithNote();
  await Promise.all([editor.change({ text: 'Memorised' }), editor.remove()]);
  expect(await notes.hasMarks()).toBe(false);
});

test('typing in a note that was deleted meanwhile keeps the text', async () => {
  const { notes, note, editor } = await phoneWithNote();
  await notes.deleteNote(note.id);
  await editor.change({ text: 'second' });
  expect(gist(await storedNotes(notes))).toEqual(['second']);
});

test.each([
  `'); DROP TABLE notes; --`,
  '  spaces\r\nand lines\n',
  '{"a": [1]}',
  '007',
  '\\u0000 \\ "',
  'בְּרֵאשִׁית 太初有道 👩🏽‍🌾',
])('the text %j is stored as typed', async (text) => {
  const { notes } = notePhone();
  await addNote(notes, ROMANS_8_28, text);
  expect(gist(await storedNotes(notes))).toEqual([text]);
});

test('typing does not make the other screens load again', async () => {
  const { notes, editor } = await phoneWithNote();
  const before = notes.store.getState();
  await editor.change({ text: 'Memorised' });
  expect(notes.store.getState()).toBe(before);
});
