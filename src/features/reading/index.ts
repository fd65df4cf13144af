import { type StoreApi, createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import type { SavedValue } from '@/db/saved-value';
import { chapterIndex, isSameChapter } from '@/domain/chapters';
import { firstVerseOf, passageIn, passageOf } from '@/domain/passages';
import { selectionAfterTap } from '@/domain/selection';
import { isSameVerse, openingVerse, verseIn } from '@/domain/verse-numbering';
import type { Analytics } from '@/types/analytics';
import type { ChapterRef, Passage, ReadingPosition, TranslationId, VerseRef } from '@/types/bible';
import type { JumpOptions, ReadSheet } from '@/types/reading';
import type { Settings } from '@/types/settings';

import { loadPlaces, placesAt, savePlaces } from './places';
import { type Jump, trailAfterJump, trailAfterMove } from './trail';

export type { Jump };

export type ReadingState = {
  /** The verse at the top of the page, or the one being spoken while the page follows. */
  position: ReadingPosition;
  /** The last eight places besides this one, the latest first. */
  recent: ReadingPosition[];
  /** Counts the moves that send the page to a verse, as scrolling and swiping do not. */
  arrivals: number;
  /** The verses that the last jump was for, which the page marks for a moment. */
  sought: Passage | null;
  sheet: ReadSheet | null;
  /** The jumps that "Back to" can undo, the next last. */
  trail: Jump[];
  /** The page just swiped away, which keeps its place in case the reader swipes back. */
  turnedFrom: VerseRef | null;
  isFollowingSpeech: boolean;
};

export type Reading = {
  store: StoreApi<ReadingState>;
  /** A place that the reader chose to move to, so there is nowhere to go back to. */
  open(at: VerseRef | ReadingPosition, sought?: Passage): void;
  /** A look at a passage, with a way back. */
  jump(passage: Passage, options?: JumpOptions): void;
  goBack(): void;
  forgetTrail(): void;
  forgetSought(): void;
  turnTo(chapter: ChapterRef): void;
  scrollTo(ref: VerseRef): void;
  /** Moves with read-aloud, until the reader makes any move of their own. */
  follow(spoken: VerseRef): void;
  stopFollowing(): void;
  /** Puts a place first among the recent ones. */
  addRecent(place: ReadingPosition, replacing?: VerseRef | null): void;
  /** Until the reader's places next change, a restart opens this one, with the page's as a recent. */
  restartAt(place: ReadingPosition): void;
  /** The reader's own choice, which becomes their default. */
  switchTranslation(translationId: TranslationId): void;
  /** A tap on a verse: it starts or changes the selection, or turns the study sheet to the verse. */
  select(ref: VerseRef): void;
  /** Opens a sheet over this chapter, or changes the open one. Leaving the chapter closes it. */
  showSheet(sheet: ReadSheet): void;
  closeSheet(): void;
};

type Dependencies = { saved: SavedValue; settings: StoreApi<Settings>; analytics: Analytics };

export async function loadReading({ saved, settings, analytics }: Dependencies): Promise<Reading> {
  const restored = await loadPlaces(saved);
  const store = createStore<ReadingState>(() => ({
    ...restored,
    arrivals: 0,
    sought: null,
    sheet: null,
    trail: [],
    turnedFrom: null,
    isFollowingSpeech: false,
  }));
  store.subscribe((state, before) => {
    if (state.position !== before.position || state.recent !== before.recent)
      savePlaces(saved, state);
  });

  /** Where the translation has the words of a reference. */
  function positionOf(at: VerseRef | ReadingPosition): ReadingPosition {
    const { translationId } = 'translationId' in at ? at : store.getState().position;
    return { translationId, ...verseIn(translationId, at) };
  }

  /** Reading on: the place moves, and none is added. */
  function move(to: VerseRef, changes: Partial<ReadingState> = {}): void {
    const { recent, trail } = store.getState();
    store.setState({
      ...placesAt(positionOf(to), recent),
      trail: trailAfterMove(trail, to),
      isFollowingSpeech: false,
      ...changes,
    });
  }

  /** Opens a page afresh, and keeps the places that it leaves. */
  function arrive(
    at: ReadingPosition,
    left: ReadingPosition[],
    changes: Partial<ReadingState> = {},
  ): void {
    const { recent, arrivals } = store.getState();
    store.setState({
      ...placesAt(at, [...left, ...recent]),
      arrivals: arrivals + 1,
      sought: null,
      sheet: null,
      turnedFrom: null,
      isFollowingSpeech: false,
      ...changes,
    });
  }

  return {
    store,
    open(ref, sought = ref.verse > 1 ? passageOf(ref) : undefined) {
      const { position } = store.getState();
      const at = positionOf(ref);
      const isPageTurn = !sought && Math.abs(chapterIndex(at) - chapterIndex(position)) === 1;
      arrive(at, isPageTurn ? [] : [position], {
        sought: sought ? passageIn(at.translationId, sought) : null,
        trail: [],
      });
    },
    jump(passage, options = {}) {
      const { position: from, trail: before } = store.getState();
      const { translationId = from.translationId, studyTab, origin, isToStay } = options;
      const at = positionOf({ ...firstVerseOf(passage), translationId });
      const sought = passageIn(translationId, passage);
      const to = sought ?? passage;
      const trail = trailAfterJump(before, { from, to, origin, isToStay });
      // Where they were reading leads the recent places, so that no run of jumps pushes it out.
      arrive(at, [trail[0].from, from], {
        sought,
        sheet: studyTab ? { kind: 'study', passage: to, tab: studyTab } : null,
        trail: trail.filter((jump) => jump.origin || !shallow(jump.from, at)),
      });
    },
    goBack() {
      const { position, trail } = store.getState();
      const jump = trail.at(-1);
      if (!jump) return;
      arrive(jump.from, [position], {
        sheet: jump.origin?.sheet ?? null,
        trail: trail.slice(0, -1),
      });
    },
    forgetTrail: () => store.setState({ trail: [] }),
    forgetSought: () => store.setState({ sought: null }),
    turnTo(chapter) {
      const { position, turnedFrom } = store.getState();
      const verse = openingVerse(chapter, turnedFrom);
      move({ ...chapter, verse }, { turnedFrom: position, sheet: null });
    },
    scrollTo(ref) {
      if (!isSameVerse(ref, store.getState().position)) move(ref);
    },
    follow(spoken) {
      const { position, trail, isFollowingSpeech } = store.getState();
      if (isFollowingSpeech && isSameVerse(spoken, position)) return;
      if (isSameChapter(spoken, position)) move(spoken, { isFollowingSpeech: true });
      else
        arrive(positionOf(spoken), [], {
          isFollowingSpeech: true,
          trail: trailAfterMove(trail, spoken),
        });
    },
    stopFollowing: () => store.setState({ isFollowingSpeech: false }),
    addRecent(place, replacing) {
      const { position, recent } = store.getState();
      const others = recent.filter((other) => !replacing || !isSameVerse(other, replacing));
      store.setState(placesAt(position, [place, ...others]));
    },
    restartAt(place) {
      const { position, recent } = store.getState();
      savePlaces(saved, placesAt(place, [position, ...recent]));
    },
    switchTranslation(translationId) {
      settings.setState({ defaultTranslation: translationId });
      const { position } = store.getState();
      if (translationId === position.translationId) return;
      arrive(positionOf({ ...position, translationId }), []);
      analytics.track({ name: 'translation_switched' });
    },
    select(ref) {
      const { sheet, position } = store.getState();
      if (sheet?.kind === 'study')
        return store.setState({
          sheet: { kind: 'study', tab: sheet.tab, passage: passageOf(ref) },
        });
      const tapped =
        sheet?.kind === 'verse' ? selectionAfterTap(sheet.passage, ref.verse) : passageOf(ref);
      const passage = tapped && passageIn(position.translationId, tapped);
      store.setState({ sheet: passage && { kind: 'verse', passage }, sought: null });
    },
    showSheet: (sheet) => store.setState({ sheet }),
    closeSheet: () => store.setState({ sheet: null }),
  };
}
