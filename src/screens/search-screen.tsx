import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TypedChoices } from '@/components/picker/typed-choices';
import { SearchResults } from '@/components/study/search-results';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { readTypedReference } from '@/domain/typed-reference';
import type { SearchQuery } from '@/features/search';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { Testament } from '@/types/bible';
import type { StudyRoutes } from '@/types/navigation';

const SCOPES = [undefined, 'OT', 'NT'] as const;

function Found(query: SearchQuery): ReactElement {
  const jumpToRead = useJumpToRead();
  if (!query.text.trim()) return <Notice icon="search" message={t('search.hint')} />;
  // The texts spell out their numbers, so digits suggest a reference.
  const typed = /\d/.test(query.text) ? readTypedReference(query.text) : undefined;
  if (!typed || typed.kind === 'books') return <SearchResults {...query} />;
  return (
    <View style={layout.stack}>
      <TypedChoices typed={typed} onOpen={({ passage }) => jumpToRead(passage)} />
    </View>
  );
}

export function SearchScreen({
  route,
}: NativeStackScreenProps<StudyRoutes, 'Search'>): ReactElement {
  const translationId = useTranslationId();
  const [text, setText] = useState(route.params?.text ?? '');
  const [testament, setTestament] = useState<Testament>();
  return (
    <Screen level="withinTab" surface="card" title={t('search.title')}>
      <SearchField
        label={t('search.field', { translationId })}
        value={text}
        onChangeText={setText}
        autoFocus={!route.params}
      />
      <Row role="radiogroup" wraps style={layout.gutters}>
        {SCOPES.map((scope) => (
          <Chip
            key={scope ?? 'all'}
            label={scope ? t(`testaments.${scope}`) : t('common.all')}
            isChosen={scope === testament}
            onPress={() => setTestament(scope)}
          />
        ))}
      </Row>
      <Found text={text} translationId={translationId} testament={testament} />
    </Screen>
  );
}
