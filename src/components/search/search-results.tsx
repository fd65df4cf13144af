import type { ReactElement } from 'react';

import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { ResultList } from '@/components/ui/result-list';
import { useFeatures } from '@/contexts/features-context';
import { resultRows } from '@/domain/search/result-rows';
import { usePages } from '@/hooks/use-pages';
import { t } from '@/locales';
import type { SearchCursor, SearchQuery } from '@/types/search';

import { ResultRowView } from './result-row-view';

export function SearchResults(sought: SearchQuery): ReactElement {
  const { search } = useFeatures();
  const paging = usePages(['search', sought], (cursor?: SearchCursor) =>
    search.find(sought, cursor),
  );

  return (
    <Loaded query={paging}>
      {({ pages }) => {
        // Until the new results arrive, these are still those of the query before.
        const { query } = pages[0];
        const rows = resultRows(pages);
        return rows.length === 0 ? (
          <Notice
            icon="search"
            title={t('search.noneTitle')}
            message={t(query.testament ? 'search.noneInTestament' : 'search.noneMessage')}
          />
        ) : (
          <ResultList
            subject={JSON.stringify(query)}
            paging={paging}
            data={rows}
            getItemType={({ kind }) => kind}
            renderItem={({ item }) => <ResultRowView row={item} firstPage={pages[0]} />}
          />
        );
      }}
    </Loaded>
  );
}
