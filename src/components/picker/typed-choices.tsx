import type { ReactElement } from 'react';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Button } from '@/components/ui/button';
import { bookOf } from '@/domain/chapters';
import { chapterLabel } from '@/domain/reference-labels';
import type { MissingPassage, TypedPassage, TypedReference } from '@/domain/typed-reference';
import { lastVerseOf } from '@/domain/verse-numbering';
import { t } from '@/locales';

type Props = {
  typed: Exclude<TypedReference, { kind: 'books' }>;
  onOpen: (choice: TypedPassage) => void;
};

function whyMissing(miss: MissingPassage): string {
  const { name, chapterCount } = bookOf(miss.book);
  if (miss.lacks === 'chapter')
    return t('picker.noSuchChapter', { book: name, count: chapterCount });
  const chapter = chapterCount === 1 ? name : chapterLabel(miss);
  return t('picker.noSuchVerse', { chapter, verses: lastVerseOf(miss) });
}

/** The passages that a typed reference could mean, or why there is none. */
export function TypedChoices({ typed, onOpen }: Props): ReactElement | ReactElement[] {
  if (typed.kind === 'missing') {
    return <AnnouncedText tone="danger">{typed.misses.map(whyMissing).join('\n')}</AnnouncedText>;
  }
  return typed.choices.map((choice) => (
    <Button
      key={choice.label}
      kind={typed.choices.length === 1 ? 'primary' : 'secondary'}
      icon="book-outline"
      label={t('picker.open', { place: choice.label })}
      onPress={() => onOpen(choice)}
    />
  ));
}
