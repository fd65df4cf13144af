import { useNavigation } from '@react-navigation/native';
import { type ComponentProps, type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { AllBooks } from '@/components/picker/all-books';
import { BookGrid } from '@/components/picker/book-grid';
import { ChapterNumbers } from '@/components/picker/chapter-numbers';
import { RecentPlaces } from '@/components/picker/recent-places';
import { TypedChoices } from '@/components/picker/typed-choices';
import { Button } from '@/components/ui/button';
import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { useFeatures } from '@/contexts/features-context';
import { bookOf } from '@/domain/chapters';
import { firstVerseOf } from '@/domain/passages';
import { type TypedPassage, readTypedReference } from '@/domain/typed-reference';
import { useAndroidBack } from '@/hooks/use-android-back';
import { t } from '@/locales';
import type { Passage, ReadingPosition, VerseRef } from '@/types/bible';

/** Opens at the chapter being read. */
function AllChapters(props: ComponentProps<typeof ChapterNumbers>): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [openingY, setOpeningY] = useState(0);
  useEffect(() => {
    scroller.current?.scrollTo({ y: openingY, animated: false });
  }, [openingY]);
  return (
    <ScrollView ref={scroller} contentContainerStyle={layout.stack}>
      <ChapterNumbers {...props} opening={{ value: props.current, onOffset: setOpeningY }} />
    </ScrollView>
  );
}

export function PickerScreen(): ReactElement {
  const { reading } = useFeatures();
  const navigation = useNavigation();
  const position = useStore(reading.store, (state) => state.position);
  const [text, setText] = useState('');
  const [book, setBook] = useState(position.book);
  const [step, setStep] = useState<'books' | 'chapters'>('books');
  const showBooks = (): void => setStep('books');
  useAndroidBack(step === 'chapters' ? showBooks : undefined);
  const typed = text.trim() ? readTypedReference(text) : undefined;

  function showChapters(chosen: number): void {
    setBook(chosen);
    setStep('chapters');
  }

  function open(at: VerseRef | ReadingPosition, sought?: Passage): void {
    reading.open(at, sought);
    navigation.goBack();
  }

  function openTyped({ passage, isWholeChapter }: TypedPassage): void {
    open(firstVerseOf(passage), isWholeChapter ? undefined : passage);
  }

  function search(): void {
    const params = { text, askedAt: Date.now() };
    navigation.navigate(
      'Tabs',
      { screen: 'Study', params: { screen: 'Search', params, initial: false, pop: true } },
      { pop: true },
    );
  }

  function submit(): void {
    if (typed?.kind === 'passages' && typed.choices.length === 1) openTyped(typed.choices[0]);
    if (typed?.kind !== 'books') return;
    if (typed.books.length === 0) search();
    if (typed.books.length === 1) showChapters(typed.books[0].number);
  }

  if (step === 'chapters') {
    return (
      <Screen key="chapters" level="overTabs" title={bookOf(book).name} onBack={showBooks}>
        <AllChapters
          book={book}
          current={book === position.book ? position.chapter : undefined}
          onChoose={(chapter) => open({ book, chapter, verse: 1 })}
        />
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
              <BookGrid books={typed.books} onChoose={showChapters} />
              <Button
                kind="secondary"
                icon="search"
                label={t('picker.searchFor', { text: text.trim() })}
                onPress={search}
              />
            </>
          ) : (
            <TypedChoices typed={typed} onOpen={openTyped} />
          )}
        </ScrollView>
      ) : (
        <>
          <RecentPlaces onOpen={open} />
          <AllBooks current={position.book} opensAt={book} onChoose={showChapters} />
        </>
      )}
    </Screen>
  );
}
