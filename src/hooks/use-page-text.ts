import { useQuery } from '@tanstack/react-query';

import { useFeatures } from '@/contexts/features-context';
import type { Chapter, ChapterRef, TranslationId } from '@/types/bible';
import type { ChapterTags } from '@/types/words';

import { useChapter } from './use-chapter';

export type PageText = { chapter: Chapter; tags: ChapterTags | undefined };

type PageQuery = {
  data: PageText | undefined;
  error: unknown;
  isPending: boolean;
  refetch(): unknown;
};

/** A chapter's verses, with its Strong's tags if the page shows them. */
export function usePageText(
  translationId: TranslationId,
  { book, chapter }: ChapterRef,
  isTagged: boolean,
): PageQuery {
  const { words } = useFeatures();
  const verses = useChapter(translationId, { book, chapter });
  const tags = useQuery({
    queryKey: ['tags', book, chapter],
    queryFn: () => words.loadTags({ book, chapter }),
    enabled: isTagged,
  });
  const { data, error, isPending, refetch } = isTagged && verses.data ? tags : verses;
  return {
    data: verses.data && data && { chapter: verses.data, tags: tags.data },
    error,
    isPending,
    refetch,
  };
}
