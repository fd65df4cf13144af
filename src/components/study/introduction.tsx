import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';

import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { useFeatures } from '@/contexts/features-context';
import { useBookType } from '@/hooks/use-book-type';
import type { Passage } from '@/types/bible';

import { Prose } from './prose';
import { StudyScroll } from './study-scroll';

type Props = { book: number; footer?: ReactNode; onPassage: (passage: Passage) => void };

export function Introduction({ book, footer, onPassage }: Props): ReactElement {
  const { study } = useFeatures();
  const type = useBookType();
  const query = useQuery({
    queryKey: ['introduction', book],
    queryFn: () => study.loadIntroduction(book),
  });
  return (
    <Loaded query={query}>
      {(body) => (
        <StudyScroll name="introduction" contentContainerStyle={[layout.stack, layout.belowField]}>
          <Prose body={body} type={type} onPassage={onPassage} />
          {footer}
        </StudyScroll>
      )}
    </Loaded>
  );
}
