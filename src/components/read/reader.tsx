import { type ReactElement, useEffect } from 'react';
import { useStore } from 'zustand';

import { TRANSLATIONS } from '@/constants/translations';
import { useFeatures } from '@/contexts/features-context';
import { passageOf } from '@/domain/passages';
import { selectionOf } from '@/domain/selection';
import { useBookTypeAt } from '@/hooks/use-book-type';
import { useIsSeen } from '@/hooks/use-is-seen';
import { useLatestWhile } from '@/hooks/use-latest-while';
import { usePageText } from '@/hooks/use-page-text';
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

function usePageActions(): PageActions {
  const { reading, speech, listening } = useFeatures();
  return {
    pressVerse(ref) {
      const isListening = speech.store.getState().status === 'playing';
      if (isListening && !reading.store.getState().sheet) listening.start(ref);
      else reading.select(ref);
    },
    openNotes: (ref) => reading.showSheet({ kind: 'verse', passage: passageOf(ref) }),
    openWord: (strongsIds) => reading.showSheet({ kind: 'word', strongsIds }),
    openChapter: (chapter) => reading.open({ ...chapter, verse: 1 }),
    turnTo: reading.turnTo,
    show: listening.show,
    scrollTo: listening.scrollTo,
  };
}

/** Joins the page to what is being read and spoken. */
export function Reader({ cover }: { cover: number }): ReactElement {
  const { reading, speech } = useFeatures();
  const isSeen = useIsSeen();
  const latest = useStore(reading.store);
  const { translationId } = latest.position;
  const latestMode = usePageMode(translationId);
  const { isPending } = usePageText(translationId, latest.position, latestMode === 'strongs');

  // The page holds still while nobody sees it, and until the text that replaces it has been read.
  const isLive = isSeen && !isPending;
  const { position, arrivals, turnedFrom, sought, sheet, isFollowingSpeech } = useLatestWhile(
    latest,
    isLive,
  );
  const voice = useLatestWhile(useStore(speech.store), isLive);
  const mode = useLatestWhile(latestMode, isLive);
  const type = useBookTypeAt(useLatestWhile(useSetting('fontSize'), isLive));
  const actions = usePageActions();

  useEffect(() => {
    if (!sought) return;
    const timer = setTimeout(() => reading.forgetSought(), SOUGHT_MARK_MS);
    return () => clearTimeout(timer);
  }, [reading, sought]);

  return (
    <ChapterPager
      position={position}
      arrivals={arrivals}
      turnedFrom={turnedFrom}
      mode={mode}
      type={type}
      actions={actions}
      isInFront={isSeen}
      sought={sought}
      selection={selectionOf(sheet)}
      selectionAlign={sheet?.kind === 'verse' ? 'nearest' : 'top'}
      cover={cover}
      spoken={voice.position}
      spokenWords={voice.words}
      isFollowingSpeech={isFollowingSpeech}
    />
  );
}
