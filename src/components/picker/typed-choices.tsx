import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { chapterLabel, verseLabel } from '@/domain/reference-labels';
import type { TypedReference } from '@/domain/typed-reference';
import { t } from '@/locales';
import type { VerseRef } from '@/types/bible';

import { BookGrid } from './book-grid';

type Props = {
  text: string;
  typed: TypedReference;
  onOpen: (ref: VerseRef) => void;
  onBook: (book: number) => void;
  onSearch: () => void;
};

/** What the picker offers for typed text: a place, a reason why not, or books and a search. */
export function TypedChoices({ text, typed, onOpen, onBook, onSearch }: Props): ReactElement {
  switch (typed.kind) {
    case 'chapter':
    case 'verse': {
      const place = typed.kind === 'verse' ? verseLabel(typed.place) : chapterLabel(typed.place);
      return (
        <Button
          icon="book-outline"
          label={t('picker.open', { place })}
          onPress={() => onOpen(typed.place)}
        />
      );
    }
    case 'noSuchChapter':
      return (
        <Text role="alert" tone="danger">
          {t('picker.noSuchChapter', { book: typed.book.name, count: typed.book.chapterCount })}
        </Text>
      );
    case 'noSuchVerse':
      return (
        <Text role="alert" tone="danger">
          {t('picker.noSuchVerse', {
            chapter: chapterLabel(typed.chapter),
            verses: typed.lastVerse,
          })}
        </Text>
      );
    case 'books':
      return (
        <>
          <BookGrid books={typed.books} onChoose={onBook} />
          <Button
            kind="secondary"
            icon="search"
            label={t('picker.searchFor', { text })}
            onPress={onSearch}
          />
        </>
      );
  }
}
