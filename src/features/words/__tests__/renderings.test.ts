import { words } from './open-words';

async function labelsOf(id) {
  return (await words.loadEntry(id)).renderings.map(({ label }) => label);
}

test('"the LORD", "of the LORD" and "LORD" are counted as one', async () => {
  const { renderings } = await words.loadEntry('H3068');
  expect(renderings.filter(({ label }) => label.includes('LORD'))).toMatchObject([
    { label: 'LORD', verseCount: 5516 },
  ]);
});

test.each([
  ['the forms of a verb are one rendering', 'H559', ['say', 'speak', 'answer']],
  ['"hated" is a form of "hate", not of "hat"', 'G3404', ['hate', 'hateful']],
  ['a plural goes with its singular', 'H2617', ['mercy', 'kindness', 'lovingkindness']],
  ['a noun is not labelled as a verb', 'G3056', ['word', 'saying']],
  ['the left hand is not a form of "leave"', 'H8040', ['left', 'left hand']],
  ['a capital that changes the sense is kept', 'H430', ['God', 'god']],
  ['a capital that opens a sentence is not', 'G26', ['love', 'charity']],
  ['a verb keeps its particle', 'H3318', ['go out', 'go forth', 'bring forth']],
  ['a compound stays whole', 'H5930', ['burnt offering', 'burnt sacrifice']],
  ['an idiom stays whole', 'H4191', ['die', 'dead', 'slay', 'put to death']],
  ['"no man" keeps its "no"', 'G3762', ['no man', 'nothing']],
  ['a pronoun loses its preposition', 'G846', ['him', 'them', 'his']],
  ['a preposition is its own rendering', 'G1537', ['of', 'from', 'out of']],
  ['the article is not credited with its noun', 'G3588', ['the', 'that', 'he']],
])('%s: %s', async (_, id, labels) => {
  expect((await labelsOf(id)).slice(0, labels.length)).toEqual(labels);
});

test.each([
  ['G361', 'without sin'],
  ['G112', 'without God'],
  ['G893', 'cannot lie'],
  ['G89', 'without ceasing'],
  ['H8549', 'without blemish, perfect, upright'],
  ['G569', 'believe not'],
  ['G551', 'not to be tempted'],
  ['G3768', 'not yet'],
  ['G386', 'resurrection'],
  ['H8141', 'year'],
  ['G5064', 'four'],
  ['H8337', 'six'],
  ['G1410', 'can, able, may'],
])('the gloss of %s keeps any negative and takes no neighbour’s word: "%s"', async (id, gloss) => {
  expect(await words.loadEntry(id)).toMatchObject({ gloss });
});

test.each([
  ['G386', 'the'],
  ['H8141', 'hundred'],
  ['G5064', 'twenty'],
  ['H8549', 'spot'],
  ['G165', 'never'],
  ['G1410', 'cannot'],
  ['G3762', 'any man'],
])('%s has no bar for "%s"', async (id, label) => {
  expect(await labelsOf(id)).not.toContain(label);
});

test('a word that the KJV splits is one rendering', async () => {
  expect(await labelsOf('G388')).toEqual(['crucify afresh']);
});

test.each([
  ['H4191', 'surely (by idiom)'],
  ['G1096', 'God forbid (in a phrase)'],
])('a bar that is not the meaning of %s says so: "%s"', async (id, label) => {
  expect(await labelsOf(id)).toContain(label);
});

test.each(['H1961', 'H3808', 'H853', 'H3605', 'G3303'])(
  '%s, which is mostly untagged, has no count and no bars',
  async (id) => {
    expect(await words.loadEntry(id)).toMatchObject({ verseCount: null, renderings: [] });
  },
);

test('a mostly untagged word is glossed by its meaning, not by its odd uses', async () => {
  expect((await words.loadEntry('H4310')).gloss).toBe('who?');
});

test('a mistyped article is not counted as a donkey', async () => {
  expect((await words.loadEntry('G3688')).renderings).toMatchObject([{ label: 'ass' }]);
});
