import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { lastVerseIn } from '@/domain/mark-verses';
import { passageLabel } from '@/domain/reference-labels';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { TranslatedPassage } from '@/types/notes';

type Props = {
  passage: TranslatedPassage;
  onChange: (passage: Passage) => void;
  onClose: () => void;
};

/** Moves the ends of a note's range. One end pushes the other along when it meets it. */
export function RangeSheet({ passage, onChange, onClose }: Props): ReactElement {
  const { translationId, book, chapter, verseStart, verseEnd } = passage;
  const limits = { min: 1, max: lastVerseIn(translationId, passage) };
  return (
    <Sheet title={passageLabel(passage)} onClose={onClose}>
      <Card>
        <Stepper
          label={t('notes.firstVerse')}
          value={verseStart}
          {...limits}
          onChange={(verse) =>
            onChange({ book, chapter, verseStart: verse, verseEnd: Math.max(verse, verseEnd) })
          }
        />
        <Stepper
          label={t('notes.lastVerse')}
          value={verseEnd}
          {...limits}
          onChange={(verse) =>
            onChange({ book, chapter, verseStart: Math.min(verse, verseStart), verseEnd: verse })
          }
        />
      </Card>
    </Sheet>
  );
}
