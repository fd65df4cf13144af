import { verseNotes } from '../verse-notes';

const plain = (text) => ({ verse: 1, text, layout: {} });
const noted = (verse, text) => ({ verse, text: '', layout: { footnotes: [{ after: '', text }] } });

test('each footnote of a passage names its verse', () => {
  const { footnotes } = verseNotes([noted(3, 'or, from above'), plain(''), noted(8, 'or, wind')]);
  expect(footnotes.map(({ verse }) => verse)).toEqual([3, 8]);
});

test('an abbreviation is explained once, however many notes use it', () => {
  const { terms } = verseNotes([noted(1, 'NU omits this.'), noted(2, 'So NU, TR.')]);
  expect(terms).toEqual(['TR', 'NU']);
});

test('letters inside a longer word are no abbreviation', () => {
  expect(verseNotes([noted(1, 'or, TRUE')]).terms).toEqual([]);
});

test.each([
  ['***', 'lostWords'],
  ['so ... your ways.', 'uncertainWords'],
])('the gap in "%s" is explained', (text, term) => {
  expect(verseNotes([plain(text)]).terms).toEqual([term]);
});
