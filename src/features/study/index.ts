import { TRANSLATION_IDS } from '@/constants/translations';
import { selectRelated } from '@/db/related';
import {
  selectChapterMaps,
  selectDevotional,
  selectIntroduction,
  selectMaps,
  selectSections,
} from '@/db/study';
import { holdsVerse, passageIn } from '@/domain/passages';
import { mergeRelated } from '@/domain/related';
import { isSameVerse, verseIn, versesIn, versesOf } from '@/domain/verse-numbering';
import type { Bible } from '@/features/bible';
import type { ChapterRef, Passage, TranslationId, VerseText } from '@/types/bible';
import type { OpenContent } from '@/types/database';
import type {
  Commentary,
  ComparedVerse,
  Devotional,
  DevotionalDay,
  MapItem,
  RelatedList,
} from '@/types/study';

export type Study = {
  loadIntroduction(book: number): Promise<string>;
  loadCommentary(chapter: ChapterRef): Promise<Commentary>;
  /** Each verse of a passage in all four translations, wherever each prints its words. */
  loadComparison(passage: Passage): Promise<ComparedVerse[]>;
  /** The best `count` of the related passages that a translation has, and how many it has in all. */
  loadRelated(translationId: TranslationId, passage: Passage, count: number): Promise<RelatedList>;
  /** A day's entry, with its passage's words in a translation. */
  loadDevotional(
    translationId: TranslationId,
    day: DevotionalDay,
  ): Promise<Devotional & { verses: VerseText[] }>;
  loadMaps(): Promise<MapItem[]>;
};

export function createStudy(openContent: OpenContent, bible: Bible): Study {
  return {
    loadIntroduction: async (book) => selectIntroduction(await openContent('study'), book),
    async loadCommentary(chapter) {
      const db = await openContent('study');
      return {
        sections: await selectSections(db, chapter),
        maps: await selectChapterMaps(db, chapter),
      };
    },
    async loadComparison(passage) {
      const refs = versesOf(passage);
      const texts = await Promise.all(TRANSLATION_IDS.map((id) => bible.loadVerses(id, refs)));
      return refs.map((at) => ({
        at,
        wordings: TRANSLATION_IDS.map((translationId, index) => {
          const ref = verseIn(translationId, at);
          return { translationId, verse: texts[index].find((verse) => isSameVerse(verse, ref)) };
        }),
      }));
    },
    async loadRelated(translationId, studied, count) {
      const refs = versesIn('KJV', studied);
      const ranked = mergeRelated(await selectRelated(await openContent('related'), refs), refs);
      const printed = ranked.flatMap((related) => {
        const passage = passageIn(translationId, related);
        return passage ? { passage, relation: related.relation } : [];
      });
      const best = printed.slice(0, count);
      const texts = await bible.loadVerses(
        translationId,
        best.flatMap(({ passage }) => versesOf(passage)),
      );
      return {
        total: printed.length,
        best: best.map(({ passage, relation }) => ({
          passage,
          relation,
          verses: texts.filter((text) => holdsVerse(passage, text)),
        })),
      };
    },
    async loadDevotional(translationId, day) {
      const devotional = await selectDevotional(await openContent('study'), day);
      const refs = versesIn(translationId, devotional.passage);
      return { ...devotional, verses: await bible.loadVerses(translationId, refs) };
    },
    loadMaps: async () => selectMaps(await openContent('study')),
  };
}
