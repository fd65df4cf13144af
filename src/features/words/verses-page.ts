import { selectVerseCount } from '@/db/dictionary';
import { toVerseKey } from '@/db/verse-key';
import { selectEntryUses } from '@/db/word-uses';
import { marksOf } from '@/domain/words/tags';
import type { Bible } from '@/features/bible';
import type { VerseRef } from '@/types/bible';
import type { Database } from '@/types/database';
import type { WordVerse, WordVersesQuery } from '@/types/words';

export type WordVersesCursor = { after: VerseRef; listed: number; total: number };
export type WordVersesPage = { total: number; verses: WordVerse[]; next?: WordVersesCursor };

/** The sheet opens with room for a few verses under the entry, so it waits for no more than that. */
const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 30;

export async function loadVersesPage(
  db: Database,
  bible: Bible,
  query: WordVersesQuery,
  cursor?: WordVersesCursor,
): Promise<WordVersesPage> {
  const [total, found] = await Promise.all([
    cursor?.total ?? selectVerseCount(db, query),
    selectEntryUses(db, query, cursor ? PAGE_SIZE : FIRST_PAGE_SIZE, cursor?.after),
  ]);
  const refs = found.map(({ ref }) => ref);
  const loaded = await bible.loadVerses('KJV', refs);
  const texts = new Map(loaded.map((verse) => [toVerseKey(verse), verse.text]));
  const verses = found.map(({ ref, uses, title }) => ({
    ...ref,
    text: title ?? texts.get(toVerseKey(ref))!,
    marks: marksOf(uses, query.renderingId),
  }));
  const listed = (cursor?.listed ?? 0) + verses.length;
  return {
    total,
    verses,
    next: listed < total ? { after: refs[refs.length - 1], listed, total } : undefined,
  };
}
