import fc from 'fast-check';

import { words } from './open-words';

async function idsFor(typed, count) {
  return (await words.search(typed)).slice(0, count).map(({ id }) => id);
}

test('"G26" shows exactly one entry, with its word and gloss', async () => {
  const found = await words.search('G26');
  expect(found).toMatchObject([{ id: 'G26', transliteration: 'agápē', gloss: 'love, charity' }]);
  expect(found[0].lemma.normalize()).toBe('ἀγάπη'.normalize());
});

test.each(['H430', 'h0430', 'H 430', ' h-430 ', "Strong's H430", 'H430a', 'H0430G'])(
  '"%s" is H430 alone',
  async (typed) => {
    expect(await idsFor(typed)).toEqual(['H430']);
  },
);

test('a bare number offers both languages', async () => {
  expect(await idsFor('430')).toEqual(['H430', 'G430']);
});

test('an unused number is found by its number, and says so', async () => {
  expect(await words.search('G2717')).toMatchObject([{ id: 'G2717', isUnused: true }]);
});

test('an unused number is not found by words', async () => {
  expect((await words.search('not used')).filter(({ isUnused }) => isUnused)).toEqual([]);
});

const FIRST_RESULTS = {
  H430: ['elohim', 'Elohiym', 'ʼĕlôhîym', 'eloh', 'אלהים', 'אֱלֹהִ֑ים', 'אלוהים', 'God'],
  G26: ['agape', 'αγαπη', 'ἀγάπη', 'ΑΓΑΠΗ', 'charity'],
  H2617: ['hesed', 'chesed', 'khesed', 'checed', 'mercies', 'loving kindness'],
  H3068: ['yahweh', 'YHWH', 'Jehovah'],
  H7965: ['shalom'],
  H7307: ['ruach', 'ruah'],
  H8451: ['torah'],
  H6666: ['tzedakah'],
  H1285: ['brit', 'coven', 'covenants'],
  H1008: ['Bethel', 'beth-el'],
  H5930: ['burnt offering', 'burnt offer'],
  H3318: ['go out'],
  G3056: ['logos', 'λόγος'],
  G1577: ['ekklesia', 'ecclesia', 'churches'],
  G5590: ['psyche', 'psuche'],
  G4151: ['holy spirit'],
  G4990: ['savior'],
  G907: ['baptise', 'baptised', 'baptising'],
  H4427: ['H4427a'],
  H5612: ['cepher'],
  H5483: ['cuwc'],
  G3419: ['sepulcher', 'sepulchers'],
  H3289: ['counselor'],
  H4941: ['judgement'],
  H1875: ['inquire'],
  H2790: ['plough'],
  G4137: ['fulfill'],
  G2316: ['deity'],
  G2821: ['vocation'],
};

test.each(
  Object.entries(FIRST_RESULTS).flatMap(([id, typings]) => typings.map((typed) => [typed, id])),
)('"%s" finds %s first', async (typed, id) => {
  expect(await idsFor(typed, 1)).toEqual([id]);
});

test.each(['love', 'lov', 'loves', 'loveth', '"love', 'love*', '%love%', 'love AND'])(
  '"%s" ranks entries by how often the KJV renders them "love"',
  async (typed) => {
    expect(await idsFor(typed, 2)).toEqual(['H157', 'G25']);
  },
);

test('"love" has the noun third', async () => {
  expect(await idsFor('love', 3)).toEqual(['H157', 'G25', 'G26']);
});

test('an English word outranks a Hebrew word that is spelt like it', async () => {
  expect(await idsFor('bow', 1)).toEqual(['H7198']);
});

test('vowel points choose between words with the same letters', async () => {
  expect([await idsFor('דבר', 1), await idsFor('דֶּבֶר', 1)]).toEqual([['H1697'], ['H1698']]);
});

test('two words that share no entry find the entries of each', async () => {
  expect(await idsFor('el shaddai')).toEqual(expect.arrayContaining(['H410', 'H7706']));
});

test.each(['zzzz', 'H9999', 'H10026', '0', '', ' ', '"', '*', '%', '_'])(
  '"%s" finds nothing',
  async (typed) => {
    expect(await idsFor(typed)).toEqual([]);
  },
);

test('any text gives a list with no entry twice', async () => {
  const texts = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(texts, async (typed) => {
      const ids = await idsFor(typed);
      expect(ids).toEqual([...new Set(ids)]);
    }),
    { seed: 1 },
  );
});
