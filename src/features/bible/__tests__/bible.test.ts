import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import { CHAPTERS } from '@/domain/chapters';
import { lastVerseOf, nearestVerse, versesIn } from '@/domain/verse-numbering';

import { createBible } from '..';
import { openNodeContent } from '../../../../scripts/node-sqlite';

const bible = createBible(openNodeContent);

async function verseOf(translationId, book, chapter, verse) {
  const { verses } = await bible.loadChapter(translationId, { book, chapter });
  return nearestVerse(verses, verse);
}

function styledWords({ text, layout }) {
  return layout.styles.map(([start, end, style]) => [text.slice(start, end), style]);
}

test('each translation has all of its verses', async () => {
  const db = await openNodeContent('bible');
  const rows = await db.query('SELECT translation, count(*) AS verses FROM verses GROUP BY 1');
  expect(rows.map(Object.values)).toEqual([
    ['ASV', 31086],
    ['BBE', 31086],
    ['KJV', 31102],
    ['WEB', 31098],
  ]);
});

test('the table of verse counts agrees with the texts', async () => {
  const db = await openNodeContent('bible');
  const rows = await db.query('SELECT max(key) % 1000 AS last FROM verses GROUP BY key / 1000');
  expect(CHAPTERS.map(lastVerseOf)).toEqual(rows.map(({ last }) => last));
});

test('no verse holds markup or stray spaces', async () => {
  const db = await openNodeContent('bible');
  const rows = await db.query('SELECT text FROM verses');
  expect(rows.filter(({ text }) => /[\\|<>_¶]| {2}|^ | $|^$/.test(text))).toEqual([]);
});

test('a psalm keeps its title apart from verse 1', async () => {
  const { layout } = await verseOf('ASV', 19, 23, 1);
  expect(layout.heading).toEqual({ kind: 'title', text: 'A Psalm of David.' });
});

test('the KJV marks the divine name and supplied words', async () => {
  expect(styledWords(await verseOf('KJV', 19, 23, 1))).toEqual([
    ['LORD', 'divineName'],
    ['is', 'added'],
  ]);
});

test('the WEB breaks poetry into lines', async () => {
  const { layout } = await verseOf('WEB', 19, 23, 1);
  expect(layout.breaks).toEqual([
    [0, 'line'],
    [23, 'indent'],
  ]);
});

test('Acts 8:37 becomes verse 36 in the WEB', async () => {
  expect((await verseOf('WEB', 44, 8, 37)).verse).toBe(36);
});

test('Romans 16:25 is loaded from where the WEB prints it', async () => {
  expect(await bible.loadVerses('WEB', [{ book: 45, chapter: 16, verse: 25 }])).toMatchObject([
    { chapter: 14, verse: 24, text: expect.stringMatching(/^Now to him who is able/) },
  ]);
});

test.each(TRANSLATION_IDS)('the numbering rule gives exactly the verses of the %s', async (id) => {
  const db = await openNodeContent('bible');
  const rows = await db.query('SELECT key FROM verses WHERE translation = ? ORDER BY key', [id]);
  const byRule = CHAPTERS.flatMap((chapter) =>
    versesIn(id, { ...chapter, verseStart: 1, verseEnd: lastVerseOf(chapter) }).map(toVerseKey),
  );
  expect([...new Set(byRule)].sort((a, b) => a - b)).toEqual(rows.map(({ key }) => key));
});

test('the WEB sets each of its 74 Selahs apart', async () => {
  const db = await openNodeContent('bible');
  const rows = await db.query(
    `SELECT layout FROM verses WHERE translation = 'WEB' AND text GLOB '*Selah[.—]*'`,
  );
  expect(rows.map(({ layout }) => layout)).toEqual(Array(74).fill(expect.stringMatching('selah')));
});

test('the speaker can change within a verse of the Song of Solomon', async () => {
  const { text, layout } = await verseOf('WEB', 22, 1, 4);
  expect(layout.speakers.map(([offset, name]) => [name, text.slice(offset, offset + 8)])).toEqual([
    ['Friends', 'We will '],
    ['Beloved', 'They are'],
  ]);
});

test('a speaker belongs to the verse that follows', async () => {
  expect((await verseOf('WEB', 22, 1, 2)).layout.speakers).toEqual([[0, 'Beloved']]);
});

test('a footnote is kept beside its verse, out of the text', async () => {
  expect(await verseOf('WEB', 43, 3, 16)).toMatchObject({
    text: expect.stringContaining('his only born Son, that'),
    layout: { footnotes: [{ after: 'his only born', text: expect.stringMatching(/^The phrase/) }] },
  });
});

test('a footnote on the title of a psalm goes with verse 1', async () => {
  expect((await verseOf('WEB', 19, 46, 1)).layout.footnotes).toEqual([
    { after: 'According to Alamoth', text: 'Alamoth is a musical term.' },
  ]);
});

test('a list of verses leaves out one that the translation lacks', async () => {
  const refs = [37, 38].map((verse) => ({ book: 44, chapter: 8, verse }));
  expect(await bible.loadVerses('WEB', refs)).toMatchObject([{ verse: 38 }]);
});
