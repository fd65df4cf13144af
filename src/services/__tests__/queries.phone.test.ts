import { Platform } from 'react-native';

import { launch } from '@/features/launch';

import { recordedLines } from '../../../test/recorded-pages';
import { createTestServices } from '../../../test/test-services';
import { createDeviceServices } from '../device-services';

const JOHN_3 = { book: 43, chapter: 3 };
const JOHN_3_16 = { ...JOHN_3, verseStart: 16, verseEnd: 17 };

async function twoPages(load) {
  const first = await load();
  return [first, await load(first.next)];
}

/** Between them, these run every statement that binds a number. */
const VISITS = {
  bible: async ({ bible }) => [await bible.loadChapter('WEB', JOHN_3)],

  search: async ({ search }) => [
    ...(await twoPages((cursor) =>
      search.find({ text: 'love', translationId: 'KJV', testament: 'NT' }, cursor),
    )),
    await search.find({ text: 'the lord is my shepard', translationId: 'WEB' }),
    await search.find({ text: 'prodigal son', translationId: 'WEB' }),
  ],

  study: async ({ study }) => [
    await study.loadIntroduction(43),
    await study.loadCommentary({ book: 44, chapter: 13 }),
    await study.loadDevotional('WEB', 60),
    await study.loadRelated('WEB', JOHN_3_16, 10),
  ],

  words: async ({ words }) => [
    await words.loadTags(JOHN_3),
    await words.loadPassageWords(JOHN_3_16),
    await words.loadEntry('G26'),
    await words.search('love'),
    ...(await twoPages((after) => words.loadVerses({ id: 'G26' }, after))),
  ],

  async scan({ scan }) {
    scan.start();
    await scan.read(recordedLines('john-3'));
    const { card } = scan.store.getState();
    scan.stop();
    return [card];
  },

  async notes({ notes }) {
    await notes.openNote(JOHN_3_16).change({ text: 'Love, 3 times' });
    for (let chapter = 1; chapter <= 22; chapter += 1)
      await notes.setHighlight({ translationId: 'KJV', ...JOHN_3_16, book: 40, chapter }, 'pink');
    await notes.removeHighlight({ translationId: 'KJV', ...JOHN_3_16, book: 40, verseEnd: 16 });
    return [
      await notes.loadChapterMarks('KJV', JOHN_3),
      await notes.loadChapterMarks('KJV', { book: 40, chapter: 3 }),
      await notes.listMarks({ translationId: 'WEB', text: 'love' }),
      await notes.listMarks({ translationId: 'WEB', text: 'Matthew 3' }),
      await notes.listMarks({ translationId: 'WEB', text: '3' }),
      ...(await twoPages((cursor) => notes.listMarks({ translationId: 'WEB' }, cursor))),
    ];
  },
};

async function visitWith(services, visit) {
  let count = 0;
  return visit(await launch({ ...services, newId: () => `id-${(count += 1)}` }, jest.fn()));
}

// A clock that stands still gives both visits the same dates.
beforeEach(() => jest.useFakeTimers({ doNotFake: ['setTimeout', 'clearTimeout'] }));

test('a whole number is bound as REAL on iOS alone', async () => {
  const db = await createDeviceServices().openUserDatabase();
  expect(await db.query('SELECT typeof(?) AS type', [3])).toEqual([
    { type: Platform.select({ android: 'integer', ios: 'real' }) },
  ]);
});

test.each(Object.keys(VISITS))('%s gets the same answers as in the other tests', async (name) => {
  const expected = await visitWith(createTestServices(), VISITS[name]);
  expect(expected.every(Boolean)).toBe(true);
  expect(await visitWith(createDeviceServices(), VISITS[name])).toEqual(expected);
});
