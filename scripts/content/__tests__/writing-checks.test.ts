import { findBookFaults } from '../checks/commentary';
import { leastWordsIfMuchRead, sayingFaults } from '../checks/depth';
import { findDayFaults, findYearFaults } from '../checks/devotionals';
import {
  findQuotationFaults,
  findReferenceFaults,
  findRepeatedRuns,
  findUnnamedTranslations,
} from '../checks/prose';
import { parseCommentary, parseDevotionals } from '../writings';

const words = (count) => 'word '.repeat(count);
const unit = (text, place = 'here') => ({ place, text });

function bookFaults(ranges, length = 100, code = 'JUD') {
  const text = `# Jude\n\n${words(200)}\n\n## 1\n\n${ranges.map((range) => `### ${range} Title\n\n${words(length)}`).join('\n\n')}`;
  return findBookFaults(
    { number: 65, code, chapterCount: 1 },
    parseCommentary({ file: 'jude.md', number: 65, text }),
    () => 25,
  );
}

function days(...entries) {
  const text = entries
    .map(
      ([title, reference], index) =>
        `## ${index + 1} ${title}\n\n${reference}\n\n${words(200)}\n\nAmen.`,
    )
    .join('\n\n');
  return parseDevotionals('01.md', text);
}

test('a chapter whose sections cover each verse once passes', () => {
  expect(bookFaults(['1-9', '10', '11-25'])).toEqual([]);
});

test.each([
  ['a gap', ['1-9', '11', '12-25'], '"11 Title" should start at verse 10'],
  ['an overlap', ['1-9', '9-11', '12-25'], '"9-11 Title" should start at verse 10'],
  ['a missing end', ['1-9', '10', '11-24'], 'the sections end at verse 24 of 25'],
])('%s is named by file and heading', (_, ranges, fault) => {
  expect(bookFaults(ranges)).toEqual([`jude.md, ## 1: ${fault}`]);
});

test('too few words is a fault', () => {
  expect(bookFaults(['1-9', '10', '11-25'], 99)).toEqual([
    'jude.md, ## 1: has 297 words, and needs 300',
  ]);
});

test('too few sections is a fault', () => {
  expect(bookFaults(['1-25'], 300)).toEqual(['jude.md, ## 1: needs 3 sections']);
});

test('a much-read chapter needs 35 words a verse', () => {
  expect(bookFaults(['1-9', '10', '11-25'], 100, 'JHN')).toEqual([
    'jude.md, ## 1: has 300 words, and needs 875',
  ]);
});

test('a short much-read chapter needs 500 words', () => {
  expect(leastWordsIfMuchRead({ code: 'PSA' }, 23, 6)).toBe(500);
});

test('a genealogy does not count towards the floor', () => {
  expect(leastWordsIfMuchRead({ code: 'LUK' }, 3, 38)).toBe(23 * 35);
});

test.each([
  ['too short to speak of each', 4, 99, '"Sayings" has 99 words, and needs 100'],
  ['too wide to find one in', 5, 200, '"Sayings" may span 4 verses'],
])('a section of proverbs that is %s is a fault', (_, verseEnd, length, fault) => {
  const sections = [{ heading: 'Sayings', verseStart: 1, verseEnd, body: words(length) }];
  expect(sayingFaults({ code: 'PRO' }, { chapter: 13, sections })).toEqual([fault]);
});

test('a translation must be named', () => {
  expect(findUnnamedTranslations(unit('This version has a note here.'))).toEqual([
    'here: "This version" names no translation',
  ]);
});

test('two devotionals may not share a passage', () => {
  expect(findDayFaults(days(['One', 'John 3:16'], ['Two', 'John 3:16']))).toEqual([
    '01.md, ## 2: repeats the reference of day 1',
  ]);
});

test('a devotional’s passage has eight verses at most', () => {
  expect(findDayFaults(days(['One', 'John 3:1-8'], ['Two', 'John 3:1-9']))).toEqual([
    '01.md, ## 2: needs a passage of 1-8 verses',
  ]);
});

test('a devotional ends with a short prayer', () => {
  const text = `## easter-day Risen\n\nLuke 24:1-8\n\n${words(160)}\n\n${words(40)}`;
  expect(findDayFaults(parseDevotionals('holy-week.md', text))).toEqual([
    'holy-week.md, ## easter-day: its prayer has 40 words, and may have 35',
  ]);
});

test.each(['366', 'good-friday'])('a year without day %s is a fault', (day) => {
  expect(findYearFaults(days(['One', 'John 3:16']))).toContain(
    `content/devotionals: day ${day} is missing`,
  );
});

test('an entry that no date would show is a fault', () => {
  expect(findYearFaults(parseDevotionals('12.md', '## 367 Title'))).toContain(
    'content/devotionals: there is no day 367',
  );
});

test('a reference must exist', () => {
  expect(findReferenceFaults(unit('See John 3:36 and John 3:30-37.'))).toEqual([
    'here: John 3:30-37 does not exist',
  ]);
});

test('a quotation of four words must be scripture', () => {
  const faults = findQuotationFaults(
    [unit('“Let there be light,” “let there be lamps” and “any three words”')],
    ['God said, Let there be light.'],
  );
  expect(faults).toEqual(['here: “let there be lamps” is in none of the translations']);
});

test('a run of eight words may be used in three places but not four', () => {
  const units = [...'abcd'].map((place) =>
    unit('This is a chapter that rewards slow reading.', place),
  );
  expect([findRepeatedRuns(units.slice(1)).length, findRepeatedRuns(units).length]).toEqual([0, 1]);
});
