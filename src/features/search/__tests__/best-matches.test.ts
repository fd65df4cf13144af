import fc from 'fast-check';

import { verseLabel } from '@/domain/reference-labels';
import { resultRows } from '@/domain/search/result-rows';
import { createBible } from '@/features/bible';

import { createSearch } from '..';
import { readFamiliarNames } from '../../../../scripts/content/search-lists';
import { readCommentary } from '../../../../scripts/content/writings';
import { openNodeContent } from '../../../../scripts/node-sqlite';
import { firstFive } from '../../../../scripts/search/phrases';

const search = createSearch(openNodeContent, createBible(openNodeContent));
const find = (text, options?) => search.find({ text, translationId: 'WEB', ...options });
const best = async (text, options?) => (await find(text, options)).best;
const firstVerse = async (text, options?) => (await best(text, options)).verses[0];
const marked = ({ text, marks }) => marks.map(({ start, end }) => text.slice(start, end));
const sections = async (text) => resultRows([await find(text)]).flatMap((row) => row.section ?? []);

test.each([
  ['the Lord is my shepherd', 'Psalm 23:1'],
  ['trust in the Lord with all your heart', 'Proverbs 3:5'],
  ['do not be anxious about anything', 'Philippians 4:6'],
  ['it is finished', 'John 19:30'],
  ['be still and know', 'Psalm 46:10'],
  ['I am who I am', 'Exodus 3:14'],
  ['this is the day the Lord has made', 'Psalm 118:24'],
  ['I know the plans I have for you', 'Jeremiah 29:11'],
  ['if God is for us who can be against us', 'Romans 8:31'],
  ['gold ring in a pigs snout', 'Proverbs 11:22'],
  ['prodigal son', 'Luke 15:11'],
  ['the good Samaritan', 'Luke 10:25'],
  ['10 commandments', 'Exodus 20:1'],
  ['the Beatitudes', 'Matthew 5:3'],
  ['lords prayer', 'Matthew 6:9'],
  ['the story of David and Goliath', '1 Samuel 17:1'],
  ['the Great Commission', 'Matthew 28:16'],
])('"%s" leads with %s', async (text, label) => {
  expect(verseLabel((await firstFive(search, text))[0])).toBe(label);
});

test.each([
  ['a number in figures', '153 fish', 'John 21:11'],
  ['one word typed as two', 'blessed are the peace makers', 'Matthew 5:9'],
  [
    'a reference after the words',
    '“Pray without ceasing.” 1 Thess. 5:17 (ESV)',
    '1 Thessalonians 5:17',
  ],
  ['a reference alone', 'rom 16:25', 'Romans 14:24'],
  ['a reference before the words', 'Psalm 46:10 be still', 'Psalm 46:10'],
  [
    'a reference with direction marks',
    'Jesus wept. \u202dJohn\u202c \u202d11:35\u202c',
    'John 11:35',
  ],
  ['a topic that no verse names', 'depression', 'Psalm 42:1'],
])('%s is understood', async (_, text, label) => {
  expect(verseLabel((await firstFive(search, text))[0])).toBe(label);
});

test.each([
  'Bible verses about hope',
  'scripture for hope',
  'What does the Bible say about hope?',
  'hope in the bible',
])('"%s" is a search for hope', async (text) => {
  expect(resultRows([await find(text)])).toEqual(resultRows([await find('hope')]));
});

test.each([
  ['god so loveth the world', 'God so loved the world'],
  ['the LORD is my shepherd', 'Yahweh is my shepherd'],
  ['whole armour of god', 'whole armor of God'],
  ['dont let your heart be troubled', 'Don’t let your heart be troubled'],
  ['do not let your heart be troubled', 'Don’t let your heart be troubled'],
])('"%s" marks "%s"', async (text, words) => {
  expect(marked((await firstVerse(text)).own)).toEqual([words]);
});

test('the wording that matched comes with the reader’s own', async () => {
  expect((await firstVerse('the Lord is my shepherd')).other).toMatchObject({
    translationId: 'KJV',
    text: 'The LORD is my shepherd; I shall not want.',
  });
});

