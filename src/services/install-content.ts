import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { CONTENT_ASSETS } from '@/constants/content-assets';
import { logError } from '@/log';
import { CONTENT_NAMES, type ContentName } from '@/types/database';
import { DiskFullError } from '@/types/disk-full-error';

/** Far more than the largest file, since Android counts as free the space that it keeps for itself. */
const ENOUGH_FREE_BYTES = 200_000_000;

// Android clears its cache just when there is no room to restore it. iOS would back up documents.
const folder = new Directory(Platform.OS === 'android' ? Paths.document : Paths.cache, 'content');

/** Only a finished copy ever has this name, and the hash in it changes with the content. */
function installedName(name: ContentName): string {
  return `${name}-${Asset.fromModule(CONTENT_ASSETS[name]).hash}.db`;
}

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** Removes what an earlier release or a killed launch left. Call it before installing anything. */
export function removeStaleContent(): void {
  try {
    const current = CONTENT_NAMES.map(installedName);
    for (const entry of folder.exists ? folder.list() : [])
      if (!current.includes(entry.name)) remove(entry);
    for (const entry of Paths.cache.list())
      if (/^ExponentAsset-\w+\.db$/.test(entry.name)) remove(entry);
    // Version 1 installed here.
    if (Platform.OS === 'android') remove(new Directory(Paths.cache, 'content'));
  } catch (error) {
    logError(error);
  }
}

/** Resolves to the working copy of a bundled database, which it makes if there is none. */
export async function installContent(name: ContentName): Promise<File> {
  const installed = new File(folder, installedName(name));
  if (installed.exists) return installed;

  // An asset remembers that it was unpacked even after the file has gone, so each try has its own.
  const asset = new Asset(Asset.fromModule(CONTENT_ASSETS[name]));
  const unpackedUri = Paths.join(Paths.cache, `ExponentAsset-${asset.hash}.db`);
  const partialUri = `${installed.uri}.partial`;
  try {
    folder.create({ idempotent: true, intermediates: true });
    const { localUri } = await asset.downloadAsync();
    const source = new File(localUri!);
    // Android has unpacked the file into its cache. iOS points at the one in the app's bundle.
    // A move that cannot rename copies instead, so it too needs a temporary name.
    if (Platform.OS === 'android') await source.move(new File(partialUri));
    else await source.copy(new File(partialUri));
    new File(partialUri).rename(installed.name);
    return installed;
  } catch (cause) {
    throw Paths.availableDiskSpace < ENOUGH_FREE_BYTES ? new DiskFullError(name, { cause }) : cause;
  } finally {
    remove(new File(unpackedUri));
    remove(new File(partialUri));
  }
}
