import { words } from './open-words';

test('"the LORD", "of the LORD" and "LORD" are counted as one', async () => {
  const { renderings } = await words.loadEntry('H3068');
  expect(renderings.filter(({ label }) => label.includes('LORD'))).toMatchObject([
    { label: 'LORD', count: 6510 },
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
  ['the article is not credited with its noun', 'G3588', ['the', 'that', 'which']],
])('%s: %s', async (_, id, labels) => {
  const { renderings } = await words.loadEntry(id);
  expect(renderings.slice(0, labels.length).map(({ label }) => label)).toEqual(labels);
});

test('the object marker has verses but no rendering', async () => {
  expect(await words.loadEntry('H853')).toMatchObject({ verseCount: 18, renderings: [] });
});

test('a mistyped article is not counted as a donkey', async () => {
  expect((await words.loadEntry('G3688')).renderings).toMatchObject([{ label: 'ass' }]);
});
