import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Share } from 'react-native';

import type { Services } from '@/types/services';

import { deviceCamera } from './camera/device-camera';
import { createDeviceAudioSession } from './device-audio-session';
import { openDeviceContent, openDeviceUserDatabase } from './device-databases';
import { deviceScreenReader } from './device-screen-reader';
import { deviceSpeaker } from './device-speaker';
import { removeStaleContent } from './install-content';
import { createNoteFiles } from './note-files';
import { paidDownload } from './paid-download';

/** Call once, at launch: it clears away the files that the last run left. */
export function createDeviceServices(): Services {
  removeStaleContent();
  return {
    openContent: openDeviceContent,
    openUserDatabase: openDeviceUserDatabase,
    preferences: AsyncStorage,
    files: createNoteFiles(),
    shareText: (message) => Share.share({ message }),
    newId: () => randomUUID(),
    camera: deviceCamera,
    speaker: deviceSpeaker,
    audioSession: createDeviceAudioSession(),
    screenReader: deviceScreenReader,
    // The app has no analytics vendor, so its events go nowhere.
    analytics: { track() {} },
    purchases: paidDownload,
  };
}
