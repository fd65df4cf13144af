import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { useFeatures } from '@/contexts/features-context';
import type { Chapter, ChapterRef, TranslationId } from '@/types/bible';

export function useChapter(
  translationId: TranslationId,
  { book, chapter }: ChapterRef,
): UseQueryResult<Chapter> {
  const { bible } = useFeatures();
  return useQuery({
    queryKey: ['chapter', translationId, book, chapter],
    queryFn: () => bible.loadChapter(translationId, { book, chapter }),
  });
}
