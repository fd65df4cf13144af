// Puts the fakes where each library looks for its native module, so that its own JavaScript runs.
import { randomUUID } from 'node:crypto';
import { NativeModules } from 'react-native';

import { ExpoAsset, SourceCode } from './assets';
import { RNCAsyncStorage } from './async-storage';
import { ExpoAudio } from './audio';
import { NitroModulesProxy, cameraThread } from './camera';
import { ExpoDocumentPicker } from './document-picker';
import { FileSystem } from './file-system';
import { ExpoKeepAwake } from './keep-awake';
import { ActionSheetManager, ExpoSharing, ShareModule } from './sharing';
import { ExpoSpeech } from './speech';
import { ExpoSQLite } from './sqlite';

const EXPO_MODULES = {
  ExpoAsset,
  ExpoAudio,
  ExpoCrypto: { randomUUID },
  ExpoDocumentPicker,
  ExpoKeepAwake,
  ExpoSharing,
  ExpoSpeech,
  ExpoSQLite,
  FileSystem,
};

const core = require('expo-modules-core');
const presetModule = core.requireNativeModule;
core.requireNativeModule = (name: string) => EXPO_MODULES[name] ?? presetModule(name);
// jest-expo pretends to have these two, which would change where assets are looked for.
delete core.NativeModulesProxy.ExpoGo;
delete core.NativeModulesProxy.ExpoUpdates;

Object.assign(NativeModules, { ActionSheetManager, RNCAsyncStorage, ShareModule });
Object.assign(NativeModules.SourceCode, SourceCode);
Object.assign(globalThis, { NitroModulesProxy });

jest.doMock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  ...cameraThread,
}));

// In development, expo-sqlite would look for a debugger to connect to.
jest.doMock('expo/devtools', () => ({
  getDevToolsPluginClientAsync: async () => ({ addMessageListener() {} }),
}));
