import { passageOf } from '@/domain/passages';

import { notePhone } from '../../../../test/note-phone';
import { JOHN_3_16, ROMANS_8_28, addHighlight, addNote, draftOn, gist } from './samples';

async function storedNote(notes, noteId) {
  const marks = await notes.loadChapterMarks('WEB', ROMANS_8_28);
  return marks.notes.find(({ id }) => id === noteId) ?? null;
}

test('a note is still there after a relaunch, in every translation', async () => {
  const { notes, relaunch } = notePhone();
  const id = await addNote(notes, ROMANS_8_28, 'Memorise');
  for (const translationId of ['WEB', 'KJV']) {
    const marks = await relaunch().loadChapterMarks(translationId, ROMANS_8_28);
    expect(marks.notes).toMatchObject([{ id, verseStart: 28, verseEnd: 28, text: 'Memorise' }]);
  }
});

test('a chapter has only its own notes, in verse order', async () => {
  const { notes } = notePhone();
  await addNote(notes, ROMANS_8_28, 'later verse');
  await addNote(notes, { ...ROMANS_8_28, verse: 1 }, 'first verse');
  await addNote(notes, { ...ROMANS_8_28, chapter: 9 }, 'next chapter');
  const marks = await notes.loadChapterMarks('WEB', ROMANS_8_28);
  expect(gist(marks.notes)).toEqual(['first verse', 'later verse']);
});

test('an edit changes the text and range, and keeps when the note was made', async () => {
  const { notes, clock } = notePhone();
  const noteId = await addNote(notes, ROMANS_8_28, 'Memorise');
  const first = await storedNote(notes, noteId);
  await notes.saveNote({ noteId }, draftOn(ROMANS_8_28, 'Memorised', 30));
  const updatedAt = new Date(clock.time).toISOString();
  expect(await storedNote(notes, noteId)).toEqual({
    ...first,
    text: 'Memorised',
    verseEnd: 30,
    updatedAt,
  });
});

test('an edit is dated after the last one even if the clock has gone back', async () => {
  const { notes, clock } = notePhone();
  const noteId = await addNote(notes, ROMANS_8_28, 'first');
  const savedAt = clock.time;
  clock.time = 0;
  await notes.saveNote({ noteId }, draftOn(ROMANS_8_28, 'second'));
  expect(Date.parse((await storedNote(notes, noteId)).updatedAt)).toBe(savedAt + 1);
});

test('deleting a note leaves the others', async () => {
  const { notes, list } = notePhone();
  const noteId = await addNote(notes, ROMANS_8_28, 'one');
  await addNote(notes, ROMANS_8_28, 'two');
  await notes.deleteNote(noteId);
  expect(await storedNote(notes, noteId)).toBeNull();
  expect(gist(await list())).toEqual(['two']);
});

test('saving an edit of a note that was deleted meanwhile keeps the text', async () => {
  const { notes, list } = notePhone();
  const noteId = await addNote(notes, ROMANS_8_28, 'first');
  await notes.deleteNote(noteId);
  await notes.saveNote({ noteId }, draftOn(ROMANS_8_28, 'second'));
  expect(gist(await list())).toEqual(['second']);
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
  const note = await storedNote(notes, await addNote(notes, ROMANS_8_28, text));
  expect(note.text).toBe(text);
});

test('a mark that breaks the rules is refused', async () => {
  const { notes, list } = notePhone();
  await expect(addNote(notes, ROMANS_8_28, ' ')).rejects.toThrow('empty');
  await expect(addNote(notes, ROMANS_8_28, 'text', 40)).rejects.toThrow('badRange');
  await expect(addHighlight(notes, { ...ROMANS_8_28, verse: 40 }, 'blue')).rejects.toThrow(
    'no such verse',
  );
  expect(await list()).toEqual([]);
});

test('a highlight is set and removed in its own translation only', async () => {
  const { notes } = notePhone();
  await addHighlight(notes, JOHN_3_16, 'yellow', 'WEB');
  await addHighlight(notes, JOHN_3_16, 'blue', 'KJV');
  await notes.removeHighlight({ ...passageOf(JOHN_3_16), translationId: 'WEB' });
  expect((await notes.loadChapterMarks('WEB', JOHN_3_16)).highlights).toEqual({});
  expect((await notes.loadChapterMarks('KJV', JOHN_3_16)).highlights).toEqual({ 16: 'blue' });
});

test('a highlight recoloured from the list keeps its place there', async () => {
  const { notes, list } = notePhone();
  await addHighlight(notes, JOHN_3_16, 'yellow');
  await addNote(notes, ROMANS_8_28, 'newer');
  const [, highlight] = await list();
  await notes.setHighlight(highlight, 'pink');
  expect(await list()).toMatchObject([{ text: 'newer' }, { id: highlight.id, colour: 'pink' }]);
});

test('quick taps take effect in the order they were made', async () => {
  const { notes, list } = notePhone();
  const place = { ...passageOf(JOHN_3_16), translationId: 'WEB' };
  await Promise.all([notes.setHighlight(place, 'green'), notes.removeHighlight(place)]);
  expect(await list()).toEqual([]);
});

test('the revision moves with each write, and not with reads or drafts', async () => {
  const { notes, list, exported, importFile } = notePhone();
  const noteId = await addNote(notes, ROMANS_8_28, 'Memorise');
  await addHighlight(notes, JOHN_3_16, 'yellow');
  await importFile(await exported());
  await notes.removeHighlight({ ...passageOf(JOHN_3_16), translationId: 'WEB' });
  await notes.deleteNote(noteId);
  await notes.keepDraft(ROMANS_8_28, draftOn(ROMANS_8_28, 'half a'));
  await list();
  expect(notes.store.getState().revision).toBe(5);
});
