import { type StoreApi, createStore } from 'zustand/vanilla';

import type { Bible } from '@/features/bible';
import type { Analytics } from '@/types/analytics';
import type { ReadingPosition } from '@/types/bible';
import type { Settings } from '@/types/settings';
import type { AudioSession, SleepChoice, Speaker, SpeechState, Voice } from '@/types/speech';

import { createNarrator } from './narrator';
import { createPlayback } from './playback';
import { createScript } from './script';
import { createSleepTimer } from './sleep-timer';

type Dependencies = {
  speaker: Speaker;
  audioSession: AudioSession;
  bible: Bible;
  settings: StoreApi<Settings>;
  analytics: Analytics;
};

export type Speech = {
  store: StoreApi<SpeechState>;
  /** Reads on from a verse, whatever was being read before. */
  play(position: ReadingPosition): void;
  pause(): void;
  resume(): void;
  /** Moves one verse, across chapters. A paused player stays paused. */
  next(): void;
  previous(): void;
  stop(): void;
  /** Pauses at the end of the chapter, or of the verse in which the minutes run out. */
  setSleepTimer(choice: SleepChoice | null): void;
  /** Catches up with whatever went unreported while the app was in the background. */
  reconcile(): Promise<void>;
  /** The first is the default. Rejects if the engine does not answer. */
  listVoices(): Promise<Voice[]>;
};

export function createSpeech(dependencies: Dependencies): Speech {
  const { speaker, audioSession, bible, settings, analytics } = dependencies;
  const store = createStore<SpeechState>(() => ({
    status: 'stopped',
    position: null,
    words: null,
    problem: null,
    sleep: null,
  }));
  const script = createScript(bible);
  const narrator = createNarrator(speaker, settings);
  const sleepTimer = createSleepTimer(store);
  const playback = createPlayback({ store, script, narrator, sleepTimer, audioSession });

  settings.subscribe(({ voiceId, speechRate }, before) => {
    if (store.getState().status !== 'playing') return;
    if (voiceId !== before.voiceId) playback.changeVoice();
    else if (speechRate !== before.speechRate) playback.rewindPhrase();
  });

  return {
    store,
    play(position) {
      if (store.getState().status === 'stopped') analytics.track({ name: 'audio_played' });
      playback.play(position);
    },
    pause: playback.pause,
    resume: playback.resume,
    next: () => playback.move(script.nextVerse),
    previous: () => playback.move(script.previousVerse),
    stop: playback.stop,
    setSleepTimer: sleepTimer.set,
    reconcile: playback.reconcile,
    listVoices: narrator.listVoices,
  };
}
