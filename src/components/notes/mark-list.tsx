import { type ReactElement, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { ResultList } from '@/components/ui/result-list';
import { useFeatures } from '@/contexts/features-context';
import type { ListedMark, MarkQuery } from '@/features/notes';
import { usePages } from '@/hooks/use-pages';
import { useToday } from '@/hooks/use-today';
import { t } from '@/locales';
import type { MarkCursor } from '@/types/notes';

import { MarkCard } from './mark-card';
import { MarkOptions } from './mark-options';
import { NotesLoaded } from './notes-loaded';

export function MarkList(filter: MarkQuery): ReactElement {
  const { notes } = useFeatures();
  const today = useToday();
  const [markInHand, setMarkInHand] = useState<ListedMark>();
  const query = usePages(['notes', 'list', filter], (cursor?: MarkCursor) =>
    notes.listMarks(filter, cursor),
  );

  return (
    <>
      <NotesLoaded query={query}>
        {({ pages }) =>
          pages[0].items.length === 0 ? (
            <Notice icon="search" message={t('notes.noneMatch')} />
          ) : (
            <ResultList
              subject={JSON.stringify(filter)}
              paging={query}
              data={pages.flatMap(({ items }) => items)}
              keyExtractor={({ kind, id }) => kind + id}
              getItemType={({ kind }) => kind}
              renderItem={({ item }) => (
                <MarkCard mark={item} today={today} onMore={setMarkInHand} />
              )}
            />
          )
        }
      </NotesLoaded>
      {markInHand && <MarkOptions mark={markInHand} onClose={() => setMarkInHand(undefined)} />}
    </>
  );
}
