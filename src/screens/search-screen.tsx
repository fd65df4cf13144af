import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { TypedChoices } from '@/components/picker/typed-choices';
import { SearchResults } from '@/components/search/search-results';
import { layout } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { TabStrip } from '@/components/ui/tab-strip';
import { readTypedReference } from '@/domain/typed-reference';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { Testament } from '@/types/bible';
import type { StudyRoutes } from '@/types/navigation';

const SCOPES = ['all', 'OT', 'NT'] as const;

function Found({ text }: { text: string }): ReactElement {
  const translationId = useTranslationId();
  const jumpToRead = useJumpToRead();
  const [scope, setScope] = useState<Testament | 'all'>('all');
  const testament = scope === 'all' ? undefined : scope;
  const typed = readTypedReference(text);

  if (typed.kind !== 'books') {
    return (
      <ScrollView
        contentContainerStyle={[layout.stack, layout.belowField]}
        keyboardShouldPersistTaps="handled">
        <TypedChoices typed={typed} onOpen={({ passage }) => jumpToRead(passage)} />
      </ScrollView>
    );
  }
  return (
    <>
      <TabStrip
        tabs={SCOPES}
        chosen={scope}
        labelOf={(each) => (each === 'all' ? t('common.all') : t(`testaments.${each}`))}
        onChoose={setScope}
      />
      {text.trim() ? (
        <SearchResults text={text} translationId={translationId} testament={testament} />
      ) : (
        <Notice icon="search" message={t('search.hint')} />
      )}
    </>
  );
}

function SearchForm({ startingText = '' }: { startingText?: string }): ReactElement {
  const [text, setText] = useState(startingText);
  return (
    <>
      <SearchField
        label={t('search.field')}
        value={text}
        onChangeText={setText}
        autoFocus={!startingText}
      />
      <Found text={text} />
    </>
  );
}

export function SearchScreen({
  route,
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'Search'>): ReactElement {
  const fromPicker = route.params;
  const root = useNavigation();
  const isFocused = useIsFocused();

  function goBack(): void {
    navigation.goBack();
    if (fromPicker) root.navigate('Tabs', { screen: 'Read' });
  }
  useAndroidBack(isFocused ? goBack : undefined);

  return (
    <Screen level="withinTab" surface="card" title={t('search.title')} onBack={goBack}>
      {/* Each search from the picker starts afresh, even with the text that the last one began with. */}
      <SearchForm key={fromPicker?.askedAt} startingText={fromPicker?.text} />
    </Screen>
  );
}
