import type { Database } from 'node-sqlite3-wasm';

import { TRANSLATION_IDS } from '@/constants/translations';
import { bucketOf, keyOf } from '@/db/scan-index';
import { PAIR, SHINGLE, type TermKind, WORD, hashWords, termsOf } from '@/domain/scan/terms';
import { verseIn } from '@/domain/verse-numbering';
import { VERSE_COUNT, ordinalOf } from '@/domain/verse-ordinals';
import type { TranslationId } from '@/types/bible';

import { insertRows } from './insert-rows';
import { readTranslation } from './usfm';
import { writeDatabase } from './write-database';

/** A translation as one stream, because printed text runs on from verse to verse. */
type WordStream = { words: number[]; ordinals: number[] };

function streamOf(translationId: TranslationId): WordStream {
  const stream: WordStream = { words: [], ordinals: [] };
  for (const verse of readTranslation(translationId)) {
    const ref = verseIn('KJV', verse);
    const ordinal = ordinalOf(ref);
    for (const word of hashWords(`${verse.heading?.text ?? ''} ${verse.text}`)) {
      stream.words.push(word);
      stream.ordinals.push(ordinal);
    }
  }
  return stream;
}

/** Each use of a term as one number, hash then ordinal, so that millions sort in a second. */
function sortedUses(streams: WordStream[], kind: TermKind): Float64Array {
  const uses = streams.flatMap(({ words, ordinals }) =>
    termsOf(words, kind).map((hash, at) => hash * VERSE_COUNT + ordinals[at]),
  );
  return new Float64Array(uses).sort();
}

/** Each term's hash with its verses, unless it is too common to tell one page from another. */
function* postingsOf(streams: WordStream[], kind: TermKind): Generator<[number, Set<number>]> {
  const uses = sortedUses(streams, kind);
  const hashAt = (at: number): number => Math.floor(uses[at] / VERSE_COUNT);
  for (let at = 0; at < uses.length;) {
    const hash = hashAt(at);
    const ordinals = new Set<number>();
    for (; hashAt(at) === hash; at += 1) ordinals.add(uses[at] % VERSE_COUNT);
    if (ordinals.size <= kind.maxVerses) yield [hash, ordinals];
  }
}

function fill(db: Database): void {
  const streams = TRANSLATION_IDS.map(streamOf);
  const buckets = new Map<number, number[]>();
  // Where two kinds share a hash, only the first is found, and the shorter term is met more often.
  for (const kind of [WORD, PAIR, SHINGLE]) {
    for (const [hash, ordinals] of postingsOf(streams, kind)) {
      const entries = buckets.get(bucketOf(hash)) ?? [];
      entries.push(keyOf(hash), ...ordinals);
      buckets.set(bucketOf(hash), entries);
    }
  }
  db.exec('CREATE TABLE buckets (id INTEGER PRIMARY KEY, entries BLOB NOT NULL)');
  insertRows(
    db,
    'INSERT INTO buckets VALUES (?, ?)',
    [...buckets].map(([id, entries]) => [id, new Uint8Array(new Uint16Array(entries).buffer)]),
  );
}

writeDatabase('scan', fill);
