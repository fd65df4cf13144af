import { createStore } from 'zustand/vanilla';

import { createBible } from '@/features/bible';
import { createSpeech } from '@/features/speech';

import { openNodeContent } from '../scripts/node-sqlite';
import { createFakeAudioSession } from './fake-audio-session';
import { createFakeSpeaker } from './fake-speaker';

export const PLATFORMS = ['ios', 'android'];

export const at = (translationId, book, chapter, verse) => ({
  translationId,
  book,
  chapter,
  verse,
});
export const psalm23 = (verse) => at('KJV', 19, 23, verse);

/** Read-aloud over the real texts on a stand-in phone. Needs Jest's fake timers. */
export function setUpListening(platform) {
  const engine = createFakeSpeaker(platform);
  const phone = createFakeAudioSession(platform);
  const bible = createBible(openNodeContent);
  const settings = createStore(() => ({ voiceId: null, speechRate: 1 }));
  const analytics = { track: jest.fn() };
  const speech = createSpeech({ speaker: engine, audioSession: phone, bible, settings, analytics });

  /** Lets promises settle and the phone's reports arrive, while no time passes. */
  async function settle() {
    await jest.advanceTimersByTimeAsync(0);
    phone.sendReports();
    await jest.advanceTimersByTimeAsync(0);
  }

  /** Takes each step in turn, and lets the app respond before the next. */
  async function act(...steps) {
    for (const step of steps) {
      step();
      await settle();
    }
  }

  return {
    engine,
    phone,
    bible,
    settings,
    analytics,
    speech,
    settle,
    act,
    state: speech.store.getState,
    queued: () => engine.queue.map(({ text }) => text),
    play: (position) => act(() => speech.play(position)),
    /** Plays, and stops short in the middle of the first phrase. */
    begin: (position) => act(() => speech.play(position), engine.start),
    /** Lets the engine say some phrases through, and returns their words. */
    async hear(count) {
      const heard = [];
      while (heard.length < count) {
        heard.push(engine.queue[0].text);
        await act(engine.start, engine.finish);
      }
      return heard;
    },
  };
}
