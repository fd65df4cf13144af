import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { TRANSLATIONS } from '@/constants/translations';
import { useFeatures } from '@/contexts/features-context';
import { useBookTypeAt } from '@/hooks/use-book-type';
import { useChapter } from '@/hooks/use-chapter';
import { useLatestWhile } from '@/hooks/use-latest-while';
import { useIsScreenReaderOn } from '@/hooks/use-screen-reader';
import { useSetting } from '@/hooks/use-setting';
import type { TranslationId } from '@/types/bible';

import { ChapterPager } from './chapter-pager';
import type { PageActions, PageMode } from './row-props';

const SOUGHT_MARK_MS = 2500;

function usePageMode(translationId: TranslationId): PageMode {
  const showStrongs = useSetting('showStrongs');
  const isScreenReaderOn = useIsScreenReaderOn();
  if (showStrongs && TRANSLATIONS[translationId].hasStrongs) return 'strongs';
  return isScreenReaderOn ? 'screenReader' : 'print';
}

type Props = { actions: PageActions; selectedVerse: number | undefined };

/** Keeps the reader's place: whatever changes the layout sets the page afresh at the top verse. */
export function Reader({ actions, selectedVerse }: Props): ReactElement {
  const { reading } = useFeatures();
  const isFocused = useIsFocused();
  const { width, fontScale } = useWindowDimensions();
  const latest = useStore(reading.store);
  const { isPending } = useChapter(latest.position.translationId, latest.position);

  // A hidden list cannot be scrolled into place, and the old page stays until the new text is read.
  const { position, arrivals, sought, turnedFrom } = useLatestWhile(
    latest,
    isFocused && !isPending,
  );
  const fontSize = useLatestWhile(useSetting('fontSize'), isFocused);
  const type = useBookTypeAt(fontSize);
  const mode = usePageMode(position.translationId);

  useEffect(() => {
    if (!sought) return;
    const timer = setTimeout(() => reading.forgetSought(), SOUGHT_MARK_MS);
    return () => clearTimeout(timer);
  }, [reading, sought]);

  return (
    <ChapterPager
      key={[arrivals, mode, fontSize, fontScale, width].join()}
      position={position}
      turnedFrom={turnedFrom}
      mode={mode}
      type={type}
      actions={actions}
      selectedVerse={selectedVerse}
      isInFront={isFocused}
      onTurn={reading.turnTo}
    />
  );
}
