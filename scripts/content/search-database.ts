import type { Database } from 'node-sqlite3-wasm';

import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import { searchTable } from '@/db/verse-search';
import { isNameWord } from '@/domain/search/best-passages';
import { type StemmedWord, stemWords } from '@/domain/search/stems';
import { searchablePhrases } from '@/domain/search/terms';
import { verseIn } from '@/domain/verse-numbering';
import { VERSE_COUNT, ordinalOf, verseAt } from '@/domain/verse-ordinals';
import { isSmallWord } from '@/domain/words/small-words';
import type { TranslationId } from '@/types/bible';
import type { NamedPassage } from '@/types/search';

import { countCitations, readCrossReferences } from './cross-references';
import { insertRows } from './insert-rows';
import { readFamiliarNames, readOlderWords, readWellKnownVerses } from './search-lists';
import { type SourceVerse, readTranslation } from './usfm';
import { writeDatabase } from './write-database';
import { readCommentary } from './writings';

/** A stem in more verses than this would only slow the index. It still counts in the ranking. */
const MOST_VERSES_INDEXED = { smallWord: 1_500, other: 5_000 };
const FAME_POINTS = { mostCited: 75, wellKnown: 25 };

/** The texts are in bible.db, so an index holds only words. */
function addWordIndex(db: Database, translationId: TranslationId, verses: SourceVerse[]): void {
  const table = searchTable(translationId);
  db.exec(`CREATE VIRTUAL TABLE ${table} USING fts5(parted, joined, content='', columnsize=0)`);
  const rows = verses.map((verse) => {
    const [parted, joined = []] = searchablePhrases(verse.text);
    return [ordinalOf(verse), parted.join(' '), joined.join(' ')];
  });
  insertRows(db, `INSERT INTO ${table} (rowid, parted, joined) VALUES (?, ?, ?)`, rows);
  db.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
}

function addStemIndex(db: Database, table: string, texts: [row: number, StemmedWord[]][]): void {
  db.exec(
    `CREATE VIRTUAL TABLE ${table} USING fts5(stems, content='', columnsize=0, detail=none, tokenize=ascii)`,
  );
  const rows = texts.map(([row, words]) => [row, words.map(({ stem }) => stem).join(' ')]);
  insertRows(db, `INSERT INTO ${table} (rowid, stems) VALUES (?, ?)`, rows);
  db.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
}

/** How many verses have each word or stem. One that only a passage's name has is counted as 0. */
function countVerses(
  key: 'word' | 'stem',
  verses: StemmedWord[][],
  names: StemmedWord[],
): Map<string, number> {
  const counts = new Map(names.map((word) => [word[key], 0]));
  for (const words of verses) {
    for (const each of new Set(words.map((word) => word[key])))
      counts.set(each, (counts.get(each) ?? 0) + 1);
  }
  return counts;
}

function addFame(db: Database): void {
  const citations = countCitations(readCrossReferences());
  const most = Math.max(...citations.values());
  const wellKnown = readWellKnownVerses().map(({ first, last }) => [first, last].map(ordinalOf));
  const rows = Array.from({ length: VERSE_COUNT }, (_, row) => {
    const cited = citations.get(toVerseKey(verseIn('KJV', verseAt(row)))) ?? 0;
    const isWellKnown = wellKnown.some(([first, last]) => row >= first && row <= last);
    const points = (FAME_POINTS.mostCited * Math.log1p(cited)) / Math.log1p(most);
    return [row, Math.round(points) + (isWellKnown ? FAME_POINTS.wellKnown : 0)];
  });
  db.exec('CREATE TABLE verse_fame (row INTEGER PRIMARY KEY, fame INTEGER NOT NULL)');
  insertRows(db, 'INSERT INTO verse_fame VALUES (?, ?)', rows);
}

function readSectionTitles(): NamedPassage[] {
  return readCommentary().flatMap(({ book, chapters }) =>
    chapters.flatMap(({ chapter, sections }) =>
      sections.map(({ title, verseStart, verseEnd }) => ({
        name: title,
        isFamiliar: false,
        first: { book, chapter, verse: verseStart },
        last: { book, chapter, verse: verseEnd },
      })),
    ),
  );
}

function addPassageNames(db: Database, passages: NamedPassage[]): void {
  db.exec(`CREATE TABLE passage_names (
    id INTEGER PRIMARY KEY,
    name TEXT NOT NULL,
    is_familiar INTEGER NOT NULL,
    first_row INTEGER NOT NULL,
    last_row INTEGER NOT NULL
  )`);
  const rows = passages.map(({ name, isFamiliar, first, last }, id) => [
    id,
    name,
    Number(isFamiliar),
    ordinalOf(first),
    ordinalOf(last),
  ]);
  insertRows(db, 'INSERT INTO passage_names VALUES (?, ?, ?, ?, ?)', rows);
  addStemIndex(
    db,
    'name_stems',
    passages.map(({ name }, id) => [id, stemWords(name).filter(isNameWord)]),
  );
}

function addOlderStems(db: Database): void {
  db.exec(
    'CREATE TABLE older_stems (modern TEXT, older TEXT, PRIMARY KEY (modern, older)) WITHOUT ROWID',
  );
  const rows = readOlderWords().map((pair) => pair.map((word) => stemWords(word)[0].stem));
  insertRows(db, 'INSERT OR IGNORE INTO older_stems VALUES (?, ?)', rows);
}

/** One row a verse, in the KJV's numbering, holds the stems of all four translations. */
function addVerseStems(db: Database, allVerses: SourceVerse[], names: StemmedWord[]): void {
  const wordsByRow = new Map<number, StemmedWord[]>();
  for (const verse of allVerses) {
    const row = ordinalOf(verseIn('KJV', verse));
    wordsByRow.set(row, [...(wordsByRow.get(row) ?? []), ...stemWords(verse.text)]);
  }
  const verses = [...wordsByRow.values()];
  const stemCounts = countVerses('stem', verses, names);

  db.exec(`CREATE TABLE stems (stem TEXT PRIMARY KEY, verse_count INTEGER NOT NULL) WITHOUT ROWID;
           CREATE TABLE words (word TEXT PRIMARY KEY, verse_count INTEGER NOT NULL) WITHOUT ROWID`);
  insertRows(db, 'INSERT INTO stems VALUES (?, ?)', stemCounts);
  insertRows(db, 'INSERT INTO words VALUES (?, ?)', countVerses('word', verses, names));
  const isIndexed = ({ word, stem }: StemmedWord): boolean =>
    stemCounts.get(stem)! <= MOST_VERSES_INDEXED[isSmallWord(word) ? 'smallWord' : 'other'];
  addStemIndex(
    db,
    'verse_stems',
    [...wordsByRow].map(([row, words]) => [row, words.filter(isIndexed)]),
  );
}

function fill(db: Database): void {
  const translations = TRANSLATION_IDS.map(readTranslation);
  TRANSLATION_IDS.forEach((translationId, index) =>
    addWordIndex(db, translationId, translations[index]),
  );
  const passages = [...readFamiliarNames(), ...readSectionTitles()];
  addPassageNames(db, passages);
  addVerseStems(
    db,
    translations.flat(),
    passages.flatMap(({ name }) => stemWords(name)),
  );
  addOlderStems(db);
  addFame(db);
}

writeDatabase('search', fill);
