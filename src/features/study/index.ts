import { getDayOfYear } from 'date-fns/getDayOfYear';

import { selectDevotional, selectIntroduction, selectMaps, selectSections } from '@/db/study';
import type { ChapterRef } from '@/types/bible';
import type { OpenContent } from '@/types/database';
import type { CommentarySection, Devotional, MapItem } from '@/types/study';

export type Study = {
  loadIntroduction(book: number): Promise<string>;
  loadCommentary(chapter: ChapterRef): Promise<CommentarySection[]>;
  /** The entry for the local date's day of the year. */
  loadDevotional(date: Date): Promise<Devotional>;
  loadMaps(): Promise<MapItem[]>;
};

export function createStudy(openContent: OpenContent): Study {
  return {
    loadIntroduction: async (book) => selectIntroduction(await openContent('study'), book),
    loadCommentary: async (chapter) => selectSections(await openContent('study'), chapter),
    loadDevotional: async (date) =>
      selectDevotional(await openContent('study'), getDayOfYear(date)),
    loadMaps: async () => selectMaps(await openContent('study')),
  };
}
