import { toWords } from '../words';

test.each([
  ['a word broken across lines', 'the Phari-\nsees came', 'the Pharisees came'],
  ['a hyphenated name', 'Beth-el', 'Bethel'],
  ['a verse number stuck to a word', '16For God ¹⁷so', 'For God so'],
  ['a ligature or long s', 'ﬁrst Cæsar bleſſed', 'first Caesar blessed'],
  ['an old spelling', 'Iesus loueth the sonnes vnto', 'Jesus loves the sons to'],
  ['an old pronoun', 'thou shalt love thy', 'you will love your'],
  ['the divine name', 'Yahweh Jehovah', 'LORD Lord'],
  ['a misread letter', '| am the G0D of lsrael', 'I am the God of Israel'],
])('%s makes no difference', (_, printed, plain) => {
  expect(toWords(printed)).toEqual(toWords(plain));
});

test('a dash divides words', () => {
  expect(toWords('bread—water')).toEqual(['bread', 'water']);
});
