import type { StrongsId } from '@/types/words';

const GREEK_OFFSET = 10_000;

/** One number for a dictionary entry, Hebrew before Greek: H430 is 430 and G26 is 10,026. */
export function toEntryKey(id: StrongsId): number {
  const [, letter, digits] = /^([HG])([1-9]\d{0,3})$/.exec(id) ?? [];
  // No entry has key 0, so a malformed id finds nothing.
  if (!digits) return 0;
  return Number(digits) + (letter === 'G' ? GREEK_OFFSET : 0);
}

export function fromEntryKey(key: number): StrongsId {
  return key > GREEK_OFFSET ? `G${key - GREEK_OFFSET}` : `H${key}`;
}
