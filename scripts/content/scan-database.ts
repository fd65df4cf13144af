import type { Database } from 'node-sqlite3-wasm';

import { TRANSLATION_IDS } from '@/constants/translations';
import { PAIR, SHINGLE, type TermKind, WORD, hashWords, termsOf } from '@/domain/scan/terms';
import { PLACE_COUNT, placeOf } from '@/domain/scan/verse-places';
import type { TranslationId } from '@/types/bible';
import type { SqlValue } from '@/types/database';

import { insertRows } from './insert-rows';
import { readTranslation } from './usfm';
import { writeDatabase } from './write-database';

/** A translation as one stream, because printed text runs on from verse to verse. */
type WordStream = { words: number[]; places: number[] };

function streamOf(translationId: TranslationId): WordStream {
  const stream: WordStream = { words: [], places: [] };
  for (const verse of readTranslation(translationId)) {
    const place = placeOf(verse, verse.verse);
    for (const word of hashWords(`${verse.heading?.text ?? ''} ${verse.text}`)) {
      stream.words.push(word);
      stream.places.push(place);
    }
  }
  return stream;
}

/** Each use of a term as one number, hash then place, so that millions sort in a second. */
function sortedUses(streams: WordStream[], kind: TermKind): Float64Array {
  const uses = streams.flatMap(({ words, places }) =>
    termsOf(words, kind).map((hash, at) => hash * PLACE_COUNT + places[at]),
  );
  return new Float64Array(uses).sort();
}

function* rowsOf(streams: WordStream[], kind: TermKind): Generator<SqlValue[]> {
  const uses = sortedUses(streams, kind);
  const hashAt = (at: number): number => Math.floor(uses[at] / PLACE_COUNT);
  for (let at = 0; at < uses.length;) {
    const hash = hashAt(at);
    const places = new Set<number>();
    for (; hashAt(at) === hash; at += 1) places.add(uses[at] % PLACE_COUNT);
    if (places.size <= kind.maxVerses) {
      yield [hash, new Uint8Array(new Uint16Array(places).buffer)];
    }
  }
}

function fill(db: Database): void {
  db.exec('CREATE TABLE terms (hash INTEGER PRIMARY KEY, places BLOB NOT NULL)');
  const streams = TRANSLATION_IDS.map(streamOf);
  // Where two kinds share a hash, the shorter term is met more often, so it goes in last.
  for (const kind of [SHINGLE, PAIR, WORD]) {
    insertRows(db, 'INSERT OR REPLACE INTO terms VALUES (?, ?)', rowsOf(streams, kind));
  }
}

writeDatabase('scan', fill);
