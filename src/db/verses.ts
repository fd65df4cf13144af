import type { ChapterRef, TranslationId, Verse, VerseRef, VerseText } from '@/types/bible';
import type { Database } from '@/types/database';

import { chapterKeyRange, fromVerseKey, toVerseKey } from './verse-key';

export async function selectChapterVerses(
  db: Database,
  translationId: TranslationId,
  chapter: ChapterRef,
): Promise<Verse[]> {
  const rows = await db.query<{ verse: number; text: string; layout: string }>(
    `SELECT key % 1000 AS verse, text, layout FROM verses
     WHERE translation = ? AND key BETWEEN ? AND ? ORDER BY key`,
    [translationId, ...chapterKeyRange(chapter)],
  );
  return rows.map(({ verse, text, layout }) => ({ verse, text, layout: JSON.parse(layout) }));
}

/** In Bible order. A verse that the translation lacks is left out. */
export async function selectVerseTexts(
  db: Database,
  translationId: TranslationId,
  refs: VerseRef[],
): Promise<VerseText[]> {
  const rows = await db.query<{ key: number; text: string }>(
    `SELECT key, text FROM verses
     WHERE translation = ? AND key IN (SELECT value FROM json_each(?)) ORDER BY key`,
    [translationId, JSON.stringify(refs.map(toVerseKey))],
  );
  return rows.map(({ key, text }) => ({ ...fromVerseKey(key), text }));
}
