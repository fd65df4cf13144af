import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { StudySheet } from '@/components/study/study-sheet';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { UnlockGate } from '@/components/unlock-gate';
import { WordSheet } from '@/components/words/word-sheet';
import { useFeatures } from '@/contexts/features-context';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';

import { TranslationChoices } from './translation-choices';
import { VerseSheet } from './verse-sheet';

type Props = { onCover: (height: number) => void };

export function ReadSheets({ onCover }: Props): ReactElement | null {
  const { reading, listening } = useFeatures();
  const translationId = useTranslationId();
  const sheet = useStore(reading.store, (state) => state.sheet);
  const close = reading.closeSheet;
  if (!sheet) return null;

  switch (sheet.kind) {
    case 'verse':
      return <VerseSheet passage={sheet.passage} onCover={onCover} />;
    case 'study':
      return <StudySheet sheet={sheet} onCover={onCover} />;
    case 'word':
      return (
        <WordSheet
          word={sheet}
          wayBack={(word) => ({ sheet: { kind: 'word', ...word } })}
          onChange={(word) => reading.showSheet({ kind: 'word', ...word })}
          onClose={close}
        />
      );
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
            <Button icon="play" label={t('speech.play')} onPress={() => listening.start()} />
          </UnlockGate>
        </Sheet>
      );
  }
}
