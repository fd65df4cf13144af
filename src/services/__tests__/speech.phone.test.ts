import { Platform } from 'react-native';

import { launch } from '@/features/launch';

import { openNodeContent } from '../../../scripts/node-sqlite';
import { psalm23 } from '../../../test/listening';
import { audio } from '../../../test/native/audio';
import { engine } from '../../../test/native/speech';
import { createDeviceServices } from '../device-services';

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask'] }));

/** Takes each step in turn, and lets the app respond before the next. */
async function act(...steps) {
  for (const step of steps) {
    step();
    await jest.advanceTimersByTimeAsync(0);
  }
}

async function listenFrom(verse) {
  const services = { ...createDeviceServices(), openContent: openNodeContent };
  const { speech, settings } = await launch(services, jest.fn());
  await act(() => speech.play(psalm23(verse)), engine.start);
  return { speech, settings, state: speech.store.getState };
}

const queued = () => engine.queue.map(({ text }) => text);
const VERSE_2 = expect.stringMatching(/^He maketh me/);
const VERSE_3 = expect.stringMatching(/^He restoreth/);

describe('the voice', () => {
  test('goes on to the next verse when one is done', async () => {
    await listenFrom(2);
    await act(engine.finish);
    expect(queued()).toEqual([VERSE_3]);
  });

  test('is one that the phone has, in English with no region', async () => {
    await listenFrom(2);
    const [{ voice, language }] = engine.queue;
    expect(engine.voices).toContainEqual(expect.objectContaining({ id: voice, language: 'en-US' }));
    expect(language).toBe('en');
  });

  test('takes a speed on the platform’s own scale', async () => {
    const { settings } = await listenFrom(2);
    await act(() => settings.setState({ speechRate: 1.5 }));
    expect(engine.queue).toMatchObject([{ rate: Platform.select({ android: 1.5, ios: 1.16 }) }]);
  });

  test('tells which word it has reached', async () => {
    const { state } = await listenFrom(2);
    await act(() => engine.reachWord(13));
    expect(state().words.start).toBe(13);
  });

  test('plays on after the engine reports the verse that Next cut short', async () => {
    const { speech, state } = await listenFrom(2);
    await act(speech.next, engine.start);
    expect(state()).toMatchObject({ status: 'playing', position: psalm23(3) });
  });
});

describe('with the screen locked', () => {
  test('reading goes on', async () => {
    await listenFrom(2);
    await act(audio.enterBackground, engine.finish);
    expect(queued()).toEqual([VERSE_3]);
  });

  test('the silent track never ends, whatever the silent switch says', async () => {
    await listenFrom(2);
    expect(audio).toMatchObject({ player: { loop: true }, mode: { playsInSilentMode: true } });
  });

  test('the lock screen names the chapter that is being read', async () => {
    const { speech } = await listenFrom(6);
    expect(audio.lockScreen.title).toBe('Psalm 23');
    await act(speech.next);
    expect(audio.lockScreen.title).toBe('Psalm 24');
  });

  test('a call silences the voice', async () => {
    await listenFrom(2);
    await act(audio.startCall);
    expect(queued()).toEqual([]);
  });

  test('the verse starts again after a call', async () => {
    await listenFrom(2);
    await act(audio.startCall, audio.endCall);
    expect(queued()).toEqual([VERSE_2]);
  });

  test('Play on a headset takes the sound back from other apps', async () => {
    await listenFrom(2);
    await act(audio.pressHeadsetButton, audio.pressHeadsetButton);
    expect(queued()).toEqual([VERSE_2]);
    expect(audio.hasFocus).toBe(true);
  });

  test('a headset still pauses after the player has been closed and opened', async () => {
    const { speech, state } = await listenFrom(2);
    await act(speech.stop, () => speech.play(psalm23(2)), engine.start, audio.pressHeadsetButton);
    expect(state().status).toBe('paused');
  });
});

test('closing the player gives the sound back to other apps', async () => {
  const { speech } = await listenFrom(2);
  await act(speech.stop);
  expect(audio.hasFocus).toBe(false);
});
