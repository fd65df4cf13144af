import type { Database } from 'node-sqlite3-wasm';

import { toEntryKey } from '@/db/entry-key';
import { packUses } from '@/db/packed-uses';
import { verseIndexToken } from '@/db/word-uses';
import type { SqlValue } from '@/types/database';
import type { WordUse } from '@/types/words';

import { insertRows } from './insert-rows';
import { type Concordance, buildConcordance, usesByVerse } from './words/concordance';
import {
  type Dictionary,
  readDictionary,
  readPartlyTagged,
  readableProse,
} from './words/dictionary';
import { glossOf } from './words/gloss';
import { type TaggedText, readTaggedTexts } from './words/phrases';
import { findJargon, searchTerms } from './words/search-terms';
import { writeDatabase } from './write-database';

function fillEntries(db: Database, dictionary: Dictionary, concordance: Concordance): void {
  db.exec(`CREATE TABLE entries (
    key INTEGER PRIMARY KEY,
    language TEXT NOT NULL,
    lemma TEXT NOT NULL,
    transliteration TEXT NOT NULL,
    pronunciation TEXT NOT NULL,
    gloss TEXT NOT NULL,
    definition TEXT NOT NULL,
    kjv_usage TEXT NOT NULL,
    verse_count INTEGER,
    renderings TEXT NOT NULL
  )`);
  const partlyTagged = readPartlyTagged();
  const rows = Array.from(dictionary.values(), (entry): SqlValue[] => {
    const { id, language, lemma, transliteration, pronunciation } = entry;
    const { definition, kjvUsage } = readableProse(entry, dictionary);
    const { renderings, verseCount } = concordance.get(id)!;
    const headword = [toEntryKey(id), language, lemma, transliteration, pronunciation];
    const givenGloss = partlyTagged.get(id);
    if (givenGloss) return [...headword, givenGloss, definition, kjvUsage, null, '[]'];
    const counts = JSON.stringify(renderings.map((each) => [each.label, each.verseCount]));
    return [...headword, glossOf(entry, renderings), definition, kjvUsage, verseCount, counts];
  });
  insertRows(db, 'INSERT INTO entries VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)', rows);
}

function fillTerms(db: Database, dictionary: Dictionary, concordance: Concordance): void {
  db.exec(`CREATE TABLE terms (
    term TEXT NOT NULL,
    entry INTEGER NOT NULL,
    score INTEGER NOT NULL,
    PRIMARY KEY (term, entry)
  ) WITHOUT ROWID`);
  const jargon = findJargon(dictionary);
  const rows = [...dictionary.values()].flatMap((entry) => {
    const terms = searchTerms(entry, concordance.get(entry.id)!, jargon);
    return Array.from(terms, ([term, score]) => [term, toEntryKey(entry.id), score]);
  });
  insertRows(db, 'INSERT INTO terms VALUES (?, ?, ?)', rows);
}

function indexTokens(uses: WordUse[]): string {
  return uses.flatMap((use) => [verseIndexToken({ id: use.id }), verseIndexToken(use)]).join(' ');
}

function fillUses(db: Database, texts: TaggedText[], concordance: Concordance): void {
  db.exec('CREATE TABLE verse_uses (key INTEGER PRIMARY KEY, uses BLOB NOT NULL, title TEXT)');
  // FTS5 keeps a list of verses for each token at about two bytes a verse.
  db.exec(
    `CREATE VIRTUAL TABLE verse_index USING fts5(tokens, content='', detail=none, columnsize=0)`,
  );
  const usesOf = usesByVerse(concordance);
  insertRows(
    db,
    'INSERT INTO verse_uses VALUES (?, ?, ?)',
    texts.map(({ key, text, isTitle }) => [
      key,
      packUses(usesOf.get(key) ?? []),
      isTitle ? text : null,
    ]),
  );
  insertRows(
    db,
    'INSERT INTO verse_index (rowid, tokens) VALUES (?, ?)',
    texts.map(({ key }) => [key, indexTokens(usesOf.get(key) ?? [])]),
  );
  db.exec(`INSERT INTO verse_index (verse_index) VALUES ('optimize')`);
}

function fill(db: Database): void {
  // Larger pages leave less room unused after the long rows.
  db.exec('PRAGMA page_size = 16384');
  const dictionary = readDictionary();
  const texts = readTaggedTexts();
  const concordance = buildConcordance(texts, dictionary);
  fillEntries(db, dictionary, concordance);
  fillTerms(db, dictionary, concordance);
  fillUses(db, texts, concordance);
}

writeDatabase('words', fill);
