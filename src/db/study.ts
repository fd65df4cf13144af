import type { ChapterRef, Passage } from '@/types/bible';
import type { Database } from '@/types/database';
import type { CommentarySection, Devotional, DevotionalDay, MapItem } from '@/types/study';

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

export async function selectDevotional(db: Database, day: DevotionalDay): Promise<Devotional> {
  const [{ title, body, prayer, ...passage }] = await db.query<
    Passage & Pick<Devotional, 'title' | 'body' | 'prayer'>
  >(`SELECT ${PASSAGE_COLUMNS}, title, body, prayer FROM devotionals WHERE day = ?`, [String(day)]);
  return { day, title, passage, body, prayer };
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
