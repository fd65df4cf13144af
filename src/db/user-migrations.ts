/**
 * Entry N takes the user database from version N to N + 1. Phones have already run the released
 * entries, so change the schema by adding one.
 */
export const USER_MIGRATIONS = [
  `CREATE TABLE notes (
     id TEXT PRIMARY KEY,
     book INTEGER NOT NULL,
     chapter INTEGER NOT NULL,
     verse_start INTEGER NOT NULL,
     verse_end INTEGER NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     search_text TEXT NOT NULL,
     text TEXT NOT NULL
   ) STRICT;
   CREATE INDEX notes_by_chapter ON notes (book, chapter);
   CREATE INDEX notes_by_age ON notes (created_at, id);

   CREATE TABLE highlights (
     id TEXT PRIMARY KEY,
     translation TEXT NOT NULL,
     book INTEGER NOT NULL,
     chapter INTEGER NOT NULL,
     verse INTEGER NOT NULL,
     colour TEXT NOT NULL,
     created_at TEXT NOT NULL,
     updated_at TEXT NOT NULL,
     search_text TEXT NOT NULL,
     UNIQUE (translation, book, chapter, verse)
   ) STRICT;
   CREATE INDEX highlights_by_age ON highlights (created_at, id);
   CREATE INDEX highlights_by_colour ON highlights (colour, created_at, id);`,

  // In order of `created_at` and `position`, verses that were highlighted together are neighbours.
  `ALTER TABLE highlights DROP COLUMN search_text;
   ALTER TABLE highlights ADD COLUMN position TEXT
     AS (printf('%s%02d%03d%03d', translation, book, chapter, verse));
   DROP INDEX highlights_by_age;
   DROP INDEX highlights_by_colour;
   CREATE INDEX highlights_by_age ON highlights (created_at, position, colour);`,

  // Version 1 imported years past 9999, which it stored with a sign and could not read again.
  `UPDATE notes SET created_at = strftime('%Y-%m-%dT%H:%M:%fZ') WHERE created_at < '0';
   UPDATE notes SET updated_at = created_at WHERE updated_at < '0';
   UPDATE highlights SET created_at = strftime('%Y-%m-%dT%H:%M:%fZ') WHERE created_at < '0';
   UPDATE highlights SET updated_at = created_at WHERE updated_at < '0';`,
];
