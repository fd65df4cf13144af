import type { ReactElement } from 'react';

import { adjacentChapter } from '@/domain/chapters';
import { chapterLabel } from '@/domain/reference-labels';
import { t } from '@/locales';
import type { ChapterRef } from '@/types/bible';

import { Button } from './button';
import { ButtonRow } from './button-row';

type Props = { from: ChapterRef; onStep: (to: ChapterRef) => void };

export function ChapterSteps({ from, onStep }: Props): ReactElement {
  const previous = adjacentChapter(from, -1);
  const next = adjacentChapter(from, 1);
  return (
    <ButtonRow>
      {previous && (
        <Button
          kind="secondary"
          label={t('common.previousChapter')}
          onPress={() => onStep(previous)}
        />
      )}
      {next && (
        <Button
          label={t('common.nextChapter', { chapter: chapterLabel(next) })}
          onPress={() => onStep(next)}
        />
      )}
    </ButtonRow>
  );
}
