import type { AudioSession, TrackState } from '@/types/speech';

/** A browser tab has no calls or lock screen, so this track only does as it is told. */
export function createPreviewAudioSession(): AudioSession {
  let state: TrackState = 'paused';
  return {
    async prepare() {},
    play() {
      state = 'playing';
    },
    pause() {
      state = 'paused';
    },
    state: () => state,
    showOnLockScreen() {},
    release() {},
  };
}
