// Mirrors expo-audio's AudioModule and AudioPlayer (.kt and .swift), and MediaController.swift.
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

const AT_LAUNCH = {
  player: undefined as AudioPlayer | undefined,
  mode: {} as Record<string, unknown>,
  /** Android refuses to play once audio has been made inactive. */
  isEnabled: true,
  /** Whether other apps are kept silent: Android's focus, or iOS's active session. */
  hasFocus: false,
  isInterrupted: false,
  lockScreen: null,
  /** iOS adds one at each activation of the lock screen, and removes none. */
  headsetHandlers: 0,
};

export const audio = {
  ...AT_LAUNCH,

  enterBackground() {
    if (!audio.mode.shouldPlayInBackground) audio.player?.setPlaying(false);
  },
  startCall() {
    audio.isInterrupted = audio.hasFocus && audio.player.isPlaying;
    if (audio.isInterrupted) audio.player.setPlaying(false);
  },
  endCall() {
    if (audio.isInterrupted) audio.player.play();
    audio.isInterrupted = false;
  },
  /** Drives the player directly, which on Android takes no focus. */
  pressHeadsetButton() {
    for (let handler = 0; handler < audio.headsetHandlers; handler += 1)
      audio.player.setPlaying(!audio.player.isPlaying);
  },
};

class AudioPlayer extends globalThis.expo.SharedObject {
  isPlaying = false;

  constructor() {
    super();
    audio.player = this;
  }
  get currentStatus() {
    return { isLoaded: true, timeControlStatus: this.isPlaying ? 'playing' : 'paused' };
  }
  setPlaying(isPlaying: boolean) {
    if (isPlaying === this.isPlaying) return;
    this.isPlaying = isPlaying;
    if (isAndroid && !isPlaying) audio.hasFocus = false;
    const status = this.currentStatus;
    queueMicrotask(() => this.emit('playbackStatusUpdate', status));
  }
  play() {
    if (!audio.isEnabled) return;
    audio.hasFocus = audio.mode.interruptionMode === 'doNotMix';
    this.setPlaying(true);
  }
  pause() {
    this.setPlaying(false);
  }
  setActiveForLockScreen(isActive: boolean, metadata) {
    audio.lockScreen = isActive ? metadata : null;
    if (isAndroid) audio.headsetHandlers = isActive ? 1 : 0;
    else if (isActive) audio.headsetHandlers += 1;
  }
  updateLockScreenMetadata(metadata) {
    if (audio.lockScreen) audio.lockScreen = metadata;
  }
}

export const ExpoAudio = {
  AudioPlayer,
  AudioRecorder: class extends globalThis.expo.SharedObject {},
  async setAudioModeAsync(mode) {
    audio.mode = mode;
  },
  async setIsAudioActiveAsync(isActive: boolean) {
    if (!isActive) audio.player?.pause();
    if (isAndroid) audio.isEnabled = isActive;
    else audio.hasFocus = isActive;
  },
};

beforeEach(() => {
  Object.assign(audio, AT_LAUNCH);
});
