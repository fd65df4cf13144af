import { toVerseKey } from '@/db/verse-key';
import { selectEntryUses } from '@/db/word-uses';
import { marksOf } from '@/domain/words/tags';
import type { Bible } from '@/features/bible';
import type { VerseRef } from '@/types/bible';
import type { Database } from '@/types/database';
import type { WordVerse, WordVersesQuery } from '@/types/words';

export type WordVersesPage = { verses: WordVerse[]; next?: VerseRef };

/** The sheet opens with room for a few verses under the entry, so it waits for no more than that. */
const FIRST_PAGE_SIZE = 8;
const PAGE_SIZE = 30;

export async function loadVersesPage(
  db: Database,
  bible: Bible,
  query: WordVersesQuery,
  after?: VerseRef,
): Promise<WordVersesPage> {
  const size = after ? PAGE_SIZE : FIRST_PAGE_SIZE;
  const withOneMore = await selectEntryUses(db, query, size + 1, after);
  const found = withOneMore.slice(0, size);
  const refs = found.map(({ ref }) => ref);
  const loaded = await bible.loadVerses('KJV', refs);
  const texts = new Map(loaded.map((verse) => [toVerseKey(verse), verse.text]));
  const verses = found.map(({ ref, uses, title }) => ({
    ...ref,
    text: title ?? texts.get(toVerseKey(ref))!,
    marks: marksOf(uses, query.renderingId),
  }));
  return { verses, next: withOneMore.length > size ? refs[size - 1] : undefined };
}
