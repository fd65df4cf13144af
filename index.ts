import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, createElement } from 'react';
import { Share } from 'react-native';

import { App } from '@/app';
import { deviceCamera } from '@/services/camera/device-camera';
import { createDeviceAudioSession } from '@/services/device-audio-session';
import { openDeviceContent, openDeviceUserDatabase } from '@/services/device-databases';
import { deviceScreenReader } from '@/services/device-screen-reader';
import { deviceSpeaker } from '@/services/device-speaker';
import { createNoteFiles } from '@/services/note-files';
import { paidDownload } from '@/services/paid-download';
import { useFreshRuntime } from '@/services/use-fresh-runtime';
import type { Services } from '@/types/services';

const services: Services = {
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

function Lampleaf(): ReactElement {
  useFreshRuntime();
  return createElement(App, { services });
}

registerRootComponent(Lampleaf);
