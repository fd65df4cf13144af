import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useFeatures } from '@/contexts/features-context';
import { t } from '@/locales';
import type { Sleep, SleepChoice } from '@/types/speech';

const CHOICES: (SleepChoice | null)[] = [null, 'endOfChapter', 15, 30, 60];

function choiceLabel(choice: SleepChoice | null): string {
  if (typeof choice === 'number') return t('speech.sleep.minutes', { minutes: choice });
  return t(`speech.sleep.${choice ?? 'off'}`);
}

function timeLeft(sleep: Sleep): string {
  if (sleep.choice === 'endOfChapter') return t('speech.sleep.chapterLeft');
  // The last verse may run on past the time.
  return t('speech.sleep.minutesLeft', { minutes: Math.max(1, Math.ceil(sleep.minutesLeft)) });
}

export function SleepTimerButton(): ReactElement {
  const { speech } = useFeatures();
  const sleep = useStore(speech.store, (state) => state.sleep);
  const [isChoosing, setIsChoosing] = useState(false);
  const open = (): void => setIsChoosing(true);

  function choose(choice: SleepChoice | null): void {
    speech.setSleepTimer(choice);
    setIsChoosing(false);
  }

  return (
    <>
      {sleep ? (
        <Chip
          icon="moon"
          text={timeLeft(sleep)}
          label={t('speech.sleep.change', { timeLeft: timeLeft(sleep) })}
          onPress={open}
          style={styles.chip}
        />
      ) : (
        <IconButton icon="moon-outline" label={t('speech.sleep.title')} onPress={open} />
      )}
      {isChoosing && (
        <Sheet title={t('speech.sleep.title')} onClose={() => setIsChoosing(false)}>
          {CHOICES.map((choice, index) => (
            <ListRow
              key={index}
              label={choiceLabel(choice)}
              isChosen={choice === (sleep?.choice ?? null)}
              isFirst={index === 0}
              onPress={() => choose(choice)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { marginRight: 10 },
});
