import type { Database } from 'node-sqlite3-wasm';

import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import type { VerseLayout } from '@/types/bible';

import { insertRows } from './insert-rows';
import type { Recipe } from './recipe';
import { type SourceVerse, USFM_INPUTS, readTranslation } from './usfm';

function layoutOf({ heading, breaks, styles }: SourceVerse): VerseLayout {
  return {
    heading: heading && { kind: heading.kind, text: heading.text },
    breaks: breaks.length > 0 ? breaks : undefined,
    styles: styles.length > 0 ? styles : undefined,
  };
}

function fill(db: Database): void {
  db.exec(`CREATE TABLE verses (
    translation TEXT NOT NULL,
    key INTEGER NOT NULL,
    text TEXT NOT NULL,
    layout TEXT NOT NULL,
    PRIMARY KEY (translation, key)
  ) WITHOUT ROWID`);
  for (const translationId of TRANSLATION_IDS) {
    const rows = readTranslation(translationId).map((verse) => [
      translationId,
      toVerseKey(verse),
      verse.text,
      JSON.stringify(layoutOf(verse)),
    ]);
    insertRows(db, 'INSERT INTO verses VALUES (?, ?, ?, ?)', rows);
  }
}

export const BIBLE_RECIPE: Recipe = {
  name: 'bible',
  inputs: [...USFM_INPUTS, 'scripts/content/bible-database.ts'],
  fill,
};
