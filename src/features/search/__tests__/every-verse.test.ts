import { verseLabel } from '@/domain/reference-labels';
import { createBible } from '@/features/bible';

import { createSearch } from '..';
import { openNodeContent } from '../../../../scripts/node-sqlite';

const search = createSearch(openNodeContent, createBible(openNodeContent));
const find = (text, options = {}, cursor?) =>
  search.findVerses({ text, translationId: 'KJV', ...options }, cursor);
const marked = ({ own: { text, marks } }) => marks.map(({ start, end }) => text.slice(start, end));

async function findAll(text, options?) {
  const labels = [];
  let cursor;
  do {
    const page = await find(text, options, cursor);
    labels.push(...page.verses.map(({ ref }) => verseLabel(ref)));
    cursor = page.next;
  } while (cursor);
  return labels;
}

test.each(['"generation to generation"', '“generation to generation”'])(
  '%s finds 11 verses',
  async (text) => {
    expect((await find(text)).total).toBe(11);
  },
);

test('words may come in any order', async () => {
  expect(await findAll('wept jesus')).toContain('John 11:35');
});

test.each([
  ["Lord's", 'Lord’s'],
  ['Beersheba', 'Beer-sheba'],
  ['Caesar', 'Cæsar'],
  ['shepherd', '"shepherd'],
  ['shepherd', 'shepherd*'],
  ['shepherd', '%shepherd%'],
  ['milk and honey', 'milk AND honey'],
  ['fear not evil', 'fear NOT evil'],
])('%s and %s find the same verses', async (one, other) => {
  const found = await findAll(one);
  expect(found).not.toEqual([]);
  expect(await findAll(other)).toEqual(found);
});

test('a possessive does not find a plural', async () => {
  expect(await findAll("Lord's")).not.toContain('Revelation 19:16');
});

test('a word is found inside a hyphenated pair', async () => {
  expect(await findAll('"burnt offering"', { translationId: 'ASV' })).toContain('Genesis 22:2');
});

test.each([
  ['beersheba', ['Beer-sheba']],
  ['"the beginning" earth', ['the beginning', 'earth']],
])('%s marks %j', async (text, words) => {
  expect(marked((await find(text)).verses[0])).toEqual(words);
});

test('the pages hold each counted verse once', async () => {
  const labels = await findAll('mercy');
  const { total } = await find('mercy');
  expect([labels.length, new Set(labels).size]).toEqual([total, total]);
});

test('the testaments divide the results between them', async () => {
  const [old, recent] = await Promise.all(
    ['OT', 'NT'].map((testament) => findAll('curse', { testament })),
  );
  expect([old.at(-1), recent[0]]).toEqual(['Malachi 4:6', 'Matthew 5:44']);
  expect([...old, ...recent]).toEqual(await findAll('curse'));
});

test('the WEB finds the end of Romans where it prints it', async () => {
  expect(await findAll('"able to establish you"', { translationId: 'WEB' })).toEqual([
    'Romans 14:24',
  ]);
});

test('the last verse of the Bible is found', async () => {
  expect((await findAll('grace amen')).at(-1)).toBe('Revelation 22:21');
});
