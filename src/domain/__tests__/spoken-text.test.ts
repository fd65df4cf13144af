import { TRANSLATION_IDS } from '@/constants/translations';
import { createBible } from '@/features/bible';

import { openNodeContent } from '../../../scripts/node-sqlite';
import { CHAPTERS } from '../chapters';
import { chapterAnnouncement, chapterPhrases, spokenText } from '../spoken-text';

const bible = createBible(openNodeContent);

/** Android drops a longer text without a callback. */
const ANDROID_MAX_LENGTH = 4_000;

test.each([
  ['The earth is the LORD’s,', "The earth is the Lord's,"],
  ['I AM THAT I AM', 'I Am That I Am'],
  ['And he said, *** I took you', 'And he said, I took you'],
  ['*** the house of the Lord', 'the house of the Lord'],
  ['those who ... will be sad', 'those who, will be sad'],
  ['will be cut off, ...', 'will be cut off,'],
  ['[And every man went', 'And every man went'],
  ['Job’s friends, and Jobab', "Jobe's friends, and Jobab"],
  ['...', ''],
])('"%s" is said as "%s"', (printed, spoken) => {
  expect(spokenText(printed)).toBe(spoken);
});

test.each([
  ['First Kings, chapter 2.', 11, 2],
  ['Second Corinthians, chapter 13.', 47, 13],
  ['Song of Solomon, chapter 8.', 22, 8],
  ['Psalm 119.', 19, 119],
  ['Third John.', 64, 1],
])('a chapter is announced as "%s"', (words, book, chapter) => {
  expect(chapterAnnouncement({ book, chapter })).toBe(words);
});

test('a chapter whose first verse has no words is announced at its second', async () => {
  const phrases = chapterPhrases(await bible.loadChapter('BBE', { book: 9, chapter: 13 }));
  expect(phrases[0]).toMatchObject({ text: 'First Samuel, chapter 13.', position: { verse: 2 } });
});

test('a letter of Psalm 119 is said before its first verse', async () => {
  const phrases = chapterPhrases(await bible.loadChapter('KJV', { book: 19, chapter: 119 }));
  expect(phrases.filter(({ position }) => position.verse === 9)).toMatchObject([
    { text: 'Beth' },
    { text: expect.stringMatching(/^Wherewithal/) },
  ]);
});

test.each(TRANSLATION_IDS)('no verse of the %s is said with a number or a mark', async (id) => {
  const chapters = await Promise.all(CHAPTERS.map((ref) => bible.loadChapter(id, ref)));
  const spoken = chapters.flatMap(({ verses }) => verses.map(({ text }) => spokenText(text)));
  const unfit = /[^\p{Script=Latin} ,;:.?!'‘’“”()—-]|[A-Z]{2}|\.\./u;
  expect(spoken.filter((text) => unfit.test(text) || text.length > ANDROID_MAX_LENGTH)).toEqual([]);
});
