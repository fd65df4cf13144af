// Mirrors expo-document-picker's DocumentPickerModule (.kt and .swift).
import { Platform } from 'react-native';

import { disk } from './disk';
import { providedDocuments } from './file-system';

const IOS_COPY = 'tmp/Inbox/My notes.json';
const ANDROID_DOCUMENT =
  'content://com.android.externalstorage.documents/document/primary%3ADownload%2FMy%20notes.json';

/** The text of the file that the user chooses. With none, the user cancels. */
export const picker = { choice: null as string | null };

export const ExpoDocumentPicker = {
  async getDocumentAsync({ copyToCacheDirectory }) {
    if (picker.choice === null) return { canceled: true, assets: null };
    const bytes = Buffer.from(picker.choice);
    if (copyToCacheDirectory) disk.put('cache/DocumentPicker/copy.json', bytes);
    if (Platform.OS === 'ios') disk.put(IOS_COPY, bytes);
    else providedDocuments.set(ANDROID_DOCUMENT, bytes);
    const uri = Platform.OS === 'ios' ? disk.uri(IOS_COPY) : ANDROID_DOCUMENT;
    return { canceled: false, assets: [{ uri, size: bytes.length }] };
  },
};

beforeEach(() => {
  picker.choice = null;
});
