import AsyncStorage from '@react-native-async-storage/async-storage';

import type { OpenContent } from '@/types/database';
import { DiskFullError } from '@/types/disk-full-error';
import type { Purchases } from '@/types/purchases';
import type { ScreenReader } from '@/types/screen-reader';
import type { Services } from '@/types/services';
import type { Speaker } from '@/types/speech';

import { openBrowserContent, openBrowserUserDatabase } from './browser-databases';
import { browserFiles } from './browser-files';
import { findBrowserSpeaker } from './browser-speaker';
import { previewCamera } from './camera/preview-camera';
import { createFakeAnalytics } from './fakeAnalytics';
import { createFakePurchases } from './fakePurchases';
import { createPreviewAudioSession } from './preview-audio-session';
import { SCENARIO } from './scenario';
import { createSilentSpeaker } from './silent-speaker';

function choosePurchases(): Purchases {
  // The app would trust the purchase that it cached on an earlier visit.
  if (SCENARIO.purchase) localStorage.removeItem('purchase');
  if (SCENARIO.purchase === 'locked') return createFakePurchases('locked', 500);
  if (SCENARIO.purchase === 'slow') return createFakePurchases('locked', 15_000);
  if (SCENARIO.purchase === 'refused') return createFakePurchases('failed', 500);
  return createFakePurchases('unlocked');
}

/** The browser's voices if it has any. Finding out takes a moment, which start-up does not wait for. */
function chooseSpeaker(): Speaker {
  let speaker = createSilentSpeaker();
  if (SCENARIO.voice === 'none') return { ...speaker, listVoices: async () => [] };
  if (SCENARIO.voice === 'silent') return speaker;
  const found = findBrowserSpeaker().then((spoken) => (speaker = spoken ?? speaker));
  return {
    locale: () => speaker.locale(),
    listVoices: async () => (await found).listVoices(),
    speak: (utterance) => speaker.speak(utterance),
    stop: () => speaker.stop(),
    isSpeaking: () => speaker.isSpeaking(),
  };
}

/** With `?disk=full`, there is no room until the first tap. */
function chooseContent(): OpenContent {
  let isFull = SCENARIO.disk === 'full';
  addEventListener('pointerdown', () => (isFull = false), { once: true });
  return async (name) => {
    if (isFull) throw new DiskFullError(name);
    return openBrowserContent(name);
  };
}

/** A browser does not say whether one is running. */
const screenReader: ScreenReader = {
  watch(listener) {
    listener(SCENARIO.screenReader === 'on');
    return () => {};
  },
  focus() {},
};

export function createPreviewServices(): Services {
  const analytics = createFakeAnalytics();
  Object.assign(window, { usageEvents: analytics.events });
  return {
    openContent: chooseContent(),
    openUserDatabase: openBrowserUserDatabase,
    preferences: AsyncStorage,
    files: browserFiles,
    shareText: async (text) => alert(`A phone would share:\n\n${text}`),
    newId: () => crypto.randomUUID(),
    camera: previewCamera,
    speaker: chooseSpeaker(),
    audioSession: createPreviewAudioSession(),
    screenReader,
    analytics,
    purchases: choosePurchases(),
  };
}
