import { DiskFullError } from '@/types/disk-full-error';

/** The folder that holds the working copies. */
export type ContentFolder = {
  list(): string[];
  sizeOf(fileName: string): number;
  rename(from: string, to: string): void;
  remove(fileName: string): void;
  freeBytes(): number;
};

export type BundledFile = {
  name: string;
  hash: string;
  /** Copies the file into the folder, and resolves to the size of the original. */
  copyTo(fileName: string): Promise<number>;
};

/** Room for the largest file twice, since Android unpacks it before it is copied. */
const ENOUGH_FREE_BYTES = 70_000_000;

/**
 * Makes sure that the folder has a whole, current copy of a bundled file, and resolves to its name.
 * Only a finished copy ever has that name, and the hash in it changes with the content.
 */
export async function installContent(
  folder: ContentFolder,
  { name, hash, copyTo }: BundledFile,
): Promise<string> {
  const fileName = `${name}-${hash}.db`;
  const partial = `${fileName}.partial`;

  function removeCopies(): void {
    for (const copy of folder.list()) if (copy.startsWith(`${name}-`)) folder.remove(copy);
  }

  if (folder.list().includes(fileName)) return fileName;
  try {
    removeCopies();
    const size = await copyTo(partial);
    if (size === 0 || folder.sizeOf(partial) !== size)
      throw new Error(`The copy of ${name} is incomplete`);
    folder.rename(partial, fileName);
    return fileName;
  } catch (cause) {
    removeCopies();
    throw folder.freeBytes() < ENOUGH_FREE_BYTES ? new DiskFullError(name, { cause }) : cause;
  }
}
