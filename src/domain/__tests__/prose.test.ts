import { citedPassage, citedVerses, findCitations, prosePieces, proseRuns } from '../prose';
import { passageLabel, verseLabel } from '../reference-labels';

test.each([
  ['(Joshua 1:3)', 'Joshua 1:3'],
  ['in 1 John 4:7-8.', '1 John 4:7–8'],
  ['Psalms 42-43', 'Psalm 42:1'],
  ['Jude 3', 'Jude 1:3'],
  ['Isaiah 52:13-53:12', 'Isaiah 52:13–15'],
  ['Song of Solomon 2:7', 'Song of Solomon 2:7'],
])('"%s" links to %s', (text, label) => {
  expect(findCitations(text).map((citation) => passageLabel(citedPassage(citation)))).toEqual([
    label,
  ]);
});

test('asterisks set italics', () => {
  expect(proseRuns('The word *hesed* recurs.')).toEqual([
    { text: 'The word ', isItalic: false },
    { text: 'hesed', isItalic: true },
    { text: ' recurs.', isItalic: false },
  ]);
});

test('a reference that crosses chapters names the verses of both', () => {
  const [citation] = findCitations('John 7:53-8:2');
  expect(citedVerses(citation).map(verseLabel)).toEqual(['John 7:53', 'John 8:1', 'John 8:2']);
});

function cut(paragraph, references) {
  return prosePieces(paragraph, references).flatMap(({ runs, cited }) => [
    runs.map(({ text }) => text).join(''),
    ...cited.map(({ reference }) => `[${reference}]`),
  ]);
}

test('a reference’s verses go after its sentence', () => {
  expect(cut('He sailed. As Acts 16:8 says, it was “at Troas.” He wrote.', ['Acts 16:8'])).toEqual([
    'He sailed. As Acts 16:8 says, it was “at Troas.” ',
    '[Acts 16:8]',
    'He wrote.',
  ]);
});

test('a question quoted within a sentence does not end it', () => {
  const sentence = 'Acts 16:30 asks “What must I do?” and is answered.';
  expect(cut(sentence, ['Acts 16:30'])).toEqual([sentence, '[Acts 16:30]']);
});

test('a reference that a paragraph gives twice is shown once', () => {
  expect(cut('See Jude 3. Again, Jude 3.', ['Jude 3'])).toEqual([
    'See Jude 3. ',
    '[Jude 3]',
    'Again, Jude 3.',
  ]);
});
