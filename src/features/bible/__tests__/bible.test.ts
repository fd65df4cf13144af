import { CHAPTERS } from '@/domain/chapters';
import { lastVerseOf, nearestVerse } from '@/domain/verse-numbering';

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

test('Romans 16:25 becomes verse 24 in the WEB', async () => {
  expect((await verseOf('WEB', 45, 16, 25)).verse).toBe(24);
});

test('a list of verses leaves out one that the translation lacks', async () => {
  const refs = [37, 38].map((verse) => ({ book: 44, chapter: 8, verse }));
  expect(await bible.loadVerses('WEB', refs)).toMatchObject([{ verse: 38 }]);
});