test('no other wording comes when the reader’s own matched', async () => {
  expect(
    (await firstVerse('the Lord is my shepherd', { translationId: 'KJV' })).other,
  ).toBeUndefined();
});

test.each([
  ['WEB', 'now to him that is of power to stablish you', 'Romans 14:24'],
  ['KJV', 'able to establish you according to my good news', 'Romans 16:25'],
])('a reader of the %s finds "%s" at %s', async (translationId, text, label) => {
  const { ref, own } = await firstVerse(text, { translationId });
  expect([verseLabel(ref), own.text]).toEqual([label, expect.stringContaining('stablish you')]);
});

test('a verse that the reader’s translation omits is found in the KJV', async () => {
  const { ref, own, other } = await firstVerse('I believe that Jesus Christ is the Son of God');
  expect([verseLabel(ref), own, other.translationId]).toEqual(['Acts 8:37', undefined, 'KJV']);
});

test.each([
  ['the lord is my shepard', 'the lord is my shepherd'],
  ['ask and you will recieve', 'ask and you will receive'],
  ['the lord is my shep', 'the lord is my shepherd'],
  ['prodigle son', 'prodigal son'],
  ['prodigal son', undefined],
])('"%s" is read as %j', async (text, readAs) => {
  expect((await best(text)).readAs).toBe(readAs);
});

test.each([
  'zzzz',
  'asdf qwer',
  'qwerty 123',
  'the zzzz of the qqqq',
  'purple monkey dishwasher',
  'lorem ipsum dolor sit amet',
  'the quick brown fox jumps over the lazy dog',
  '"shepherd is my lord"',
  '?!',
])('%j finds nothing', async (text) => {
  expect(await sections(text)).toEqual([]);
});

test('a quoted phrase is found exactly, in any translation', async () => {
  const { verses } = await best('"lord is my shepherd"');
  expect(verses.map(({ ref }) => verseLabel(ref))).toEqual(['Psalm 23:1']);
});

test('a Testament narrows the best matches', async () => {
  const { verses } = await best('shepherd', { testament: 'NT' });
  expect(verses.map(({ ref }) => ref.book >= 40)).toEqual(Array(5).fill(true));
});

test('a Testament narrows the passages', async () => {
  const { passages } = await best('shepherd', { testament: 'NT' });
  expect(passages.map(({ name }) => name)).toContain('The good shepherd');
  expect(passages.map(({ name }) => name)).not.toContain('The shepherd psalm');
});

test.each([
  ['shepherd', ['best', 'passages', 'all']],
  ['the resurrection', ['passages', 'best', 'all']],
  ['Eubulus', ['all']],
  ['the Sermon on the Mount', ['passages']],
])('"%s" shows %j', async (text, expected) => {
  expect(await sections(text)).toEqual(expected);
});

test('every familiar name leads to its passage', async () => {
  const lost = [];
  for (const { name, first } of readFamiliarNames()) {
    const { isNamed, passages } = await best(name);
    if (!isNamed || !passages.some((found) => verseLabel(found.first) === verseLabel(first)))
      lost.push(name);
  }
  expect(lost).toEqual([]);
}, 120_000);

test('a section of the commentary is found by its title', async () => {
  const { title, verseStart } = readCommentary()[7].chapters[2].sections[0];
  const { passages } = await best(title);
  expect(passages.map(({ first }) => first)).toContainEqual({
    book: 8,
    chapter: 3,
    verse: verseStart,
  });
});

test('no typed text makes a search fail', async () => {
  const pieces = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 3 }),
    fc.constantFrom(...'"\'ʼ*-^:() \0\u0301ͺﷺ', 'NEAR', 'OR', 'NOT', 'joined', 'god', "'ll"),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(pieces), async (typed) => {
      expect((await find(typed.join(''))).total).toBeGreaterThanOrEqual(0);
    }),
    { seed: 7, numRuns: 500 },
  );
}, 60_000);
