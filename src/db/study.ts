import type { ChapterRef, Passage } from '@/types/bible';
import type { Database } from '@/types/database';
import type { CommentarySection, Devotional, MapItem } from '@/types/study';

const PASSAGE_COLUMNS = 'book, chapter, verse_start AS verseStart, verse_end AS verseEnd';

export async function selectIntroduction(db: Database, book: number): Promise<string> {
  const [{ body }] = await db.query<{ body: string }>(
    'SELECT body FROM introductions WHERE book = ?',
    [book],
  );
  return body;
}

export function selectSections(
  db: Database,
  { book, chapter }: ChapterRef,
): Promise<CommentarySection[]> {
  return db.query(
    `SELECT ${PASSAGE_COLUMNS}, title, body FROM commentary
     WHERE book = ? AND chapter = ? ORDER BY verse_start`,
    [book, chapter],
  );
}

export async function selectDevotional(db: Database, dayOfYear: number): Promise<Devotional> {
  const [{ title, body, ...passage }] = await db.query<Passage & { title: string; body: string }>(
    `SELECT ${PASSAGE_COLUMNS}, title, body FROM devotionals WHERE day = ?`,
    [dayOfYear],
  );
  return { dayOfYear, title, passage, body };
}

export function selectMaps(db: Database): Promise<MapItem[]> {
  return db.query('SELECT id, title, caption FROM maps ORDER BY id');
}

export function selectChapterMaps(db: Database, { book, chapter }: ChapterRef): Promise<MapItem[]> {
  return db.query(
    `SELECT id, title, caption FROM chapter_maps JOIN maps ON id = map
     WHERE book = ? AND chapter = ? ORDER BY id`,
    [book, chapter],
  );
}
