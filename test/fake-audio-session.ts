import type { AudioSession, NowPlaying, TrackState } from '@/types/speech';

import type { PhonePlatform } from './fake-speaker';

/** A phone's audio session. Its reports wait, as they do on the bridge, until `sendReports`. */
export function createFakeAudioSession(platform: PhonePlatform) {
  const reports: TrackState[] = [];
  let onReport: (state: TrackState) => void = () => {};
  let state: TrackState = 'loading';
  let interrupted = false;

  function change(next: TrackState, hasFocus = next === 'playing') {
    state = next;
    phone.hasFocus = hasFocus;
    reports.push(next);
  }

  const phone = {
    hasFocus: false,
    lockScreen: null as NowPlaying | null,
    sendReports: () => reports.splice(0).forEach((report) => onReport(report)),
    /** The report that comes twice a second during play. */
    tick: () => onReport(state),
    /** Only the holder of the audio focus hears of a call. */
    startCall() {
      interrupted = phone.hasFocus;
      if (interrupted) change('paused');
    },
    endCall() {
      if (interrupted) change('playing');
      interrupted = false;
    },
    pressPause: () => change('paused'),
    /** On Android, the lock screen plays the track without taking the focus. */
    pressPlay: () => change('playing', phone.hasFocus || platform === 'ios'),
    buffer: () => change('loading', phone.hasFocus),
  };

  const session: AudioSession = {
    async prepare(listener) {
      onReport = listener;
      if (state === 'loading') change('paused');
    },
    play: () => change('playing'),
    pause: () => change('paused'),
    state: () => state,
    showOnLockScreen(nowPlaying) {
      phone.lockScreen = nowPlaying;
    },
    release() {
      phone.lockScreen = null;
    },
  };

  return Object.assign(phone, session);
}
