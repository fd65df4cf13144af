import { type RefObject, useEffectEvent, useLayoutEffect, useRef } from 'react';
import type { NativeScrollEvent, ScrollView, ScrollViewProps } from 'react-native';

import {
  type Target,
  type VerseBand,
  locateVerses,
  offsetOfVerse,
  offsetShowing,
  versesInView,
} from '@/domain/page-geometry';
import type { Passage, VerseRef } from '@/types/bible';

import type { DrawnRows } from './use-row-batches';

type Options = {
  drawn: DrawnRows;
  lineHeight: number;
  /** The verse at the top when the page first appears. */
  landing: VerseRef;
  isInFront: boolean;
  /** The page has come in front, with these verses in view. */
  onShow: (inView: Passage) => void;
  /** The reader has scrolled to these verses. */
  onScroll: (inView: Passage) => void;
};

type VerseScroll = {
  /** Brings the target into the page's top `room` points. If that moves it, says what will show. */
  reveal: (target: Target, room?: number) => Passage | undefined;
  scrollProps: ScrollViewProps;
};

type MeasuredText = { height: number; verses: VerseBand[] };
type Measures = MeasuredText & { viewHeight: number; landingOffset: number; lastOffset: number };

/** Offsets and heights are rounded to pixels, each in its own way. */
const ROUNDING = 2;
/** Holds the text still while rows are drawn above it. The chapter's opening is not a row. */
const HOLD_ROWS_STILL = { minIndexForVisible: 1 };

/**
 * Ties a chapter's scroll view to its verses. The view's children are the chapter's opening, then
 * the drawn rows.
 */
export function useVerseScroll(
  scroller: RefObject<ScrollView | null>,
  options: Options,
): VerseScroll {
  const { drawn, lineHeight, landing, isInFront, onShow, onScroll } = options;
  // A scroll view calls its newest handlers even before their batch is on the page.
  const rowsOnPage = useRef(drawn.rows);
  const text = useRef<MeasuredText>(null);
  const hasLanded = useRef(false);
  const isHeld = useRef(false);
  // Both count from the landing, since rows drawn above it change every offset.
  const scrolledTo = useRef(0);
  const sentTo = useRef(0);

  /** Nothing while the page is hidden. */
  function measure(): Measures | undefined {
    const view = scroller.current?.getNativeScrollRef();
    const content = view?.firstElementChild;
    if (!content || view.clientHeight === 0) return undefined;
    const height = content.clientHeight;
    if (text.current?.height !== height) {
      const { top } = content.getBoundingClientRect();
      const [, ...boxes] = Array.from(content.children, (child) => child.getBoundingClientRect());
      const bands = boxes.map((box) => ({ top: box.top - top, bottom: box.bottom - top }));
      text.current = { height, verses: locateVerses(rowsOnPage.current, bands, lineHeight) };
    }
    return {
      ...text.current,
      viewHeight: view.clientHeight,
      landingOffset: offsetOfVerse(text.current.verses, landing.verse),
      lastOffset: Math.max(0, height - view.clientHeight),
    };
  }

  function inView({ verses, landingOffset, viewHeight }: Measures): Passage {
    const top = landingOffset + sentTo.current;
    const { book, chapter } = landing;
    return {
      book,
      chapter,
      ...versesInView(verses, { top, bottom: top + viewHeight }, lineHeight),
    };
  }

  /** An offset as far as the page can go towards it, counted from the landing. */
  function reachable(offset: number, { landingOffset, lastOffset }: Measures): number {
    return Math.min(Math.max(offset, 0), lastOffset) - landingOffset;
  }

  /** Scrolls to the landing, as soon as enough rows are drawn to fill the screen there. */
  function land(page: Measures): void {
    const isShortBelow = drawn.rowsBelow > 0 && page.lastOffset <= page.landingOffset;
    const isShortAbove = drawn.rowsAbove > 0 && page.lastOffset === 0;
    if (isShortBelow || isShortAbove) return drawn.drawMore();

    hasLanded.current = true;
    sentTo.current = scrolledTo.current = reachable(page.landingOffset, page);
    scroller.current?.scrollTo({ y: page.landingOffset + sentTo.current, animated: false });
  }

  const noticeLayout = useEffectEvent(() => {
    rowsOnPage.current = drawn.rows;
    const page = measure();
    if (!page) return;
    if (!hasLanded.current) land(page);
    if (hasLanded.current && isInFront) onShow(inView(page));
  });
  useLayoutEffect(() => noticeLayout(), [drawn.rows.length, isInFront]);

  function noticeScroll({ contentOffset, contentSize }: NativeScrollEvent): void {
    const page = measure();
    // A phone can report an offset from before the latest rows were drawn.
    if (!page || Math.abs(contentSize.height - page.height) > ROUNDING) return;

    const before = scrolledTo.current;
    const now = reachable(contentOffset.y, page);
    const goal = reachable(page.landingOffset + sentTo.current, page);
    // The page's own moves only ever bring it nearer to where it was sent.
    const isByReader = Math.abs(goal - now) > Math.max(Math.abs(goal - before), ROUNDING);
    scrolledTo.current = now;
    sentTo.current = isByReader ? now : goal;
    if (isByReader && isInFront) onScroll(inView(page));
  }

  function reveal(target: Target, room = Infinity): Passage | undefined {
    const page = measure();
    const wasHeld = isHeld.current;
    // Android reports no end to a drag that is cancelled, so one drag holds off only one glide.
    isHeld.current = false;
    if (!page || wasHeld) return undefined;

    const top = page.landingOffset + sentTo.current;
    const view = { top, bottom: top + Math.min(room, page.viewHeight) };
    sentTo.current = reachable(offsetShowing(page.verses, target, view, lineHeight), page);
    if (Math.abs(sentTo.current - scrolledTo.current) <= ROUNDING) return undefined;
    scroller.current?.scrollTo({ y: page.landingOffset + sentTo.current });
    return inView(page);
  }

  return {
    reveal,
    scrollProps: {
      maintainVisibleContentPosition: HOLD_ROWS_STILL,
      scrollEventThrottle: 16,
      onScroll: ({ nativeEvent }) => noticeScroll(nativeEvent),
      onScrollBeginDrag() {
        isHeld.current = true;
        sentTo.current = scrolledTo.current;
      },
      onScrollEndDrag() {
        isHeld.current = false;
      },
    },
  };
}
