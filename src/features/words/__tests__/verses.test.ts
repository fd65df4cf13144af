import { toVerseKey } from '@/db/verse-key';

import { readTaggedTexts } from '../../../../scripts/content/words/phrases';
import { textAt, words } from './open-words';

const markedWords = ({ text, marks }) => marks.map((mark) => textAt(text, mark));

async function allVerses(query, cursor) {
  const { verses, next } = await words.loadVerses(query, cursor);
  return next ? [...verses, ...(await allVerses(query, next))] : verses;
}

test('an entry lists all of its tagged verses, with a rendering or without', async () => {
  const tagged = new Map();
  for (const { key, tags } of readTaggedTexts())
    for (const id of new Set(tags.flatMap(({ strongsIds }) => strongsIds)))
      tagged.set(id, (tagged.get(id) ?? new Set()).add(key));
  for (const id of ['G28', 'G386', 'G5064', 'H853', 'H3808', 'H8141'])
    expect((await allVerses({ id })).map(toVerseKey)).toEqual([...tagged.get(id)]);
});

test('a neighbour’s word is not marked: "an hundred" also has the number for "year"', async () => {
  const verses = await allVerses({ id: 'H8141' });
  const seth = verses.find(({ chapter, verse }) => chapter === 5 && verse === 6);
  expect(markedWords(seth)).toEqual(['years']);
});

test('paging lists each verse once, in Bible order', async () => {
  const keys = (await allVerses({ id: 'H3068' })).map(toVerseKey);
  expect(keys).toHaveLength(5524);
  expect(keys).toEqual([...new Set(keys)].sort((a, b) => a - b));
});

test('the word is marked without the rest of its phrase', async () => {
  const { verses } = await words.loadVerses({ id: 'H430' });
  expect(verses[1].text).toContain('Spirit of God');
  expect(markedWords(verses[1])).toEqual(['God']);
});

test('a verse that uses the word twice is listed once, with both marked', async () => {
  const { verses } = await words.loadVerses({ id: 'H430' });
  expect(verses.filter(({ verse }) => verse === 4).map(markedWords)).toEqual([['God', 'God']]);
});

test('a rendering narrows both the verses and their marks', async () => {
  const { renderings } = await words.loadEntry('H430');
  const gods = renderings.find(({ label }) => label === 'god');
  const verses = await allVerses({ id: 'H430', renderingId: gods.id });
  expect(new Set(verses.flatMap(markedWords))).toEqual(new Set(['god', 'gods']));
});

test.each(['H7725', 'G26', 'G3588'])(
  'each bar of %s agrees with the list behind it',
  async (id) => {
    const { renderings } = await words.loadEntry(id);
    for (const { id: renderingId, verseCount } of renderings)
      expect(await allVerses({ id, renderingId })).toHaveLength(verseCount);
  },
);

test("a use in a psalm's title is listed as verse 0, with the title's text", async () => {
  const [first] = (await words.loadVerses({ id: 'H4210' })).verses;
  expect(first).toMatchObject({
    book: 19,
    chapter: 3,
    verse: 0,
    text: 'A Psalm of David, when he fled from Absalom his son.',
  });
  expect(markedWords(first)).toEqual(['Psalm']);
});

test('a list that exactly fills its first page has no second', async () => {
  const { verses, next } = await words.loadVerses({ id: 'H2838' });
  expect([verses.length, next]).toEqual([8, undefined]);
});

test.each([{ id: 'G2717' }, { id: 'H9999' }, { id: '" OR 430' }, { id: 'G26', renderingId: 99 }])(
  '%j has no verses',
  async (query) => {
    expect(await words.loadVerses(query)).toEqual({ verses: [] });
  },
);
