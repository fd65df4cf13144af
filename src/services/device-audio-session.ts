import {
  type AudioPlayer,
  type AudioStatus,
  createAudioPlayer,
  setAudioModeAsync,
  setIsAudioActiveAsync,
} from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioSession, TrackState } from '@/types/speech';

function toTrackState({ isLoaded, timeControlStatus: state }: AudioStatus): TrackState {
  return isLoaded && (state === 'playing' || state === 'paused') ? state : 'loading';
}

function createSilentPlayer(onReport: (state: TrackState) => void): AudioPlayer {
  const player = createAudioPlayer(require('../../assets/audio/silence.m4a'), {
    keepAudioSessionActive: true,
  });
  player.loop = true;
  player.addListener('playbackStatusUpdate', (status) => onReport(toTrackState(status)));
  return player;
}

export function createDeviceAudioSession(): AudioSession {
  let player: AudioPlayer | undefined;
  let onLockScreen = false;

  return {
    async prepare(onReport) {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'doNotMix',
      });
      player ??= createSilentPlayer(onReport);
    },
    play: () => player?.play(),
    pause: () => player?.pause(),
    state: () => (player ? toTrackState(player.currentStatus) : 'loading'),
    showOnLockScreen(nowPlaying) {
      if (onLockScreen) player?.updateLockScreenMetadata(nowPlaying);
      // As a live stream, the track shows no length and cannot be scrubbed.
      else player?.setActiveForLockScreen(true, nowPlaying, { isLiveStream: true });
      onLockScreen = true;
    },
    release() {
      if (Platform.OS === 'ios') {
        // The controls stay: each activation adds another handler for the headset's button.
        // iOS objects if speech is still fading, but gives up the session all the same.
        setIsAudioActiveAsync(false).catch(() => {});
      } else {
        player?.setActiveForLockScreen(false);
        onLockScreen = false;
      }
    },
  };
}
