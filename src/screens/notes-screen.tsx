import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { MarkFilters } from '@/components/notes/mark-filters';
import { MarkList } from '@/components/notes/mark-list';
import { NotesLoaded } from '@/components/notes/notes-loaded';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useFeatures } from '@/contexts/features-context';
import type { MarkFilter } from '@/features/notes';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

function FilteredMarks(): ReactElement {
  const translationId = useTranslationId();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<MarkFilter>({});
  return (
    <>
      <SearchField label={t('notes.search')} value={text} onChangeText={setText} />
      <MarkFilters filter={filter} onChange={setFilter} />
      <MarkList translationId={translationId} text={text} {...filter} />
    </>
  );
}

export function NotesScreen(): ReactElement {
  const { notes } = useFeatures();
  const query = useQuery({ queryKey: ['notes', 'any'], queryFn: notes.hasMarks });
  return (
    <Screen title={t('tabs.Notes')}>
      <NotesLoaded query={query}>
        {(hasMarks) =>
          hasMarks ? (
            <FilteredMarks />
          ) : (
            <Notice icon="bookmark-outline" message={t('notes.empty')} />
          )
        }
      </NotesLoaded>
    </Screen>
  );
}
