import fs from 'node:fs';
import { Platform } from 'react-native';

import { launch } from '@/features/launch';

import { fromRoot } from '../../../scripts/paths';
import { disk } from '../../../test/native/disk';
import { picker } from '../../../test/native/document-picker';
import { providedDocuments } from '../../../test/native/file-system';
import { shareSheet } from '../../../test/native/sharing';
import { closeConnections } from '../../../test/native/sqlite';
import { createDeviceServices } from '../device-services';

const NOTES_DB = 'documents/SQLite/notes.db';
const JOHN_3_16 = { book: 43, chapter: 3, verseStart: 16, verseEnd: 16 };
const TEXT = 'ἀγάπη, “love” 🕊';

beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));

async function launchNotes() {
  closeConnections();
  return (await launch(createDeviceServices(), jest.fn())).notes;
}

async function withNote() {
  const notes = await launchNotes();
  await notes.openNote(JOHN_3_16).change({ text: TEXT });
  return notes;
}

async function textsOf(notes) {
  const { items } = await notes.listMarks({ translationId: 'WEB' });
  return items.filter(({ kind }) => kind === 'note').map(({ text }) => text);
}

async function exportNote() {
  await (await withNote()).exportMarks();
  return shareSheet.offers[0];
}

describe('the notes database', () => {
  test('keeps a note until the next launch', async () => {
    await withNote();
    expect(await textsOf(await launchNotes())).toEqual([TEXT]);
  });

  test('is found where version 1 left it', async () => {
    disk.put(NOTES_DB, fs.readFileSync(fromRoot('test/fixtures/notes-v1.db')));
    expect(await (await launchNotes()).hasMarks()).toBe(true);
  });
});

describe('a damaged notes database', () => {
  const DAMAGE = 'This is no database. '.repeat(50);

  async function setAside() {
    disk.put(NOTES_DB, DAMAGE);
    const notes = await launchNotes();
    await expect(notes.hasMarks()).rejects.toMatchObject({ reason: 'damaged' });
    await notes.startAfresh();
    return notes;
  }

  test('is kept unchanged when it is set aside', async () => {
    await setAside();
    const kept = disk.files().find((name) => name.startsWith('documents/damaged-notes-'));
    expect(fs.readFileSync(disk.path(kept), 'utf8')).toBe(DAMAGE);
  });

  test('gives way to one that keeps new notes', async () => {
    await (await setAside()).openNote(JOHN_3_16).change({ text: TEXT });
    expect(await textsOf(await launchNotes())).toEqual([TEXT]);
  });
});

describe('an export', () => {
  test('is offered as a JSON file', async () => {
    const { path, mimeType } = await exportNote();
    expect(mimeType).toBe('application/json');
    expect(JSON.parse(fs.readFileSync(path, 'utf8')).notes).toMatchObject([{ text: TEXT }]);
  });

  test('outlasts the share sheet by five minutes', async () => {
    const { path } = await exportNote();
    jest.advanceTimersByTime(4 * 60_000);
    expect(fs.existsSync(path)).toBe(true);
    jest.advanceTimersByTime(60_000);
    expect(fs.existsSync(path)).toBe(false);
  });

  test('is removed at the next launch if the app was killed first', async () => {
    const { path } = await exportNote();
    await launchNotes();
    expect(fs.existsSync(path)).toBe(false);
  });
});

describe('an import', () => {
  async function importBackup() {
    const notes = await withNote();
    await notes.exportMarks();
    picker.choice = fs.readFileSync(shareSheet.offers[0].path, 'utf8');
    await notes.deleteNote(JSON.parse(picker.choice).notes[0].id);
    await notes.importMarks();
    return notes;
  }

  test('restores an exported note', async () => {
    expect(await textsOf(await importBackup())).toEqual([TEXT]);
  });

  test('removes iOS’s copy of the file, and never the original that Android hands over', async () => {
    await importBackup();
    expect(disk.files().filter((name) => /^tmp|DocumentPicker/.test(name))).toEqual([]);
    expect(providedDocuments.size).toBe(Platform.select({ android: 1, ios: 0 }));
  });

  test('is cancelled by closing the picker', async () => {
    expect(await (await launchNotes()).importMarks()).toEqual({ cause: 'cancelled' });
  });
});
