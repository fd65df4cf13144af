import { loadSync } from 'opentype.js';

import { words } from './open-words';

const numbered = (letter, count) =>
  Array.from({ length: count }, (_, index) => letter + (index + 1));
const joined = (parts) => parts.map(({ text }) => text).join('');
const partsOf = ({ definition, kjvUsage }) => [...definition, ...kjvUsage];
const textsOfKind = (parts, ...kinds) =>
  parts.filter(({ kind }) => kinds.includes(kind)).map(({ text }) => text);

function missingGlyphs(fontFile, texts) {
  const font = loadSync(require.resolve(`@expo-google-fonts/${fontFile}`));
  return [...new Set(texts.join(''))].filter((character) => !font.charToGlyphIndex(character));
}

let entries;
beforeAll(async () => {
  entries = await Promise.all(
    [...numbered('H', 8674), ...numbered('G', 5624)].map(words.loadEntry),
  );
});

test('an entry has its word, how to say it, its meaning and its use', async () => {
  const entry = await words.loadEntry('H430');
  expect(entry).toMatchObject({
    id: 'H430',
    language: 'hebrew',
    isUnused: false,
    transliteration: 'ʼĕlôhîym',
    pronunciation: "el-o-heem'",
    verseCount: 2249,
  });
  expect(entry.lemma.normalize()).toBe('אֱלֹהִים'.normalize());
  expect(joined(entry.definition)).toContain('gods in the ordinary sense');
  expect(joined(entry.kjvUsage)).toContain('judges');
});

test.each([
  ['H2617', 'חֶסֶד', 'cheçed', "kheh'-sed"],
  ['H8050', 'שְׁמוּאֵל', 'Shᵉmûwʼêl', "shem-oo-ale'"],
  ['H1697', 'דָּבָר', 'dâbâr', "daw-bawr'"],
  ['G2295', 'θαῦμα', 'thaûma', "thow'-mah"],
])('the word, transliteration and pronunciation of %s agree', async (id, ...spellings) => {
  const { lemma, transliteration, pronunciation } = await words.loadEntry(id);
  expect([lemma, transliteration, pronunciation].join().normalize()).toBe(
    spellings.join().normalize(),
  );
});

test.each([
  ['H5145', 'priest'],
  ['G5570', 'preacher'],
  ['H323', 'governor of a main province'],
  ['H3220', 'artificial'],
  ['H1777', 'to judge'],
])('the definition of %s is mended to "%s"', async (id, wording) => {
  expect(joined((await words.loadEntry(id)).definition)).toContain(wording);
});

test('every bracket is closed', () => {
  const texts = entries.flatMap(({ definition, kjvUsage }) => [definition, kjvUsage].map(joined));
  expect(texts.filter((text) => text.split('(').length !== text.split(')').length)).toEqual([]);
});

test('Aramaic is told from Hebrew', async () => {
  expect((await words.loadEntry('H2')).language).toBe('aramaic');
});

test('the 101 numbers that Strong skipped are marked unused', () => {
  const unused = entries.filter(({ isUnused }) => isUnused).map(({ id }) => id);
  expect(unused).toEqual(['G2717', ...numbered('G', 3302).slice(3202)]);
});

test('every other entry has a transliteration, pronunciation, gloss, definition and usage', () => {
  const fields = ['transliteration', 'pronunciation', 'gloss', 'definition', 'kjvUsage'];
  const whole = entries.filter((entry) => fields.every((field) => entry[field].length > 0));
  expect(whole.length).toBe(14_197);
});

test.each(['H9999', 'H10026', 'G0', 'love', ''])('"%s" has no entry', async (id) => {
  expect(await words.loadEntry(id)).toBeNull();
});

test.each([
  ['G2316', /a deity.*a magistrate/],
  ['G2570', /properly, beautiful/],
  ['G1', /the first\. Often used/],
  ['G3588', /^including the feminine/],
  ['G2022', /; to pour upon\.$/],
  ['H226', /as a flag/],
])('the definition of %s is whole', async (id, pattern) => {
  expect(joined((await words.loadEntry(id)).definition)).toMatch(pattern);
});

test('no entry holds markup, signs or editorial notes', () => {
  const markup = /[<>{}_+\ufffd]|\bX\b|--|\[(idiom|phrase)|&\w+;|corrected to| {2}|^ | $/;
  const texts = entries.flatMap(({ definition, kjvUsage }) => [
    joined(definition),
    joined(kjvUsage),
  ]);
  expect(texts.filter((text) => markup.test(text))).toEqual([]);
});

test.each([
  ['G2316', '(by idiom) exceeding'],
  ['H6963', '(in a phrase) aloud'],
  ['H6963', 'cry (in a phrase: out)'],
])('the usage of %s spells out a sign as "%s"', async (id, wording) => {
  expect(joined((await words.loadEntry(id)).kjvUsage)).toContain(wording);
});

test('a definition is cut at its links and its Hebrew', async () => {
  const { definition } = await words.loadEntry('H430');
  expect(definition.map(({ kind }) => kind)).toEqual(['plain', 'link', 'plain', 'hebrew', 'plain']);
});

test('a cited number is a link', async () => {
  expect(textsOfKind((await words.loadEntry('H430')).definition, 'link')).toEqual(['H433']);
});

test('every link leads to an entry that is in use', () => {
  const used = new Set(entries.filter(({ isUnused }) => !isUnused).map(({ id }) => id));
  const links = textsOfKind(entries.flatMap(partsOf), 'link');
  expect(links.length).toBeGreaterThan(10_000);
  expect(links.filter((id) => !used.has(id))).toEqual([]);
});

test('a Hebrew number that the source cites as Greek is mended', async () => {
  expect(textsOfKind(partsOf(await words.loadEntry('G25')), 'link')).toEqual(['H5689', 'G5368']);
});

test('a verse number is not a link', async () => {
  expect(textsOfKind(partsOf(await words.loadEntry('H5771')), 'link')).toEqual(['H5753']);
});

test('Cardo has every Hebrew character', () => {
  const lemmas = entries.filter(({ language }) => language !== 'greek').map(({ lemma }) => lemma);
  const texts = [...lemmas, ...textsOfKind(entries.flatMap(partsOf), 'hebrew')];
  expect(missingGlyphs('cardo/400Regular/Cardo_400Regular.ttf', texts)).toEqual([]);
});

test('Noto Serif has every other character', () => {
  const texts = entries.flatMap((entry) => [
    entry.language === 'greek' ? entry.lemma : '',
    entry.transliteration,
    entry.pronunciation,
    entry.gloss,
    ...entry.renderings.map(({ label }) => label),
    ...textsOfKind(partsOf(entry), 'plain', 'link'),
  ]);
  expect(missingGlyphs('noto-serif/400Regular/NotoSerif_400Regular.ttf', texts)).toEqual([]);
});

test('no chart has two bars with one label', () => {
  const repeats = ({ renderings }) =>
    new Set(renderings.map(({ label }) => label)).size < renderings.length;
  expect(entries.filter(repeats).map(({ id }) => id)).toEqual([]);
});
