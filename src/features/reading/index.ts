import { z } from 'zod';
import { type StoreApi, createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { TRANSLATION_IDS } from '@/constants/translations';
import type { SavedValue } from '@/db/saved-value';
import { isSameChapter } from '@/domain/chapters';
import { passageOf } from '@/domain/passages';
import { openingVerse, verseExists } from '@/domain/verse-numbering';
import type { Analytics } from '@/types/analytics';
import type { ChapterRef, Passage, ReadingPosition, TranslationId, VerseRef } from '@/types/bible';

export type ReadingState = {
  /** The verse at the top of the page, or the one being spoken while the page follows. */
  position: ReadingPosition;
  /** Counts the moves that lay out a fresh page, as scrolling and swiping do not. */
  arrivals: number;
  /** The verses that the last jump was for, which the page marks for a moment. */
  sought: Passage | null;
  /** Where the reader was before each jump, the latest last. */
  trail: ReadingPosition[];
  /** The page just swiped away, which keeps its place in case the reader swipes back. */
  turnedFrom: VerseRef | null;
  isFollowingSpeech: boolean;
};

export type Reading = {
  store: StoreApi<ReadingState>;
  /** A place that the reader chose to move to, so there is nowhere to go back to. */
  open(ref: VerseRef): void;
  /** A look at another place, with a way back. */
  jump(to: ReadingPosition, sought?: Passage): void;
  goBack(): void;
  forgetTrail(): void;
  forgetSought(): void;
  turnTo(chapter: ChapterRef): void;
  scrollTo(verse: number): void;
  /** Moves with read-aloud, until the reader makes any move of their own. */
  follow(spoken: VerseRef): void;
  switchTranslation(translationId: TranslationId): void;
};

const POSITION = z
  .object({
    translationId: z.literal(TRANSLATION_IDS).catch('WEB'),
    book: z.int(),
    chapter: z.int(),
    verse: z.int().catch(1),
  })
  .refine(verseExists)
  .catch({ translationId: 'WEB', book: 1, chapter: 1, verse: 1 });

export async function loadReading(saved: SavedValue, analytics: Analytics): Promise<Reading> {
  const restored = POSITION.parse(await saved.load());
  const store = createStore<ReadingState>(() => ({
    position: restored,
    arrivals: 0,
    sought: null,
    trail: [],
    turnedFrom: null,
    isFollowingSpeech: false,
  }));
  store.subscribe(({ position }, before) => {
    if (!shallow(position, before.position)) saved.save(position);
  });

  function move(to: Partial<ReadingPosition>, changes: Partial<ReadingState> = {}): void {
    const { translationId, book, chapter, verse } = { ...store.getState().position, ...to };
    store.setState({
      position: { translationId, book, chapter, verse },
      isFollowingSpeech: false,
      ...changes,
    });
  }

  function arrive(at: Partial<ReadingPosition>, changes: Partial<ReadingState> = {}): void {
    move(at, {
      arrivals: store.getState().arrivals + 1,
      sought: null,
      turnedFrom: null,
      ...changes,
    });
  }

  return {
    store,
    open: (ref) => arrive(ref, { trail: [], sought: ref.verse > 1 ? passageOf(ref) : null }),
    jump(to, sought) {
      const { position, trail } = store.getState();
      arrive(to, {
        sought: sought ?? null,
        trail: shallow(position, to) ? trail : [...trail, position],
      });
    },
    goBack() {
      const { trail } = store.getState();
      if (trail.length > 0) arrive(trail[trail.length - 1], { trail: trail.slice(0, -1) });
    },
    forgetTrail: () => store.setState({ trail: [] }),
    forgetSought: () => store.setState({ sought: null }),
    turnTo(chapter) {
      const { position, turnedFrom } = store.getState();
      move({ ...chapter, verse: openingVerse(chapter, turnedFrom) }, { turnedFrom: position });
    },
    scrollTo: (verse) => move({ verse }),
    follow(spoken) {
      const go = isSameChapter(spoken, store.getState().position) ? move : arrive;
      go(spoken, { isFollowingSpeech: true });
    },
    switchTranslation(translationId) {
      if (translationId === store.getState().position.translationId) return;
      arrive({ translationId });
      analytics.track({ name: 'translation_switched' });
    },
  };
}
