// Mirrors expo-asset's AssetModule (.kt and .swift), with the assets where a release build has them.
import fs from 'node:fs';
import { Platform } from 'react-native';

import { CONTENT_NAMES } from '@/types/database';

import { contentDatabasePath, fromRoot } from '../../scripts/paths';
import { disk } from './disk';

const registry = jest.requireActual('@react-native/assets-registry/registry');
require('@react-native/assets-registry/registry').getAssetByID.mockImplementation(
  registry.getAssetByID,
);

const bundled = { httpServerLocation: '/assets/assets/content', scales: [1] };

// jest-expo turns every font, picture and sound into asset number 1.
registry.registerAsset({ ...bundled, name: 'any', type: 'png', hash: 'any', width: 1, height: 1 });

for (const name of CONTENT_NAMES) {
  const id = registry.registerAsset({ ...bundled, name, type: 'db', hash: `${name}hash` });
  jest.doMock(contentDatabasePath(name), () => id);
}

/** React Native finds the assets from where its script is. */
export const SourceCode = {
  getConstants: () => ({
    scriptURL:
      Platform.OS === 'ios' ? disk.uri('bundle/main.jsbundle') : 'assets://index.android.bundle',
  }),
};

export const ExpoAsset = {
  downloadAsync: jest.fn(async (uri: string, hash: string, type: string) => {
    if (uri.startsWith('file:')) return uri;
    // An Android resource, which is written straight to its final name in the cache.
    const unpacked = `cache/ExponentAsset-${hash}.${type}`;
    const resource = fromRoot(`${uri.replaceAll('_', '/')}.${type}`);
    disk.write(disk.path(unpacked), fs.readFileSync(resource));
    return disk.uri(unpacked);
  }),
};

beforeEach(() => {
  ExpoAsset.downloadAsync.mockClear();
  fs.mkdirSync(disk.path('bundle/assets'));
  fs.symlinkSync(fromRoot('assets'), disk.path('bundle/assets/assets'));
});
