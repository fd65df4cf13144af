import type { StoreApi } from 'zustand/vanilla';

import { TRANSLATIONS } from '@/constants/translations';
import { chapterLabel } from '@/domain/reference-labels';
import { logError } from '@/log';
import type { AudioSession, NowPlaying, SpeechState, TrackState } from '@/types/speech';

type Listener = {
  /** A call, another app or the lock screen paused the track. */
  onPause(): void;
  /** The call ended, or Play was pressed on the lock screen. */
  onPlay(): void;
  /** Comes regularly while the track plays, with the screen locked too. */
  onTick(): void;
};

/** Keeps the silent track in step with the store, and tells of changes made from outside. */
type AudioFocus = {
  take(): Promise<void>;
  /** Looks at the track now, without waiting for a report. */
  check(): void;
};

export function createAudioFocus(
  session: AudioSession,
  store: StoreApi<SpeechState>,
  listener: Listener,
): AudioFocus {
  let known: TrackState = 'paused';
  let shown: NowPlaying | undefined;

  function pauseTrack(): void {
    known = 'paused';
    session.pause();
    if (store.getState().status !== 'stopped') return;
    shown = undefined;
    session.release();
  }

  function showChapter(): void {
    const { position } = store.getState();
    if (!position) return;
    const title = chapterLabel(position);
    const artist = TRANSLATIONS[position.translationId].name;
    if (title === shown?.title && artist === shown.artist) return;
    session.showOnLockScreen({ title, artist });
    shown = { title, artist };
  }

  function check(): void {
    const state = session.state();
    if (state === 'loading' || state === known) return;
    known = state;
    if (state === 'paused') listener.onPause();
    // The phone restarts the track after a call, even if the player was closed meanwhile.
    else if (store.getState().status === 'stopped') pauseTrack();
    else listener.onPlay();
  }

  function onReport(reported: TrackState): void {
    // A report may be the late echo of our own pause or play, so it is only a reason to look.
    if (reported !== known) check();
    // Paused and played again before we looked, which on Android has given up the focus.
    if (reported === 'paused' && known === 'playing') session.play();
    listener.onTick();
  }

  store.subscribe(({ status }, before) => {
    if (status !== before.status && status !== 'playing') pauseTrack();
    if (shown) showChapter();
  });

  return {
    check,
    async take() {
      try {
        await session.prepare(onReport);
        // The listener may have paused or closed the player meanwhile.
        if (store.getState().status !== 'playing') return;
        // Needed even if the track is playing: Play on Android's lock screen takes no focus.
        session.play();
        showChapter();
        check();
      } catch (error) {
        // Without the track, speech still works for as long as the app is on screen.
        logError(error);
      }
    },
  };
}
