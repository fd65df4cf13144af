import { PLATFORMS, psalm23, setUpListening } from '../../../../test/listening';

jest.mock('@/log');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const PAUSED_AT_2 = {
  status: 'paused',
  position: psalm23(2),
  problem: null,
  words: null,
  sleep: null,
};
const VERSE_2 = expect.stringMatching(/^He maketh me/);

describe.each(PLATFORMS)('on %s', (platform) => {
  async function duringVerse2() {
    const listening = setUpListening(platform);
    await listening.begin(psalm23(2));
    return listening;
  }

  test('the lock screen names the chapter being read', async () => {
    const { play, hear, phone } = setUpListening(platform);
    await play(psalm23(6));
    expect(phone.lockScreen).toEqual({ title: 'Psalm 23', artist: 'King James Version' });
    await hear(2);
    expect(phone.lockScreen.title).toBe('Psalm 24');
  });

  test('the lock screen returns when a closed player is opened again', async () => {
    const { act, play, speech, phone } = await duringVerse2();
    await act(speech.stop);
    await play(psalm23(2));
    expect(phone.lockScreen.title).toBe('Psalm 23');
  });

  test('Pause on the lock screen stops the voice', async () => {
    const { act, phone, state, queued } = await duringVerse2();
    await act(phone.pressPause);
    expect(state()).toEqual(PAUSED_AT_2);
    expect(queued()).toEqual([]);
  });

  test('Play on the lock screen says the verse again', async () => {
    const { act, speech, phone, state, queued } = await duringVerse2();
    await act(speech.pause, phone.pressPlay);
    expect(state().status).toBe('playing');
    expect(queued()).toEqual([VERSE_2]);
  });

  test('a call pauses it, and a late "done" leaves it paused', async () => {
    const { act, phone, engine, state, queued } = await duringVerse2();
    await act(phone.startCall, engine.sendLateCallbacks);
    expect(state()).toEqual(PAUSED_AT_2);
    expect(queued()).toEqual([]);
  });

  test('a verse reported done before the call that cut it short is not skipped', async () => {
    const { act, phone, engine, state } = await duringVerse2();
    const speak = jest.spyOn(engine, 'speak');
    phone.startCall();
    await act(engine.finish);
    expect(state()).toEqual(PAUSED_AT_2);
    expect(speak).not.toHaveBeenCalled();
  });

  test('a call still pauses it after Play on the lock screen', async () => {
    const { act, phone, state } = await duringVerse2();
    await act(phone.pressPause, phone.pressPlay, phone.startCall);
    expect(state()).toEqual(PAUSED_AT_2);
  });

  test('it takes up the same verse when the phone hands the sound back', async () => {
    const { act, phone, queued } = await duringVerse2();
    await act(phone.startCall, phone.endCall);
    expect(queued()).toEqual([VERSE_2]);
  });

  test('a player closed during a call stays closed after it', async () => {
    const { act, speech, phone, state } = await duringVerse2();
    await act(phone.startCall, speech.stop, phone.endCall);
    expect(state().status).toBe('stopped');
    expect(phone.state()).toBe('paused');
  });

  test('a late report of its own play does not undo a pause', async () => {
    const { act, speech, state } = setUpListening(platform);
    speech.play(psalm23(2));
    await jest.advanceTimersByTimeAsync(0);
    const changes = [];
    speech.store.subscribe(({ status }) => changes.push(status));
    await act(speech.pause);
    expect(changes).toEqual(['paused']);
    expect(state()).toEqual(PAUSED_AT_2);
  });

  test('a track that is buffering does not pause the voice', async () => {
    const { act, phone, state } = await duringVerse2();
    await act(phone.buffer);
    expect(state().status).toBe('playing');
  });

  test.each(['prepare', 'play'])('it reads on when the track fails to %s', async (call) => {
    const { play, hear, phone, state } = setUpListening(platform);
    phone[call] = () => {
      throw new Error('No audio session');
    };
    await play(psalm23(2));
    await hear(2);
    expect(state()).toEqual({
      status: 'playing',
      position: psalm23(3),
      problem: null,
      words: null,
      sleep: null,
    });
  });

  test('on returning to the app, a verse that the engine dropped is said again', async () => {
    const { act, speech, engine, queued } = await duringVerse2();
    await act(engine.drop, speech.reconcile);
    expect(queued()).toEqual([VERSE_2]);
  });

  test('on returning to the app, a verse being said is left alone', async () => {
    const { act, speech, engine } = await duringVerse2();
    const [utterance] = engine.queue;
    await act(speech.reconcile);
    expect(engine.queue[0]).toBe(utterance);
  });

  test('on returning to the app, a pause that was never reported is noticed', async () => {
    const { speech, phone, state } = await duringVerse2();
    phone.pressPause();
    await speech.reconcile();
    expect(state()).toEqual(PAUSED_AT_2);
  });
});
