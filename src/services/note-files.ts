import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { NoteFiles } from '@/types/files';

/** The app that receives an export may go on reading it after the share sheet has closed. */
const KEEP_EXPORT_MS = 5 * 60_000;

function remove(entry: File | Directory): void {
  try {
    entry.delete();
  } catch {
    // It is gone already: the system empties the cache and temporary folders when it likes.
  }
}

/** Call once, at launch: it removes any export that the last run did not live to remove. */
export function createNoteFiles(): NoteFiles {
  const outbox = new Directory(Paths.cache, 'note-exports');
  remove(outbox);

  return {
    async share(name, json) {
      // Each export has its own folder, so one's removal cannot take a later one of the same name.
      const folder = new Directory(outbox, String(Date.now()));
      try {
        folder.create({ intermediates: true });
        const file = new File(folder, name);
        file.write(json);
        await shareAsync(file.uri, { mimeType: 'application/json' });
      } finally {
        setTimeout(() => remove(folder), KEEP_EXPORT_MS);
      }
    },
    async pick() {
      // Every type is offered, because mail and cloud drives often mislabel JSON.
      const { assets } = await getDocumentAsync({ copyToCacheDirectory: false });
      if (!assets) return null;
      const [{ uri, size }] = assets;
      const file = new File(uri);
      return {
        size,
        bytes: () => file.bytes(),
        // iOS always hands over a temporary copy. On Android this is the user's own file.
        release: Platform.OS === 'ios' ? () => remove(file) : undefined,
      };
    },
  };
}
