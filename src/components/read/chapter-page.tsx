import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { Loaded } from '@/components/ui/loaded';
import { useFeatures } from '@/contexts/features-context';
import { useChapter } from '@/hooks/use-chapter';
import type { ChapterRef, TranslationId } from '@/types/bible';

import { ChapterList, type PageProps } from './chapter-list';

type Props = PageProps & { translationId: TranslationId; chapterRef: ChapterRef };

export function ChapterPage({ translationId, chapterRef, ...page }: Props): ReactElement {
  const { words } = useFeatures();
  const isTagged = page.mode === 'strongs';
  const chapterQuery = useChapter(translationId, chapterRef);
  const tagsQuery = useQuery({
    queryKey: ['tags', chapterRef],
    queryFn: () => words.loadTags(chapterRef),
    enabled: isTagged,
  });
  return (
    <Loaded query={chapterQuery}>
      {(chapter) =>
        isTagged ? (
          <Loaded query={tagsQuery}>
            {(tags) => <ChapterList chapter={chapter} tags={tags} {...page} />}
          </Loaded>
        ) : (
          <ChapterList chapter={chapter} {...page} />
        )
      }
    </Loaded>
  );
}
