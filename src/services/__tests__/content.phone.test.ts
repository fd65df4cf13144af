import { Asset } from 'expo-asset';
import fs from 'node:fs';
import { Platform } from 'react-native';

import { CONTENT_ASSETS } from '@/constants/content-assets';
import { DiskFullError } from '@/types/disk-full-error';

import { contentDatabasePath } from '../../../scripts/paths';
import { ExpoAsset } from '../../../test/native/assets';
import { disk } from '../../../test/native/disk';
import { closeConnections } from '../../../test/native/sqlite';
import { createDeviceServices } from '../device-services';

const FOLDER = Platform.select({ android: 'documents/content', ios: 'cache/content' });
const INSTALLED = `${FOLDER}/study-studyhash.db`;
const BYTES = fs.readFileSync(contentDatabasePath('study'));

function launch() {
  closeConnections();
  return createDeviceServices();
}

async function countIntroductions({ openContent }) {
  const db = await openContent('study');
  return (await db.query('SELECT book FROM introductions')).length;
}

test('a database is installed when it is first opened', async () => {
  expect(await countIntroductions(launch())).toBe(66);
});

test(`the only copy is in ${FOLDER}`, async () => {
  await launch().openContent('study');
  expect(disk.files()).toEqual([INSTALLED]);
});

test('installing needs the file’s size once', async () => {
  disk.capacity = BYTES.length;
  expect(await countIntroductions(launch())).toBe(66);
});

test('a later launch unpacks nothing', async () => {
  await launch().openContent('study');
  await launch().openContent('study');
  expect(ExpoAsset.downloadAsync).toHaveBeenCalledTimes(1);
});

test('two databases install side by side', async () => {
  const { openContent } = launch();
  await Promise.all([openContent('study'), openContent('related')]);
  expect(disk.files()).toEqual([`${FOLDER}/related-relatedhash.db`, INSTALLED]);
});

test('the content cannot be written to', async () => {
  const db = await launch().openContent('study');
  await expect(db.exec('DELETE FROM introductions')).rejects.toThrow('readonly');
});

test('the content opens after the system has cleared the cache', async () => {
  await launch().openContent('study');
  fs.rmSync(disk.path('cache/content'), { recursive: true, force: true });
  expect(await countIntroductions(launch())).toBe(66);
});

test.each([
  ['a launch killed while unpacking', 'cache/ExponentAsset-scanhash.db'],
  ['a launch killed while copying', `${FOLDER}/scan-scanhash.db.partial`],
  ['an earlier release', `${FOLDER}/scan-oldhash.db`],
  ['version 1, in the cache', 'cache/content/scan-oldhash.db'],
])('a launch removes the copy left by %s, without opening that database', (_, leftover) => {
  disk.put(leftover);
  launch();
  expect(disk.files()).toEqual([]);
});

test('a launch leaves the notes and the unpacked fonts alone', () => {
  const others = ['cache/ExponentAsset-fonthash.ttf', 'documents/SQLite/notes.db'];
  for (const name of others) disk.put(name);
  launch();
  expect(disk.files()).toEqual(others);
});

describe('on a full disk', () => {
  beforeEach(() => {
    disk.capacity = BYTES.length - 1;
  });

  test('the cause is named', async () => {
    await expect(launch().openContent('study')).rejects.toBeInstanceOf(DiskFullError);
  });

  test('no part of a copy is left', async () => {
    await expect(launch().openContent('study')).rejects.toThrow('study');
    expect(disk.files()).toEqual([]);
  });

  test('Retry works once there is room', async () => {
    const services = launch();
    await expect(services.openContent('study')).rejects.toThrow('study');
    disk.capacity = BYTES.length;
    expect(await countIntroductions(services)).toBe(66);
  });
});

test('installing works when expo-asset remembers a file that has gone', async () => {
  const remembered = await Asset.fromModule(CONTENT_ASSETS.study).downloadAsync();
  const services = launch();
  const fromModule = jest.spyOn(Asset, 'fromModule').mockReturnValue(remembered);
  const count = await countIntroductions(services).finally(() => fromModule.mockRestore());
  expect(count).toBe(66);
});

test.each([
  ['empty', 0],
  ['short', BYTES.length / 2],
])('Retry replaces a copy that a power cut left %s', async (_, length) => {
  disk.put(INSTALLED, BYTES.subarray(0, length));
  const services = launch();
  await expect(services.openContent('study')).rejects.toThrow(/empty|malformed/);
  expect(await countIntroductions(services)).toBe(66);
});
