import type { Database } from 'node-sqlite3-wasm';

import { citedPassage, findCitations } from '@/domain/prose';

import { insertRows } from './insert-rows';
import { chaptersOfMap } from './map-chapters';
import { writeDatabase } from './write-database';
import { readCommentary, readDevotionals, readNumberedFiles } from './writings';

const WRITING_ON_A_PASSAGE = `
  book INTEGER NOT NULL,
  chapter INTEGER NOT NULL,
  verse_start INTEGER NOT NULL,
  verse_end INTEGER NOT NULL,
  title TEXT NOT NULL,
  body TEXT NOT NULL`;

function fillCommentary(db: Database): void {
  db.exec(`
    CREATE TABLE introductions (book INTEGER PRIMARY KEY, body TEXT NOT NULL);
    CREATE TABLE commentary (${WRITING_ON_A_PASSAGE});
    CREATE INDEX commentary_by_verse ON commentary (book, chapter, verse_start)`);
  const books = readCommentary();
  insertRows(
    db,
    'INSERT INTO introductions VALUES (?, ?)',
    books.map(({ book, introduction }) => [book, introduction]),
  );
  const rows = books.flatMap(({ book, chapters }) =>
    chapters.flatMap(({ chapter, sections }) =>
      sections.map(({ verseStart, verseEnd, title, body }) => [
        book,
        chapter,
        verseStart,
        verseEnd,
        title,
        body,
      ]),
    ),
  );
  insertRows(db, 'INSERT INTO commentary VALUES (?, ?, ?, ?, ?, ?)', rows);
}

function fillDevotionals(db: Database): void {
  db.exec(
    `CREATE TABLE devotionals (day TEXT PRIMARY KEY, ${WRITING_ON_A_PASSAGE}, prayer TEXT NOT NULL)`,
  );
  const rows = readDevotionals().map(({ file, day, title, reference, body, prayer }) => {
    const [citation] = findCitations(reference);
    if (!citation) throw new Error(`${file}: day ${day} does not start with its passage.`);
    const { book, chapter, verseStart, verseEnd } = citedPassage(citation);
    return [day, book, chapter, verseStart, verseEnd, title, body, prayer];
  });
  insertRows(db, 'INSERT INTO devotionals VALUES (?, ?, ?, ?, ?, ?, ?, ?)', rows);
}

function fillMaps(db: Database): void {
  db.exec(`
    CREATE TABLE maps (id INTEGER PRIMARY KEY, title TEXT NOT NULL, caption TEXT NOT NULL);
    CREATE TABLE chapter_maps (
      book INTEGER, chapter INTEGER, map INTEGER, PRIMARY KEY (book, chapter, map)
    ) WITHOUT ROWID`);
  for (const { number, text } of readNumberedFiles('content/maps')) {
    const { title, caption, passages } = JSON.parse(text);
    db.run('INSERT INTO maps VALUES (?, ?, ?)', [number, title, caption]);
    const rows = chaptersOfMap(passages).map(({ book, chapter }) => [book, chapter, number]);
    insertRows(db, 'INSERT INTO chapter_maps VALUES (?, ?, ?)', rows);
  }
}

writeDatabase('study', (db) => {
  fillCommentary(db);
  fillDevotionals(db);
  fillMaps(db);
});
