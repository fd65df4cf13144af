import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { Keyboard, ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { BookGrid } from '@/components/picker/book-grid';
import { ChapterNumbers } from '@/components/picker/chapter-numbers';
import { TypedChoices } from '@/components/picker/typed-choices';
import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { BOOKS } from '@/constants/books';
import { useFeatures } from '@/contexts/features-context';
import { bookOf } from '@/domain/chapters';
import { firstVerseOf } from '@/domain/passages';
import { readTypedReference } from '@/domain/typed-reference';
import { useAndroidBack } from '@/hooks/use-android-back';
import { useOpeningOffset } from '@/hooks/use-opening-offset';
import { t } from '@/locales';
import type { VerseRef } from '@/types/bible';

/** Opens at the testament being read. */
function AllBooks({
  current,
  onChoose,
}: {
  current: number;
  onChoose: (book: number) => void;
}): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const openHere = useOpeningOffset(scroller);
  return (
    <ScrollView
      ref={scroller}
      contentContainerStyle={layout.stack}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}>
      <BookGrid books={BOOKS} current={current} onChoose={onChoose} onCurrentLayout={openHere} />
    </ScrollView>
  );
}

export function PickerScreen(): ReactElement {
  const { reading } = useFeatures();
  const navigation = useNavigation();
  const position = useStore(reading.store, (state) => state.position);
  const [text, setText] = useState('');
  const [book, setBook] = useState<number>();
  const showBooks = (): void => setBook(undefined);
  useAndroidBack(book ? showBooks : undefined);
  const typed = text.trim() ? readTypedReference(text) : undefined;

  function open(place: VerseRef): void {
    reading.open(place);
    navigation.goBack();
  }

  function search(): void {
    navigation.navigate(
      'Tabs',
      {
        screen: 'Study',
        params: { screen: 'Search', params: { text }, initial: false, pop: true },
      },
      { pop: true },
    );
  }

  function submit(): void {
    if (typed?.kind === 'passages' && typed.choices.length === 1)
      open(firstVerseOf(typed.choices[0].passage));
    if (typed?.kind !== 'books') return;
    if (typed.books.length === 0) search();
    if (typed.books.length === 1) setBook(typed.books[0].number);
  }

  if (book) {
    return (
      <Screen key="chapters" level="overTabs" title={bookOf(book).name} onBack={showBooks}>
        <ScrollView contentContainerStyle={layout.stack}>
          <ChapterNumbers
            book={book}
            current={book === position.book ? position.chapter : undefined}
            onChoose={(chapter) => open({ book, chapter, verse: 1 })}
          />
        </ScrollView>
      </Screen>
    );
  }

  return (
    <Screen level="overTabs" title={t('picker.title')}>
      <SearchField
        label={t('picker.field')}
        value={text}
        onChangeText={setText}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {typed ? (
        <ScrollView
          contentContainerStyle={[layout.stack, layout.belowField]}
          keyboardShouldPersistTaps="handled">
          {typed.kind === 'books' ? (
            <>
              <BookGrid books={typed.books} onChoose={setBook} />
              <Button
                kind="secondary"
                icon="search"
                label={t('picker.searchFor', { text: text.trim() })}
                onPress={search}
              />
            </>
          ) : (
            <TypedChoices typed={typed} onOpen={({ passage }) => open(firstVerseOf(passage))} />
          )}
        </ScrollView>
      ) : (
        <AllBooks current={position.book} onChoose={setBook} />
      )}
    </Screen>
  );
}
