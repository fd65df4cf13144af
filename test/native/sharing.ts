// Mirrors expo-sharing's SharingModule (.kt and .swift), and React Native's ShareModule.kt and
// RCTActionSheetManager.mm.
import fs from 'node:fs';

import { disk } from './disk';

export const shareSheet = {
  offers: [] as { message?: string; path?: string; mimeType?: string }[],
};

export const ExpoSharing = {
  async shareAsync(uri: string, { mimeType }) {
    if (!uri.startsWith('file:')) throw new Error('Only local file URLs are supported');
    fs.accessSync(disk.pathOf(uri));
    shareSheet.offers.push({ path: disk.pathOf(uri), mimeType });
  },
};

export const ShareModule = {
  async share({ message }) {
    shareSheet.offers.push({ message });
    return { action: 'sharedAction' };
  },
};

export const ActionSheetManager = {
  showShareActionSheetWithOptions({ message }, _onFailure, onClose) {
    shareSheet.offers.push({ message });
    onClose(true, null);
  },
};

beforeEach(() => {
  shareSheet.offers = [];
});
