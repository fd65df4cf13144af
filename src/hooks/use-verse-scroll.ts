import { type RefObject, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, ScrollView, ScrollViewProps } from 'react-native';

import { type Target, offsetShowing, versesInView } from '@/domain/page-geometry';
import type { Passage, VerseRef } from '@/types/bible';

import { type PageMeasures, usePageMeasures } from './use-page-measures';
import type { DrawnRows } from './use-row-batches';

type Options = {
  drawn: DrawnRows;
  lineHeight: number;
  /** The verse at the top when the page first appears. */
  landing: VerseRef;
  isInFront: boolean;
  /** The page has come in front or changed in height, with these verses in view. */
  onShow: (inView: Passage) => void;
  /** The reader has scrolled to these verses. */
  onScroll: (inView: Passage) => void;
};

type VerseScroll = {
  /** Brings the target into the page's top `room` points. If that moves it, says what will show. */
  reveal: (target: Target, room?: number) => Passage | undefined;
  scrollProps: ScrollViewProps;
};

/**
 * Where the page is, and where it will rest: the same, except during a glide. Both count from the
 * landing verse, since rows drawn above that change every offset.
 */
type Travel = { at: number; goal: number };

/** Offsets and heights are rounded to pixels, each in its own way. */
const ROUNDING = 2;
/** Holds the text still while rows are drawn above it. The chapter's opening is not a row. */
const HOLD_ROWS_STILL = { minIndexForVisible: 1 };

/** An offset as far as the page can go towards it, counted from the landing. */
function reachable(offset: number, { landingOffset, lastOffset }: PageMeasures): number {
  return Math.min(Math.max(offset, 0), lastOffset) - landingOffset;
}

/** Lands a chapter's scroll view on a verse, glides it to others, and reports the verses in view. */
export function useVerseScroll(
  scroller: RefObject<ScrollView | null>,
  options: Options,
): VerseScroll {
  const { drawn, lineHeight, landing, isInFront, onShow, onScroll } = options;
  const measure = usePageMeasures(scroller, { rows: drawn.rows, lineHeight, landing });
  // Null until the page has landed.
  const travel = useRef<Travel>(null);
  const isUnderFinger = useRef(false);

  function inView({ goal }: Travel, { verses, landingOffset, viewHeight }: PageMeasures): Passage {
    const view = { top: landingOffset + goal, bottom: landingOffset + goal + viewHeight };
    const { book, chapter } = landing;
    return { book, chapter, ...versesInView(verses, view, lineHeight) };
  }

  /** Scrolls to the landing, as soon as enough rows are drawn to fill the screen there. */
  function land(page: PageMeasures): void {
    const isShortBelow = drawn.rowsBelow > 0 && page.lastOffset <= page.landingOffset;
    const isShortAbove = drawn.rowsAbove > 0 && page.lastOffset === 0;
    if (isShortBelow || isShortAbove) return drawn.drawMore();

    const at = reachable(page.landingOffset, page);
    travel.current = { at, goal: at };
    scroller.current?.scrollTo({ y: page.landingOffset + at, animated: false });
  }

  function noticeLayout(): void {
    const page = measure();
    if (!page) return;
    if (!travel.current) land(page);
    if (travel.current && isInFront) onShow(inView(travel.current, page));
  }
  const noticeRows = useEffectEvent(noticeLayout);
  useLayoutEffect(() => noticeRows(), [drawn.rows.length, isInFront]);

  function noticeScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    const page = measure();
    const before = travel.current;
    // A phone can report an offset from before the latest rows were drawn.
    if (!page || !before || Math.abs(contentSize.height - page.height) > ROUNDING) return;

    const at = reachable(contentOffset.y, page);
    const goal = reachable(page.landingOffset + before.goal, page);
    // The page's own moves only ever bring it nearer to its goal.
    const isByReader = Math.abs(goal - at) > Math.max(Math.abs(goal - before.at), ROUNDING);
    travel.current = { at, goal: isByReader ? at : goal };
    if (isByReader && isInFront) onScroll(inView(travel.current, page));
  }

  function reveal(target: Target, room = Infinity): Passage | undefined {
    const page = measure();
    const before = travel.current;
    const wasUnderFinger = isUnderFinger.current;
    // Android reports no end to a drag that is cancelled, so one drag holds off only one glide.
    isUnderFinger.current = false;
    if (!page || !before || wasUnderFinger) return undefined;

    const top = page.landingOffset + before.goal;
    const view = { top, bottom: top + Math.min(room, page.viewHeight) };
    const goal = reachable(offsetShowing(page.verses, target, view, lineHeight), page);
    travel.current = { at: before.at, goal };
    if (Math.abs(goal - before.at) <= ROUNDING) return undefined;
    // Android obeys a scroll before it mounts the same frame's rows, and rows above cancel a glide.
    requestAnimationFrame(() => scroller.current?.scrollTo({ y: page.landingOffset + goal }));
    return inView(travel.current, page);
  }

  return {
    reveal,
    scrollProps: {
      maintainVisibleContentPosition: HOLD_ROWS_STILL,
      scrollEventThrottle: 16,
      onLayout: noticeLayout,
      onScroll: ({ nativeEvent }) => noticeScroll(nativeEvent),
      onScrollBeginDrag() {
        isUnderFinger.current = true;
        if (travel.current) travel.current.goal = travel.current.at;
      },
      onScrollEndDrag() {
        isUnderFinger.current = false;
      },
    },
  };
}
