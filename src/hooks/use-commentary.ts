import { type UseQueryResult, useQuery } from '@tanstack/react-query';

import { useFeatures } from '@/contexts/features-context';
import type { ChapterRef } from '@/types/bible';
import type { CommentarySection } from '@/types/study';

export function useCommentary({ book, chapter }: ChapterRef): UseQueryResult<CommentarySection[]> {
  const { study } = useFeatures();
  return useQuery({
    queryKey: ['commentary', book, chapter],
    queryFn: () => study.loadCommentary({ book, chapter }),
  });
}
