import type { Database } from 'node-sqlite3-wasm';

import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import { searchTable } from '@/db/verse-search';
import { searchablePhrases } from '@/domain/search-terms';

import { insertRows } from './insert-rows';
import { readTranslation } from './usfm';
import { writeDatabase } from './write-database';

function fill(db: Database): void {
  for (const translationId of TRANSLATION_IDS) {
    const table = searchTable(translationId);
    // The texts are in bible.db and results come in Bible order, so the index holds only words.
    db.exec(`CREATE VIRTUAL TABLE ${table} USING fts5(parted, joined, content='', columnsize=0)`);
    const rows = readTranslation(translationId).map((verse) => {
      const [parted, joined = []] = searchablePhrases(verse.text);
      return [toVerseKey(verse), parted.join(' '), joined.join(' ')];
    });
    insertRows(db, `INSERT INTO ${table} (rowid, parted, joined) VALUES (?, ?, ?)`, rows);
    db.exec(`INSERT INTO ${table} (${table}) VALUES ('optimize')`);
  }
}

writeDatabase('search', fill);
