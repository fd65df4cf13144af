import { PLATFORMS, psalm23, setUpListening } from '../../../../test/listening';

jest.mock('@/log');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const pausedAt = (verse, problem) => ({
  status: 'paused',
  position: psalm23(verse),
  problem,
  words: null,
  sleep: null,
});
const waitAMinute = () => jest.advanceTimersByTimeAsync(60_000);

describe.each(PLATFORMS)('on %s', (platform) => {
  const setUp = () => setUpListening(platform);

  async function beforeVerse3() {
    const listening = setUp();
    await listening.play(psalm23(2));
    await listening.hear(1);
    return listening;
  }

  test('an engine error pauses on that verse, and Play tries it again', async () => {
    const { act, speech, engine, state, queued } = await beforeVerse3();
    await act(engine.start, engine.fail);
    await waitAMinute();
    expect(state()).toEqual(pausedAt(3, 'engineFailed'));
    await act(speech.resume);
    expect(state().problem).toBeNull();
    expect(queued()).toEqual([expect.stringMatching(/^He restoreth/)]);
  });

  test('a verse that never starts pauses on that verse, and is taken off the engine', async () => {
    const { state, queued } = await beforeVerse3();
    await jest.advanceTimersByTimeAsync(8_000);
    expect(state()).toEqual(pausedAt(3, 'engineFailed'));
    expect(queued()).toEqual([]);
  });

  test('a verse that never starts is noticed while timers are stopped', async () => {
    const { phone, state } = await beforeVerse3();
    const now = jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 8_000);
    phone.tick();
    now.mockRestore();
    expect(state()).toEqual(pausedAt(3, 'engineFailed'));
  });

  test('a verse reported done without having started is not skipped', async () => {
    const { act, engine, state } = await beforeVerse3();
    await act(engine.finish);
    expect(state()).toEqual(pausedAt(3, 'engineFailed'));
  });

  test('a slow voice is given time to finish', async () => {
    const { engine, phone, state } = await beforeVerse3();
    engine.start();
    await jest.advanceTimersByTimeAsync(20_000);
    phone.tick();
    expect(state().status).toBe('playing');
  });

  test('speech that the system cancels pauses with no message', async () => {
    const { act, engine, state } = await beforeVerse3();
    await act(engine.start, engine.cancel);
    await waitAMinute();
    expect(state()).toEqual(pausedAt(3, null));
  });

  test('a saved voice is used, and falls back to the default once it has gone', async () => {
    const { play, act, speech, settings, engine } = setUp();
    const [standard, saved] = await speech.listVoices();
    settings.setState({ voiceId: saved.id });
    await play(psalm23(2));
    expect(engine.queue).toMatchObject([{ voiceId: saved.id }]);
    engine.voices = engine.voices.filter(({ id }) => id !== saved.id);
    await act(speech.pause, speech.resume);
    expect(engine.queue).toMatchObject([{ voiceId: standard.id }]);
  });

  test('with no English voice it says so, and plays once one is installed', async () => {
    const { play, act, speech, engine, state, queued } = setUp();
    const { voices } = engine;
    engine.voices = voices.filter(({ language }) => !language.startsWith('en'));
    await play(psalm23(1));
    expect(state()).toEqual(pausedAt(1, 'noVoice'));
    engine.voices = voices;
    await act(speech.resume);
    expect(queued()).toEqual(['Psalm 23.']);
  });

  test.each([
    ['never starts up', () => new Promise(() => {})],
    ['refuses to list its voices', () => Promise.reject(new Error('Unable to get voices'))],
  ])('an engine that %s is given nothing to say', async (_, listVoices) => {
    const { play, engine, state, queued } = setUp();
    engine.listVoices = listVoices;
    await play(psalm23(1));
    await waitAMinute();
    expect(state()).toEqual(pausedAt(1, 'engineFailed'));
    expect(queued()).toEqual([]);
  });

  test('a chapter that cannot be loaded pauses it, and Play tries again', async () => {
    const { play, act, speech, bible, state, queued } = setUp();
    jest.spyOn(bible, 'loadChapter').mockRejectedValueOnce(new Error('disk I/O error'));
    await play(psalm23(1));
    expect(state()).toEqual(pausedAt(1, 'textUnavailable'));
    await act(speech.resume);
    expect(queued()).toEqual(['Psalm 23.']);
  });

  test('if the next chapter cannot be loaded, it pauses at the end of this one', async () => {
    const { speech, settle, hear, bible, state } = setUp();
    speech.play(psalm23(5));
    jest.spyOn(bible, 'loadChapter').mockRejectedValue(new Error('disk I/O error'));
    await settle();
    await hear(2);
    expect(state()).toEqual(pausedAt(6, 'textUnavailable'));
  });
});
