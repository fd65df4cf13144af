import { CHAPTERS } from '@/domain/chapters';
import { passageLabel } from '@/domain/reference-labels';
import { lastVerseOf } from '@/domain/verse-numbering';

import { notePhone } from '../../../../test/note-phone';
import { ROMANS_8_28, addNote, gist } from './samples';

jest.mock('@/log');

function love(verseStart, verseEnd) {
  return { translationId: 'WEB', book: 46, chapter: 13, verseStart, verseEnd };
}

async function cards({ list }, query) {
  return (await list(query)).map((mark) => `${passageLabel(mark)} ${mark.colour}`);
}

async function phoneWithLove() {
  const phone = notePhone();
  await phone.notes.setHighlight(love(4, 8), 'pink');
  return phone;
}

test('a passage is highlighted verse by verse', async () => {
  const { notes } = await phoneWithLove();
  const { highlights } = await notes.loadChapterMarks('WEB', love(4, 8));
  expect(highlights).toEqual({ 4: 'pink', 5: 'pink', 6: 'pink', 7: 'pink', 8: 'pink' });
});

test.each([
  ['a neighbour made later has its own card', love(9, 9), 'pink', ['9 pink', '4–8 pink']],
  ['a wider passage takes the card in', love(1, 9), 'blue', ['1–9 blue']],
  [
    'another colour in the middle splits it',
    love(6, 6),
    'blue',
    ['7–8 pink', '6 blue', '4–5 pink'],
  ],
])('%s', async (_, passage, colour, expected) => {
  const phone = await phoneWithLove();
  await phone.notes.setHighlight(passage, colour);
  expect(await cards(phone)).toEqual(expected.map((card) => `1 Corinthians 13:${card}`));
});

test('a card is recoloured as one', async () => {
  const phone = await phoneWithLove();
  await phone.notes.setHighlight((await phone.list())[0], 'green');
  expect(await cards(phone)).toEqual(['1 Corinthians 13:4–8 green']);
});

test('a card is deleted as one', async () => {
  const phone = await phoneWithLove();
  await phone.notes.removeHighlight((await phone.list())[0]);
  expect(await cards(phone)).toEqual([]);
});

test('a card never claims a verse that was taken out of it', async () => {
  const phone = await phoneWithLove();
  await phone.notes.removeHighlight(love(6, 7));
  expect(await cards(phone)).toEqual(['1 Corinthians 13:8 pink', '1 Corinthians 13:4–5 pink']);
});

test.each(['patient fails', '1 Cor 13:7'])('a search for %j finds the whole card', async (text) => {
  expect(await cards(await phoneWithLove(), { text })).toEqual(['1 Corinthians 13:4–8 pink']);
});

test('a card is still one on a phone that had one of its verses highlighted', async () => {
  const [one, other] = [await phoneWithLove(), notePhone()];
  other.clock.time = 0;
  await other.notes.setHighlight(love(6, 6), 'pink');
  await other.importFile(await one.exported());
  expect(await cards(other)).toEqual(['1 Corinthians 13:4–8 pink']);
});

test('no card is split between pages', async () => {
  const phone = notePhone();
  const psalms = CHAPTERS.filter(({ book, chapter }) => book === 19 && chapter > 100).map(
    (psalm) => ({ ...psalm, translationId: 'KJV', verseStart: 1, verseEnd: lastVerseOf(psalm) }),
  );
  for (const psalm of psalms) await phone.notes.setHighlight(psalm, 'blue');
  expect(await phone.list()).toMatchObject(psalms.reverse());
});

test('a passage that fails part-way is not highlighted at all', async () => {
  const phone = await phoneWithLove();
  await phone.db.exec(`CREATE TRIGGER refuse BEFORE UPDATE OF created_at ON highlights
                       BEGIN SELECT RAISE(FAIL, 'disk I/O error'); END`);
  await expect(phone.notes.setHighlight(love(1, 13), 'blue')).rejects.toThrow('disk I/O error');
  expect(await cards(phone)).toEqual(['1 Corinthians 13:4–8 pink']);
});

test('a verse that the translation omits does not split a card', async () => {
  const phone = notePhone();
  await phone.notes.setHighlight({ ...love(36, 38), book: 44, chapter: 8 }, 'blue');
  expect(await cards(phone)).toEqual(['Acts 8:36–38 blue']);
});

test('a highlight shows only in its own translation', async () => {
  const { notes } = await phoneWithLove();
  expect((await notes.loadChapterMarks('KJV', love(4, 8))).highlights).toEqual({});
});

test('removing a highlight leaves that of another translation', async () => {
  const phone = await phoneWithLove();
  await phone.notes.removeHighlight({ ...love(4, 8), translationId: 'KJV' });
  expect(await cards(phone)).toEqual(['1 Corinthians 13:4–8 pink']);
});

test('a recoloured card stays where it was in the list', async () => {
  const { notes, list } = await phoneWithLove();
  await addNote(notes, ROMANS_8_28, 'newer');
  await notes.setHighlight(love(4, 8), 'green');
  expect(gist(await list())).toEqual(['newer', 'green']);
});

test('quick taps take effect in the order they were made', async () => {
  const { notes, list } = notePhone();
  await Promise.all([notes.setHighlight(love(4, 8), 'green'), notes.removeHighlight(love(4, 8))]);
  expect(await list()).toEqual([]);
});
