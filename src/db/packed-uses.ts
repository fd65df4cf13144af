import type { StrongsId, WordUse } from '@/types/words';

import { fromEntryKey, toEntryKey } from './entry-key';

// The KJV has 367,000 uses. As rows or as JSON they would double the size of the database.
const BYTES_PER_USE = 8;
const NO_RENDERING = 0;

function toBytes({ id, phrase, mark, renderingId }: WordUse): number[] {
  const key = toEntryKey(id);
  return [
    key >> 8,
    key % 256,
    phrase.start >> 8,
    phrase.start % 256,
    phrase.end - phrase.start,
    mark.start - phrase.start,
    mark.end - phrase.start,
    renderingId === undefined ? NO_RENDERING : renderingId + 1,
  ];
}

export function packUses(uses: WordUse[]): Uint8Array {
  const bytes = uses.flatMap(toBytes);
  if (bytes.some((byte) => byte > 255))
    throw new RangeError('A phrase length or rendering id does not fit in a byte.');
  return Uint8Array.from(bytes);
}

/** A verse's uses in reading order: all of them, or those of one entry. */
export function unpackUses(bytes: Uint8Array, onlyId?: StrongsId): WordUse[] {
  const onlyKey = onlyId === undefined ? undefined : toEntryKey(onlyId);
  const uses: WordUse[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_PER_USE) {
    const key = bytes[at] * 256 + bytes[at + 1];
    if (onlyKey !== undefined && key !== onlyKey) continue;
    const start = bytes[at + 2] * 256 + bytes[at + 3];
    uses.push({
      id: fromEntryKey(key),
      phrase: { start, end: start + bytes[at + 4] },
      mark: { start: start + bytes[at + 5], end: start + bytes[at + 6] },
      renderingId: bytes[at + 7] === NO_RENDERING ? undefined : bytes[at + 7] - 1,
    });
  }
  return uses;
}
