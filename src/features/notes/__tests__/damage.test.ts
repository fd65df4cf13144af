import { notePhone, notesFile } from '../../../../test/note-phone';
import { ROMANS_8_28, addNote, contentOn, gist, noteItem } from './samples';

async function damagedPhone() {
  const phone = notePhone();
  phone.db.query = () => Promise.reject(new Error('database disk image is malformed'));
  await expect(phone.list()).rejects.toMatchObject({ reason: 'damaged' });
  return phone;
}

const BACKUP = notesFile({ notes: [noteItem({ text: 'Backed up' })] });

test('importing into a damaged file names the damage', async () => {
  const { importFile } = await damagedPhone();
  await expect(importFile(BACKUP)).rejects.toMatchObject({ reason: 'damaged' });
});

test('after starting afresh, notes can be made', async () => {
  const { notes, list } = await damagedPhone();
  await notes.startAfresh();
  await addNote(notes, ROMANS_8_28, 'New');
  expect(gist(await list())).toEqual(['New']);
});

test('a backup takes the place of a damaged file', async () => {
  const { notes, pick, list } = await damagedPhone();
  pick(BACKUP);
  await notes.restoreMarks();
  expect(gist(await list())).toEqual(['Backed up']);
});

test('nothing is set aside for a backup that cannot be used', async () => {
  const { notes, pick } = await damagedPhone();
  pick(BACKUP.slice(0, 80));
  expect(await notes.restoreMarks()).toEqual({ cause: 'damaged' });
  expect(notes.store.getState().isDamaged).toBe(true);
});

test('a sound file is never set aside', async () => {
  const { notes, list } = notePhone();
  await addNote(notes, ROMANS_8_28, 'Sound');
  await notes.startAfresh();
  expect(gist(await list())).toEqual(['Sound']);
});

test('drafts that the damage held up go into the new file', async () => {
  const { notes, saved, list } = await damagedPhone();
  saved.set('note-draft:45008028', JSON.stringify(contentOn(ROMANS_8_28, 'Waiting')));
  await notes.startAfresh();
  expect(gist(await list())).toEqual(['Waiting']);
});
