import type { ReactElement } from 'react';

import { CommentarySheet } from '@/components/study/commentary-sheet';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { UnlockGate } from '@/components/unlock-gate';
import { WordSheet } from '@/components/words/word-sheet';
import { useFeatures } from '@/contexts/features-context';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { ReadingPosition, VerseRef } from '@/types/bible';

import { TranslationChoices } from './translation-choices';
import { VerseSheet } from './verse-sheet';

export type ReadSheet =
  | { kind: 'verse'; position: ReadingPosition }
  | { kind: 'commentary'; at: VerseRef }
  | { kind: 'word'; strongsIds: string[] }
  | { kind: 'translation' }
  | { kind: 'lockedListening' };

type Props = { sheet: ReadSheet; onChange: (sheet: ReadSheet | null) => void };

export function ReadSheets({ sheet, onChange }: Props): ReactElement {
  const { reading, listening } = useFeatures();
  const translationId = useTranslationId();
  const close = (): void => onChange(null);

  switch (sheet.kind) {
    case 'verse':
      return (
        <VerseSheet
          position={sheet.position}
          onCommentary={() => onChange({ kind: 'commentary', at: sheet.position })}
          onClose={close}
        />
      );
    case 'commentary':
      return <CommentarySheet at={sheet.at} onClose={close} />;
    case 'word':
      return <WordSheet strongsIds={sheet.strongsIds} onClose={close} />;
    case 'translation':
      return (
        <Sheet title={t('translations.title')} onClose={close}>
          <TranslationChoices
            chosen={translationId}
            onChoose={(id) => {
              reading.switchTranslation(id);
              close();
            }}
          />
        </Sheet>
      );
    case 'lockedListening':
      return (
        <Sheet title={t('read.readAloud')} onClose={close}>
          <UnlockGate>
            <Button
              icon="play"
              label={t('speech.play')}
              onPress={() => {
                listening.start();
                close();
              }}
            />
          </UnlockGate>
        </Sheet>
      );
  }
}
