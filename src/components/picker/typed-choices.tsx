import type { ReactElement } from 'react';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Button } from '@/components/ui/button';
import { bookOf } from '@/domain/chapters';
import { chapterLabel } from '@/domain/reference-labels';
import type { TypedReference } from '@/domain/typed-reference';
import { t } from '@/locales';
import type { ChapterRef, VerseRef } from '@/types/bible';

import { BookGrid } from './book-grid';

type Props = {
  text: string;
  typed: TypedReference;
  onOpen: (ref: VerseRef) => void;
  onBook: (book: number) => void;
  onSearch: () => void;
};

function shortestName(chapter: ChapterRef): string {
  const { name, chapterCount } = bookOf(chapter.book);
  return chapterCount === 1 ? name : chapterLabel(chapter);
}

/** What the picker offers for typed text: a place, a reason why not, or books and a search. */
export function TypedChoices({ text, typed, onOpen, onBook, onSearch }: Props): ReactElement {
  switch (typed.kind) {
    case 'chapter':
    case 'verse':
      return (
        <Button
          icon="book-outline"
          label={t('picker.open', { place: typed.label })}
          onPress={() => onOpen(typed.place)}
        />
      );
    case 'noSuchChapter':
      return (
        <AnnouncedText tone="danger">
          {t('picker.noSuchChapter', { book: typed.book.name, count: typed.book.chapterCount })}
        </AnnouncedText>
      );
    case 'noSuchVerse':
      return (
        <AnnouncedText tone="danger">
          {t('picker.noSuchVerse', {
            chapter: shortestName(typed.chapter),
            verses: typed.lastVerse,
          })}
        </AnnouncedText>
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
