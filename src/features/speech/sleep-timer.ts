import type { StoreApi } from 'zustand/vanilla';

import { isSameChapter } from '@/domain/chapters';
import { isSameVerse } from '@/domain/verse-numbering';
import type { VerseRef } from '@/types/bible';
import type { SleepChoice, SpeechState } from '@/types/speech';

const MINUTE_MS = 60_000;

export type SleepTimer = {
  set(choice: SleepChoice | null): void;
  /** Brings the time left up to date. Android stops timers in the background, so none is used. */
  countDown(): void;
  isDueBetween(finished: VerseRef, next: VerseRef): boolean;
};

/** Counts only time spent playing, so a pause or a call neither uses it up nor cancels it. */
export function createSleepTimer(store: StoreApi<SpeechState>): SleepTimer {
  let countedUntil = Date.now();

  function countDown(): void {
    const { sleep } = store.getState();
    const now = Date.now();
    const minutesPlayed = (now - countedUntil) / MINUTE_MS;
    countedUntil = now;
    if (sleep && sleep.choice !== 'endOfChapter')
      store.setState({ sleep: { ...sleep, minutesLeft: sleep.minutesLeft - minutesPlayed } });
  }

  store.subscribe(({ status }, before) => {
    if (status === before.status) return;
    if (status === 'playing') countedUntil = Date.now();
    else countDown();
  });

  return {
    countDown,
    set(choice) {
      countedUntil = Date.now();
      if (choice === null) store.setState({ sleep: null });
      else if (choice === 'endOfChapter') store.setState({ sleep: { choice } });
      else store.setState({ sleep: { choice, minutesLeft: choice } });
    },
    isDueBetween(finished, next) {
      const { sleep } = store.getState();
      if (!sleep) return false;
      if (sleep.choice === 'endOfChapter') return !isSameChapter(finished, next);
      return sleep.minutesLeft <= 0 && !isSameVerse(finished, next);
    },
  };
}
