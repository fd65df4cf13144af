import type { Database } from '@/types/database';
import type { Postings } from '@/types/scan';

export async function selectPostings(db: Database, hashes: number[]): Promise<Postings> {
  const rows = await db.query<{ hash: number; places: Uint8Array }>(
    'SELECT hash, places FROM terms WHERE hash IN (SELECT value FROM json_each(?))',
    [JSON.stringify(hashes)],
  );
  // The copy gives each blob a buffer of its own, whatever the driver returned a view of.
  return new Map(rows.map(({ hash, places }) => [hash, new Uint16Array(places.slice().buffer)]));
}
