import { selectChapterVerses, selectVerseTexts } from '@/db/verses';
import type { Chapter, ChapterRef, TranslationId, VerseRef, VerseText } from '@/types/bible';
import type { OpenContent } from '@/types/database';

export type Bible = {
  loadChapter(translationId: TranslationId, ref: ChapterRef): Promise<Chapter>;
  /** In Bible order. A verse that the translation lacks is left out. */
  loadVerses(translationId: TranslationId, refs: VerseRef[]): Promise<VerseText[]>;
};

export function createBible(openContent: OpenContent): Bible {
  return {
    async loadChapter(translationId, { book, chapter }) {
      const db = await openContent('bible');
      const verses = await selectChapterVerses(db, translationId, { book, chapter });
      return { translationId, book, chapter, verses };
    },
    async loadVerses(translationId, refs) {
      return selectVerseTexts(await openContent('bible'), translationId, refs);
    },
  };
}
