import { taggedPhrases } from '../tagged-phrases';

function phrasesOf(text, tagged) {
  const start = text.indexOf(tagged);
  const phrases = taggedPhrases(text, [{ start, end: start + tagged.length, strongsIds: ['H1'] }]);
  return phrases.map((phrase) => [text.slice(phrase.start, phrase.end), ...phrase.strongsIds]);
}

test('a tagged phrase stays whole, and untagged words stand alone', () => {
  expect(phrasesOf('it was my father there', 'my father')).toEqual([
    ['it'],
    ['was'],
    ['my father', 'H1'],
    ['there'],
  ]);
});

test('punctuation stays with the phrase that it touches', () => {
  expect(phrasesOf('he (father), too', 'father')).toEqual([['he'], ['(father),', 'H1'], ['too']]);
});
