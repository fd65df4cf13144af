import { at, psalm23, setUpListening } from '../../../../test/listening';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const setUp = () => setUpListening('android');

test('a psalm begins with its announcement, its title and then verse 1', async () => {
  const { play, hear } = setUp();
  await play(psalm23(1));
  expect(await hear(3)).toEqual([
    'Psalm 23.',
    'A Psalm of David.',
    'The Lord is my shepherd; I shall not want.',
  ]);
});

test('the mark moves to verse 2 when its speech starts, and no sooner', async () => {
  const { play, hear, engine, state } = setUp();
  await play(psalm23(1));
  await hear(3);
  expect(state().position).toEqual(psalm23(1));
  engine.start();
  expect(state().position).toEqual(psalm23(2));
});

test('Psalm 24 begins at the end of Psalm 23', async () => {
  const { play, hear, state } = setUp();
  await play(psalm23(6));
  expect(await hear(4)).toEqual([
    expect.stringMatching(/^Surely goodness/),
    'Psalm 24.',
    'A Psalm of David.',
    expect.stringMatching(/^The earth is the Lord's, and/),
  ]);
  expect(state().position).toEqual(at('KJV', 19, 24, 1));
});

test.each(['WEB', 'KJV', 'ASV', 'BBE'])('the %s reads on into the next book', async (id) => {
  const { play, hear, state } = setUp();
  await play(at(id, 10, 24, 25));
  expect((await hear(2))[1]).toBe('First Kings, chapter 1.');
  expect(state().position).toEqual(at(id, 11, 1, 1));
});

test('a verse that the translation lacks is stepped over', async () => {
  const { play, hear, state } = setUp();
  await play(at('WEB', 44, 8, 36));
  await hear(2);
  expect(state().position.verse).toBe(38);
});

test('playing from a verse with no words starts at the next that has some', async () => {
  const { play, state } = setUp();
  await play(at('BBE', 18, 34, 29));
  expect(state().position.verse).toBe(34);
});

test('Revelation 22:21 ends playback', async () => {
  const { play, hear, state, queued, phone } = setUp();
  await play(at('WEB', 66, 22, 21));
  await hear(1);
  expect(state()).toEqual({
    status: 'stopped',
    position: null,
    problem: null,
    words: null,
    sleep: null,
  });
  expect(queued()).toEqual([]);
  expect(phone).toMatchObject({ hasFocus: false, lockScreen: null });
});

test.each([
  ['within a chapter', 2, /^He restoreth/],
  ['at a chapter’s end', 6, /^Psalm 24/],
])('%s, the engine gets the next words with no timer or read', async (_, verse, words) => {
  const { begin, engine, bible } = setUp();
  await begin(psalm23(verse));
  const reads = jest.spyOn(bible, 'loadChapter');
  // The fake clock stands still, so only promises can lead to this call.
  const next = new Promise((resolve) => (engine.speak = resolve));
  engine.finish();
  expect((await next).text).toMatch(words);
  expect(reads).not.toHaveBeenCalled();
});

test('each chapter is read from the database once', async () => {
  const { play, hear, bible } = setUp();
  const reads = jest.spyOn(bible, 'loadChapter');
  await play(psalm23(1));
  await hear(12);
  expect(reads.mock.calls.map(([, { chapter }]) => chapter)).toEqual([23, 24, 22, 25]);
});

test('the store changes once for each verse', async () => {
  const { play, hear, speech } = setUp();
  const verses = [];
  speech.store.subscribe(({ position }) => verses.push(position.verse));
  await play(psalm23(1));
  await hear(5);
  expect(verses).toEqual([1, 2, 3]);
});

test('opening the player counts as one use, which names no passage', async () => {
  const { play, act, speech, analytics } = setUp();
  await play(psalm23(1));
  await act(speech.pause, speech.resume, speech.next);
  await play(psalm23(4));
  expect(analytics.track.mock.calls).toEqual([[{ name: 'audio_played' }]]);
});

test('progress through a long verse is given a stretch at a time', async () => {
  const { begin, engine, state } = setUp();
  await begin(at('KJV', 17, 8, 9));
  const starts = [0, 30, 64, 100].map((offset) => {
    engine.queue[0].onWord(offset);
    return state().words.start;
  });
  expect(starts).toEqual([0, 0, 64, 64]);
});

test('the words of an announcement are not taken for the verse’s', async () => {
  const { begin, engine, state } = setUp();
  await begin(psalm23(1));
  engine.queue[0].onWord(6);
  expect(state().words).toBeNull();
});
