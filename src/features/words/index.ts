import { selectEntry } from '@/db/dictionary';
import { selectChapterUses } from '@/db/word-uses';
import { toTags } from '@/domain/words/tags';
import { toTextParts } from '@/domain/words/text-parts';
import type { Bible } from '@/features/bible';
import type { ChapterRef, Passage, VerseRef } from '@/types/bible';
import type { OpenContent } from '@/types/database';
import type {
  ChapterTags,
  PassageWord,
  StrongsId,
  WordEntry,
  WordSummary,
  WordVersesQuery,
} from '@/types/words';

import { loadPassageWords } from './passage-words';
import { searchDictionary } from './search-dictionary';
import { type WordVersesPage, loadVersesPage } from './verses-page';

export type Words = {
  /** Offsets count into the KJV's text. */
  loadTags(chapter: ChapterRef): Promise<ChapterTags>;
  /** In the KJV's order, whichever translation numbers the passage. */
  loadPassageWords(passage: Passage): Promise<PassageWord[]>;
  /** Null if there is no such number. */
  loadEntry(id: StrongsId): Promise<WordEntry | null>;
  /** KJV verses in Bible order. Pass a page's `next` to get the page after it. */
  loadVerses(query: WordVersesQuery, after?: VerseRef): Promise<WordVersesPage>;
  /** Best match first. */
  search(typed: string): Promise<WordSummary[]>;
};

type Dependencies = { openContent: OpenContent; bible: Bible };

export function createWords({ openContent, bible }: Dependencies): Words {
  return {
    async loadTags(chapter) {
      const verses = await selectChapterUses(await openContent('words'), chapter);
      return Object.fromEntries(verses.map(({ ref, uses }) => [ref.verse, toTags(uses)]));
    },
    async loadPassageWords(passage) {
      return loadPassageWords(await openContent('words'), bible, passage);
    },
    async loadEntry(id) {
      const entry = await selectEntry(await openContent('words'), id);
      if (!entry) return null;
      return {
        ...entry,
        definition: toTextParts(entry.definition),
        kjvUsage: toTextParts(entry.kjvUsage),
      };
    },
    async loadVerses(query, after) {
      return loadVersesPage(await openContent('words'), bible, query, after);
    },
    async search(typed) {
      const found = await searchDictionary(await openContent('words'), typed);
      return found.map((word) => ({ ...word, definition: toTextParts(word.definition) }));
    },
  };
}
