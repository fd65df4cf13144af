import type { VerseRef } from '@/types/bible';
import type { Database } from '@/types/database';
import { RELATIONS, type RelatedPassage } from '@/types/study';

import { toVerseKey } from './verse-key';

// A verse's list is one blob, since a row for each passage would take more than twice the room.
const BYTES_EACH = 5;

export function packRelated(passages: RelatedPassage[]): Uint8Array {
  return Uint8Array.from(
    passages.flatMap(({ book, chapter, verseStart, verseEnd, relation }) => [
      book,
      chapter,
      verseStart,
      verseEnd,
      RELATIONS.indexOf(relation),
    ]),
  );
}

function unpackRelated(bytes: Uint8Array): RelatedPassage[] {
  const passages: RelatedPassage[] = [];
  for (let at = 0; at < bytes.length; at += BYTES_EACH) {
    passages.push({
      book: bytes[at],
      chapter: bytes[at + 1],
      verseStart: bytes[at + 2],
      verseEnd: bytes[at + 3],
      relation: RELATIONS[bytes[at + 4]],
    });
  }
  return passages;
}

/** The ranked list of each verse that has one. All numbering is the KJV's. */
export async function selectRelated(db: Database, refs: VerseRef[]): Promise<RelatedPassage[][]> {
  const rows = await db.query<{ passages: Uint8Array }>(
    'SELECT passages FROM related WHERE key IN (SELECT value FROM json_each(?)) ORDER BY key',
    [JSON.stringify(refs.map(toVerseKey))],
  );
  return rows.map(({ passages }) => unpackRelated(passages));
}
