import { selectChapterVerses, selectVerseTexts } from '@/db/verses';
import { verseIn } from '@/domain/verse-numbering';
import type { Chapter, ChapterRef, TranslationId, VerseRef, VerseText } from '@/types/bible';
import type { OpenContent } from '@/types/database';

export type Bible = {
  loadChapter(translationId: TranslationId, ref: ChapterRef): Promise<Chapter>;
  /** In the translation's own numbering and order. A verse that it omits is left out. */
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
      const ownRefs = refs.map((ref) => verseIn(translationId, ref));
      return selectVerseTexts(await openContent('bible'), translationId, ownRefs);
    },
  };
}
