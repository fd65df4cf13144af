import { notePhone } from '../../../../test/note-phone';
import { ROMANS_8_28, addNote, contentOn, gist } from './samples';

jest.mock('@/log');

const ON_THE_VERSE = 'note-draft:45008028';

function draft(text, verseEnd = 30) {
  return JSON.stringify(contentOn(ROMANS_8_28, text, verseEnd));
}

async function launchWith(phone, drafts) {
  for (const [key, value] of Object.entries(drafts)) phone.saved.set(key, value);
  await phone.notes.adoptDrafts();
  return phone;
}

test('a draft becomes a note on its own range', async () => {
  const json = '{"book":45,"chapter":8,"verseStart":31,"verseEnd":39,"text":"Half a thou"}';
  const { list } = await launchWith(notePhone(), { [ON_THE_VERSE]: json });
  expect(await list()).toMatchObject([JSON.parse(json)]);
});

test('only the draft’s key is removed', async () => {
  const { saved } = await launchWith(notePhone(), { [ON_THE_VERSE]: draft('One'), settings: '{}' });
  expect([...saved.keys()]).toEqual(['settings']);
});

test.each([
  ['new text goes beside the note', 'Learn by heart', ['Learn by heart', 'Memorise']],
  ['the same text adds nothing', 'Memorise', ['Memorise']],
  ['no text adds nothing', '', ['Memorise']],
])('the draft of an edit with %s', async (_, text, expected) => {
  const phone = notePhone();
  const { id } = await addNote(phone.notes, { ...ROMANS_8_28, verse: 29 }, 'Memorise');
  await launchWith(phone, { [`note-draft:${id}`]: draft(text) });
  expect(gist(await phone.list())).toEqual(expected);
});

test.each([
  ['words', 'A long sermon. '.repeat(800)],
  ['emoji', '👨‍👩‍👧'.repeat(12_000)],
  ['accents', `a${'\u0301'.repeat(40)}`.repeat(2_500)],
])(
  'a draft with too many %s for one note becomes several that can be imported',
  async (_, text) => {
    const { exported } = await launchWith(notePhone(), { [ON_THE_VERSE]: draft(text) });
    const other = notePhone();
    await other.importFile(await exported());
    expect(gist(await other.list()).join('')).toBe(text);
  },
);

test('a long draft is not parted within a word', async () => {
  const { list } = await launchWith(notePhone(), { [ON_THE_VERSE]: draft('Selah\n'.repeat(900)) });
  expect(gist(await list())).toEqual(['Selah\n'.repeat(833), 'Selah\n'.repeat(67)]);
});

test('a launch killed before the key was removed leads to no second copy', async () => {
  const phone = await launchWith(notePhone(), { [ON_THE_VERSE]: draft('Once') });
  await launchWith(phone, { [ON_THE_VERSE]: draft('Once') });
  expect(gist(await phone.list())).toEqual(['Once']);
});

test('a draft that cannot be stored is kept for the next launch', async () => {
  const phone = notePhone({ openUserDatabase: () => Promise.reject(new Error('I/O error')) });
  const { saved } = await launchWith(phone, { [ON_THE_VERSE]: draft('Waiting') });
  expect(saved.get(ON_THE_VERSE)).toBe(draft('Waiting'));
});

test('an unreadable draft does not hold up the others', async () => {
  const drafts = { 'note-draft:1001001': '{"book":1,"te', [ON_THE_VERSE]: draft('Whole') };
  const { list } = await launchWith(notePhone(), drafts);
  expect(gist(await list())).toEqual(['Whole']);
});
