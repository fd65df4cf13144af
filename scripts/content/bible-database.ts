import type { Database } from 'node-sqlite3-wasm';

import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import type { VerseLayout } from '@/types/bible';

import { insertRows } from './insert-rows';
import { type SourceVerse, readTranslation } from './usfm';
import { writeDatabase } from './write-database';

/** JSON leaves out what is undefined, and most verses have nothing in most lists. */
function unlessEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}

function layoutOf({ heading, breaks, styles, speakers, footnotes }: SourceVerse): VerseLayout {
  return {
    heading: heading && { kind: heading.kind, text: heading.text },
    breaks: unlessEmpty(breaks),
    styles: unlessEmpty(styles),
    speakers: unlessEmpty(speakers),
    footnotes: unlessEmpty([...(heading?.footnotes ?? []), ...footnotes]),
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

writeDatabase('bible', fill);
