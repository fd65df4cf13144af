import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { ResultList } from '@/components/ui/result-list';
import { VerseResult } from '@/components/ui/verse-result';
import { SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { passageOf } from '@/domain/passages';
import { verseLabel } from '@/domain/reference-labels';
import type { SearchCursor, SearchQuery } from '@/features/search';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { usePages } from '@/hooks/use-pages';
import { t } from '@/locales';

export function SearchResults(sought: SearchQuery): ReactElement {
  const { search } = useFeatures();
  const jumpToRead = useJumpToRead();
  const query = usePages(['search', sought], (cursor?: SearchCursor) =>
    search.findVerses(sought, cursor),
  );
  const { translationId } = sought;

  return (
    <Loaded query={query}>
      {({ pages }) =>
        pages[0].total === 0 ? (
          <Notice
            icon="search"
            title={t('search.noneTitle')}
            message={t('search.noneMessage', { translationId })}
          />
        ) : (
          <ResultList
            subject={JSON.stringify(sought)}
            paging={query}
            data={pages.flatMap(({ verses }) => verses)}
            ListHeaderComponent={
              <AnnouncedText variant="detail" tone="quiet" style={styles.count}>
                {t('search.count', { count: pages[0].total, translationId })}
              </AnnouncedText>
            }
            renderItem={({ item }) => (
              <VerseResult
                reference={verseLabel(item)}
                text={item.text}
                marks={item.marks}
                onPress={() => jumpToRead(passageOf(item))}
              />
            )}
          />
        )
      }
    </Loaded>
  );
}

const styles = StyleSheet.create({
  count: { paddingHorizontal: SIZES.padding, paddingVertical: 8 },
});
