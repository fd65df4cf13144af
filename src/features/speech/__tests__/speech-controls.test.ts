import { PLATFORMS, at, psalm23, setUpListening } from '../../../../test/listening';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe.each(PLATFORMS)('on %s', (platform) => {
  const setUp = () => setUpListening(platform);

  test('Play shows the player before anything has loaded', () => {
    const { speech, state } = setUp();
    speech.play(psalm23(1));
    expect(state()).toEqual({
      status: 'playing',
      position: psalm23(1),
      problem: null,
      words: null,
      sleep: null,
    });
  });

  test('tapping a verse restarts from it', async () => {
    const { begin, play, act, engine, queued } = setUp();
    await begin(psalm23(2));
    await play(psalm23(5));
    await act(engine.sendLateCallbacks);
    expect(queued()).toEqual([expect.stringMatching(/^Thou preparest/)]);
  });

  test('a late "done" leaves a paused player paused on its verse', async () => {
    const { begin, act, speech, engine, state, queued } = setUp();
    await begin(psalm23(2));
    await act(speech.pause, engine.sendLateCallbacks);
    expect(state()).toEqual({
      status: 'paused',
      position: psalm23(2),
      problem: null,
      words: null,
      sleep: null,
    });
    expect(queued()).toEqual([]);
  });

  test('resuming says the verse again, without the announcement', async () => {
    const { play, hear, act, speech, engine, queued } = setUp();
    await play(psalm23(1));
    await hear(2);
    await act(engine.start, speech.pause, speech.resume);
    expect(queued()).toEqual(['The Lord is my shepherd; I shall not want.']);
  });

  test('five quick taps on Next move five verses, with one voice speaking', async () => {
    const { begin, act, speech, engine, state, queued } = setUp();
    await begin(psalm23(1));
    await act(...Array(5).fill(speech.next), engine.sendLateCallbacks);
    expect(state().position).toEqual(psalm23(6));
    expect(queued()).toEqual([expect.stringMatching(/^Surely goodness/)]);
  });

  test('taps add up across chapters that have not loaded yet', async () => {
    const { speech, settle, state, queued } = setUp();
    speech.play(at('KJV', 19, 116, 19));
    for (let tap = 0; tap < 5; tap += 1) speech.next();
    await settle();
    expect(state().position).toEqual(at('KJV', 19, 118, 3));
    expect(queued()).toHaveLength(1);
  });

  test('Next, in the gap between two verses, moves one on from the marked verse', async () => {
    const { play, hear, act, speech, state } = setUp();
    await play(psalm23(2));
    await hear(1);
    await act(speech.next);
    expect(state().position).toEqual(psalm23(3));
  });

  test('Next moves a paused player and leaves it paused', async () => {
    const { begin, act, speech, state, queued } = setUp();
    await begin(psalm23(2));
    await act(speech.pause, speech.next);
    expect(state()).toMatchObject({ status: 'paused', position: psalm23(3) });
    expect(queued()).toEqual([]);
  });

  test('Next at Revelation 22:21 ends playback', async () => {
    const { begin, act, speech, state } = setUp();
    await begin(at('KJV', 66, 22, 21));
    await act(speech.next);
    expect(state().status).toBe('stopped');
  });

  test.each([
    ['goes back into the book before', at('WEB', 40, 1, 1), at('WEB', 39, 4, 6)],
    ['steps over a missing verse', at('WEB', 44, 8, 38), at('WEB', 44, 8, 36)],
    ['stays at Genesis 1:1', at('WEB', 1, 1, 1), at('WEB', 1, 1, 1)],
  ])('Previous %s', async (_, from, position) => {
    const { begin, act, speech, state } = setUp();
    await begin(from);
    await act(speech.previous);
    expect(state()).toMatchObject({ status: 'playing', position });
  });

  test('closing the player while its chapter loads leaves the phone quiet', async () => {
    const { speech, act, phone, queued } = setUp();
    speech.play(psalm23(1));
    await act(speech.stop);
    expect(queued()).toEqual([]);
    expect(phone).toMatchObject({ hasFocus: false, lockScreen: null });
  });

  test('a closed player ignores its controls', async () => {
    const { begin, act, speech, state, queued } = setUp();
    await begin(psalm23(2));
    await act(speech.stop, speech.next, speech.previous, speech.pause, speech.resume);
    expect(state()).toEqual({
      status: 'stopped',
      position: null,
      problem: null,
      words: null,
      sleep: null,
    });
    expect(queued()).toEqual([]);
  });

  test('a change of speed takes effect at once', async () => {
    const { begin, act, settings, engine } = setUp();
    await begin(psalm23(2));
    await act(() => settings.setState({ speechRate: 1.5 }), engine.sendLateCallbacks);
    expect(engine.queue).toMatchObject([{ text: expect.stringMatching(/^He maketh/), rate: 1.5 }]);
  });

  test('a voice that was installed and chosen during play takes over at once', async () => {
    const { begin, act, settings, engine } = setUp();
    await begin(psalm23(2));
    engine.voices = [...engine.voices, { id: 'moira', name: 'Moira', language: 'en-IE' }];
    await act(() => settings.setState({ voiceId: 'moira' }));
    expect(engine.queue).toMatchObject([{ voiceId: 'moira' }]);
  });

  test('a change of speed does not start a paused player', async () => {
    const { begin, act, speech, settings, queued } = setUp();
    await begin(psalm23(2));
    await act(speech.pause, () => settings.setState({ speechRate: 0.75 }));
    expect(queued()).toEqual([]);
  });

  test('a change to another setting does not interrupt the verse', async () => {
    const { begin, act, settings, engine } = setUp();
    await begin(psalm23(2));
    const [utterance] = engine.queue;
    await act(() => settings.setState({ fontSize: 22 }));
    expect(engine.queue[0]).toBe(utterance);
  });
});
