import { type UseQueryOptions, useQueryClient } from '@tanstack/react-query';

import { WORD_FONTS_QUERY } from '@/components/words/with-word-fonts';
import { useFeatures } from '@/contexts/features-context';
import { firstVerseOf } from '@/domain/passages';
import { verseIn } from '@/domain/verse-numbering';
import type { Study } from '@/features/study';
import type { Words } from '@/features/words';
import { useTranslationId } from '@/hooks/use-translation-id';
import type { ChapterRef, Passage, TranslationId } from '@/types/bible';
import type { Commentary, RelatedList } from '@/types/study';
import type { PassageWord } from '@/types/words';

/** How many related passages show before the rest are asked for. */
export const BEST_RELATED = 5;

export function commentaryQuery(
  study: Study,
  { book, chapter }: ChapterRef,
): UseQueryOptions<Commentary> {
  return {
    queryKey: ['commentary', book, chapter],
    queryFn: () => study.loadCommentary({ book, chapter }),
  };
}

export function relatedQuery(
  study: Study,
  translationId: TranslationId,
  passage: Passage,
  count: number,
): UseQueryOptions<RelatedList> {
  return {
    queryKey: ['related', translationId, passage, count],
    queryFn: () => study.loadRelated(translationId, passage, count),
  };
}

export function wordsQuery(words: Words, passage: Passage): UseQueryOptions<PassageWord[]> {
  return { queryKey: ['passage-words', passage], queryFn: () => words.loadPassageWords(passage) };
}

/** Reads a passage's tabs before one is chosen, so that no tap waits for a database or a font. */
export function usePrefetchStudy(passage: Passage): () => void {
  const { study, words } = useFeatures();
  const translationId = useTranslationId();
  const client = useQueryClient();

  async function prefetch(): Promise<void> {
    // The toolbar opens the sheet at the commentary, so the other reads must not hold that one up.
    await client.prefetchQuery(commentaryQuery(study, verseIn('KJV', firstVerseOf(passage))));
    void client.prefetchQuery(relatedQuery(study, translationId, passage, BEST_RELATED));
    void client.prefetchQuery(wordsQuery(words, passage));
    void client.prefetchQuery(WORD_FONTS_QUERY);
  }

  return () => requestIdleCallback(prefetch);
}
