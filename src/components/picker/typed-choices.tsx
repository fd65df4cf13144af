import type { ReactElement } from 'react';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Button } from '@/components/ui/button';
import { bookOf } from '@/domain/chapters';
import { firstVerseOf } from '@/domain/passages';
import { chapterLabel, verseLabel } from '@/domain/reference-labels';
import type { MissingPassage, TypedPassage, TypedReference } from '@/domain/typed-reference';
import { isOmitted, isSameVerse, lastVerseOf, verseIn } from '@/domain/verse-numbering';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { TranslationId } from '@/types/bible';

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

/** Says so when the reader's translation does not print a verse under the numbers typed. */
function remarkOn({ passage }: TypedPassage, translationId: TranslationId): string[] {
  const ref = firstVerseOf(passage);
  const printed = verseIn(translationId, ref);
  const values = { translationId, typed: verseLabel(ref), printed: verseLabel(printed) };
  if (isOmitted(translationId, ref)) return [t('picker.omitted', values)];
  return isSameVerse(ref, printed) ? [] : [t('picker.moved', values)];
}

/** The passages that a typed reference could mean, or why there is none. */
export function TypedChoices({ typed, onOpen }: Props): ReactElement {
  const translationId = useTranslationId();
  if (typed.kind === 'missing') {
    return <AnnouncedText tone="danger">{typed.misses.map(whyMissing).join('\n')}</AnnouncedText>;
  }
  const remarks = typed.choices.flatMap((choice) => remarkOn(choice, translationId));
  return (
    <>
      {typed.choices.map((choice) => (
        <Button
          key={choice.label}
          kind={typed.choices.length === 1 ? 'primary' : 'secondary'}
          icon="book-outline"
          label={t('picker.open', { passage: choice.label })}
          onPress={() => onOpen(choice)}
        />
      ))}
      {remarks.length > 0 && <AnnouncedText tone="quiet">{remarks.join('\n')}</AnnouncedText>}
    </>
  );
}
