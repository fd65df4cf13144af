import { DiskFullError } from '@/types/disk-full-error';

import { installContent } from '../install-content';

const SIZE = 1000;

/** A folder as file sizes by name, and a bundled file of which `copied` bytes arrive. */
function phoneWith(files, { copied = SIZE, freeBytes = 1e9 } = {}) {
  const folder = {
    list: () => Object.keys(files),
    sizeOf: (name) => files[name],
    remove: (name) => delete files[name],
    rename(from, to) {
      files[to] = files[from];
      delete files[from];
    },
    freeBytes: () => freeBytes,
  };
  const copyTo = jest.fn(async (name) => {
    if (name in files) throw new Error('The destination exists');
    files[name] = copied;
    return SIZE;
  });
  return {
    files,
    copyTo,
    install: () => installContent(folder, { name: 'bible', hash: 'new', copyTo }),
  };
}

test.each([
  ['a first launch or a cleared cache', {}],
  ['a launch killed half-way', { 'bible-new.db.partial': 400 }],
  ['an app update', { 'bible-old.db': 900 }],
])('%s ends with one whole copy', async (_, before) => {
  const { files, install } = phoneWith(before);
  expect(await install()).toBe('bible-new.db');
  expect(files).toEqual({ 'bible-new.db': SIZE });
});

test('a later launch copies nothing', async () => {
  const { copyTo, install } = phoneWith({ 'bible-new.db': SIZE });
  await install();
  expect(copyTo).not.toHaveBeenCalled();
});

test('the other databases are left alone', async () => {
  const { files, install } = phoneWith({ 'scan-old.db': 5 });
  await install();
  expect(files['scan-old.db']).toBe(5);
});

test('a short copy is refused and removed', async () => {
  const { files, install } = phoneWith({}, { copied: 400 });
  await expect(install()).rejects.toThrow('incomplete');
  expect(files).toEqual({});
});

test('a full disk is named as the cause', async () => {
  await expect(phoneWith({}, { copied: 400, freeBytes: 400 }).install()).rejects.toBeInstanceOf(
    DiskFullError,
  );
});
