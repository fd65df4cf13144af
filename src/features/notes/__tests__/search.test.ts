import { notePhone } from '../../../../test/note-phone';
import { JOHN_3_16, ROMANS_8_28, addHighlight, addNote, edit, gist } from './samples';

const CAFE = 'Told RENÉE of God’s love at the café';
const CITING = 'Compare Romans 8';
const SIGNS = '100% sure, snake_case';
const GREEK = 'Ὁ Λόγος 太初有道';

const { notes, list } = notePhone();

beforeAll(async () => {
  await addNote(notes, ROMANS_8_28, CAFE, 30);
  await addNote(notes, { book: 45, chapter: 1, verse: 8 }, SIGNS);
  await addNote(notes, { book: 43, chapter: 1, verse: 1 }, GREEK);
  await addNote(notes, { book: 62, chapter: 3, verse: 16 }, CITING);
  await addHighlight(notes, JOHN_3_16, 'yellow', 'KJV');
  await addHighlight(notes, { book: 19, chapter: 1, verse: 1 }, 'green');
  await addHighlight(notes, { book: 19, chapter: 119, verse: 105 }, 'blue');
});

test.each([
  ['case and accents are ignored', 'renee CAFE', [CAFE]],
  ['any apostrophe will do', "god's", [CAFE]],
  ['words may be in any order, and unfinished', 'caf told', [CAFE]],
  ['quotation marks are not looked for', '“at the café”', [CAFE]],
  ['Greek is found without its accents', 'λογος', [GREEK]],
  ['Chinese is found without spaces', '有道', [GREEK]],
  ['a per cent sign is only text', '%', [SIGNS]],
  ['an underscore is only text', 'e_c', [SIGNS]],
  ['SQL is only text', `' OR 1=1 --`, []],
  ['every word must be there', 'cafe zebra', []],
  ['a highlight is found by the words of its verse', 'only begotten', ['yellow']],
  ['a chapter finds its marks and the notes that cite it', 'romans 8', [CITING, CAFE]],
  ['a half-typed verse still finds its chapter', 'romans 8:', [CITING, CAFE]],
  ['a verse finds a range that covers it', 'Rom 8:29', [CAFE]],
  ['a verse outside the range does not', 'Rom 8:31', []],
  ['a range is found as its card shows it', 'Romans 8:28–30', [CAFE]],
  ['Psalm 1 is not Psalm 119', 'psalm 1', ['green']],
  ['John is not 1 John', 'john 3:16', ['yellow']],
  ['1 John is not John 1', '1 john', [CITING]],
  ['a short form of a book finds it', 'jn', ['yellow', GREEK]],
  ['half of a book name is enough', 'psal', ['blue', 'green']],
  ['a reference and a word narrow each other', 'psalm lamp', ['blue']],
])('%s', async (_, text, expected) => {
  expect(gist(await list({ text }))).toEqual(expected);
});

test('a search of only spaces lists everything', async () => {
  expect(await list({ text: '  ' })).toHaveLength(7);
});

test('a pasted page of words is a search like any other', async () => {
  const text = Array.from({ length: 2_000 }, (_, index) => `word${index}`).join(' ');
  expect(await list({ text })).toEqual([]);
});

test('an edited note is found by its new words and not its old ones', async () => {
  const phone = notePhone();
  const note = await addNote(phone.notes, ROMANS_8_28, 'before');
  await edit(phone.notes, note, { text: 'after' });
  expect(await phone.list({ text: 'before' })).toEqual([]);
  expect(await phone.list({ text: 'after' })).toHaveLength(1);
});

test.each([
  ['Psalm 23:1-6', { book: 19, chapter: 23, verse: 4 }],
  ['Jud 6', { book: 7, chapter: 6, verse: 12 }],
  ['Jud 6', { book: 65, chapter: 1, verse: 6 }],
  ['Romans 14:24', { book: 45, chapter: 16, verse: 25 }],
  ['Romans 16', { book: 45, chapter: 14, verse: 24 }],
])('%s finds the note on %j', async (text, ref) => {
  const phone = notePhone();
  await addNote(phone.notes, ref, 'Here');
  expect(await phone.list({ text })).toHaveLength(1);
});

async function excerptFor(text, noteText) {
  const phone = notePhone();
  await addNote(phone.notes, { book: 1, chapter: 2, verse: 7 }, noteText);
  return (await phone.list({ text }))[0]?.excerpt;
}

test.each([
  ['John 3:16', 'See 1 John 3:16', []],
  ['John 3:16', 'John says so in I John 3:16', []],
  ['John 3:16', '1 John 3:16 echoes John 3:16.', ['John 3:16']],
  ['John 3:1', 'See John 3:16', []],
  ['1 john 3', 'see 1 John 3:16', ['1 John 3:16']],
  ['psalm 1', 'Psalm 119 is long', []],
  ['psalm 1', 'psalm 119:1 has 1 theme', []],
  ['psalm 1', 'Like Ps. 1, it begins with a blessing', ['Ps. 1']],
  ['Romans 8:29', 'point 2 rom 8:28-30', ['rom 8:28-30']],
  ['song 2', '(Song of Solomon 2:4)', ['Song of Solomon 2:4']],
  ['Jude 1:3', 'Contend, says Jude 3', ['Jude 3']],
  ['Jude 3', 'Contend, says Jd 3', ['Jd 3']],
  ['3 john 4', 'No greater joy (3 JN 4)', ['3 JN 4']],
  ['john 3', 'see Jn3:16', ['Jn3:16']],
  ['job 40', 'my job is 40 hours', ['job', '40']],
  ['job 60', 'my job is 60 hours', ['job', '60']],
  ['isaiah 40', 'my job is 40 hours', []],
  ['caesar cafe', 'Ｗe\u0301 😀 Cæsar’s café', ['Cæsar', 'café']],
])('%j in the note %j marks %j', async (text, noteText, marked) => {
  const excerpt = await excerptFor(text, noteText);
  expect(excerpt?.marks.map(({ start, end }) => excerpt.text.slice(start, end))).toEqual(
    marked.length > 0 ? marked : undefined,
  );
});

test('a card shows the part of a long note that matched', async () => {
  const excerpt = await excerptFor(
    'the zebra',
    `${'The sermon went on.\n'.repeat(100)}Then the zebra.`,
  );
  expect(excerpt.text).toBe('… Then the zebra.');
});

test('blank lines at the top of a note do not push its words off the card', async () => {
  expect((await excerptFor('', `${'\n'.repeat(8)}Amen`)).text).toBe('Amen');
});
