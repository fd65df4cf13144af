import fc from 'fast-check';

import { notePhone, notesFile } from '../../../../test/note-phone';
import { ROMANS_8_28, addNote, edit, gist, noteItem } from './samples';

const NOTHING = { added: 0, updated: 0, keptBoth: 0 };
const [APRIL, MAY, JUNE] = [4, 5, 6].map((month) => `2026-0${month}-01T08:00:00.000Z`);

test.each([
  ['a newer text that contains mine replaces it', 'mine too', JUNE, { updated: 1 }, ['mine too']],
  ['an older text that mine contains is left out', 'min', APRIL, {}, ['mine']],
  ['a newer text that differs goes beside mine', 'ours', JUNE, { keptBoth: 1 }, ['mine', 'ours']],
  ['an older text that differs goes beside mine', 'ours', APRIL, { keptBoth: 1 }, ['mine', 'ours']],
  ['a text of the same age goes beside mine', 'ours', MAY, { keptBoth: 1 }, ['mine', 'ours']],
  ['a newer, shorter text goes beside mine', 'min', JUNE, { keptBoth: 1 }, ['min', 'mine']],
  ['a time zone does not make a text newer', 'min', '2026-05-01T09:00:00+02:00', {}, ['mine']],
])('%s', async (_, text, updatedAt, counts, texts) => {
  const { importFile, list } = notePhone();
  const mine = noteItem({ text: 'mine', updatedAt: MAY });
  await importFile(notesFile({ notes: [mine] }));
  const result = await importFile(notesFile({ notes: [{ ...mine, text, updatedAt }] }));
  expect(result.notes).toEqual({ ...NOTHING, ...counts });
  expect(gist(await list()).sort()).toEqual(texts);
});

test('phones whose exports cross keep one copy of the older text between them', async () => {
  const note = noteItem({ text: 'mine', updatedAt: MAY });
  const files = [note, { ...note, text: 'ours', updatedAt: JUNE }].map((version) =>
    notesFile({ notes: [version] }),
  );
  const [one, two] = [notePhone(), notePhone()];
  for (const file of files) await one.importFile(file);
  for (const file of files.toReversed()) await two.importFile(file);
  await one.importFile(await two.exported());
  expect(gist(await one.list()).sort()).toEqual(['mine', 'ours']);
});

const EDITS = {
  extend: (text, word) => `${text} ${word}`,
  rewrite: (_, word) => word,
  shorten: (text) => text.split(' ')[0],
};

const anyHistory = fc.array(
  fc.record({
    act: fc.constantFrom(...Object.keys(EDITS), 'add', 'export', 'import'),
    phone: fc.nat(1),
    pick: fc.nat(),
    word: fc.constantFrom('faith', 'hope', 'love', 'joy', 'peace'),
  }),
  { maxLength: 30, size: 'max' },
);

/** Imports a file, and checks that every text on the phone or in the file is still in some note. */
async function importLosingNothing(phone, file) {
  const before = [...gist(await phone.list()), ...gist(JSON.parse(file).notes)];
  await phone.importFile(file);
  const after = gist(await phone.list());
  expect(before.filter((text) => !after.some((kept) => kept.includes(text)))).toEqual([]);
}

/** Two phones that began with one note, and every file they exported. Their clocks drift apart. */
async function live(history) {
  let count = 0;
  const newId = () => `00000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;
  const phones = [notePhone({ newId }), notePhone({ newId })];
  const files = [notesFile({ notes: [noteItem({ id: newId() })] })];
  for (const phone of phones) await phone.importFile(files[0]);

  for (const { act, pick, word, ...step } of history) {
    const phone = phones[step.phone];
    if (act === 'add') await addNote(phone.notes, ROMANS_8_28, word);
    else if (act === 'export') files.push(await phone.exported());
    else if (act === 'import') await importLosingNothing(phone, files[pick % files.length]);
    else {
      const notes = await phone.list();
      const note = notes[pick % notes.length];
      await edit(phone.notes, note, { text: EDITS[act](note.text, word) });
    }
  }
  for (const phone of phones) files.push(await phone.exported());
  return { phones, files };
}

function afterAnyHistory(check) {
  const property = fc.asyncProperty(anyHistory, async (history) => check(await live(history)));
  return fc.assert(property, { seed: 828, numRuns: 100 });
}

test('every text on either phone survives any order of edits and swaps', () =>
  afterAnyHistory(async ({ phones: [one, two] }) => {
    const texts = gist([...(await one.list()), ...(await two.list())]);
    await one.importFile(await two.exported());
    await two.importFile(await one.exported());
    for (const phone of [one, two]) {
      const kept = gist(await phone.list()).join('\n');
      expect(texts.filter((text) => !kept.includes(text))).toEqual([]);
    }
  }));

test('importing any files a second time, in either order, adds nothing', () =>
  afterAnyHistory(async ({ phones: [phone], files }) => {
    for (const file of files) await phone.importFile(file);
    for (const file of [...files, ...files.toReversed()]) {
      expect((await phone.importFile(file)).notes).toEqual(NOTHING);
    }
  }));

test('two phones that swap both ways end with the same notes', () =>
  afterAnyHistory(async ({ phones: [one, two] }) => {
    await one.importFile(await two.exported());
    await two.importFile(await one.exported());
    expect(await one.list()).toEqual(await two.list());
  }));
