import type { Database } from '@/types/database';
import type { Postings } from '@/types/scan';

// A row for each of two million terms would double the file, so terms share rows. The first 17
// bits of a term's hash choose its bucket. A bucket lists 16-bit numbers: a term's key, then the
// ordinals of its verses, then the next term's key.

/** Keys start here, above every ordinal, so each key also ends the list before it. */
const FIRST_KEY = 2 ** 15;

export function bucketOf(hash: number): number {
  return Math.floor(hash / FIRST_KEY);
}

export function keyOf(hash: number): number {
  return FIRST_KEY + (hash % FIRST_KEY);
}

function ordinalsUnder(key: number, entries: Uint16Array): Uint16Array | undefined {
  const start = entries.indexOf(key) + 1;
  if (start === 0) return undefined;
  let end = start;
  while (end < entries.length && entries[end] < FIRST_KEY) end += 1;
  return entries.subarray(start, end);
}

export async function selectPostings(db: Database, hashes: number[]): Promise<Postings> {
  const rows = await db.query<{ id: number; entries: Uint8Array }>(
    'SELECT id, entries FROM buckets WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify([...new Set(hashes.map(bucketOf))])],
  );
  const buckets = new Map(
    rows.map(({ id, entries }) => [
      id,
      new Uint16Array(entries.buffer, entries.byteOffset, entries.byteLength / 2),
    ]),
  );
  const postings: Postings = new Map();
  for (const hash of new Set(hashes)) {
    const entries = buckets.get(bucketOf(hash));
    const ordinals = entries && ordinalsUnder(keyOf(hash), entries);
    if (ordinals) postings.set(hash, ordinals);
  }
  return postings;
}
