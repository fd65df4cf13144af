import { citedPassage, findCitations, proseRuns } from '../prose';
import { passageLabel } from '../reference-labels';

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
