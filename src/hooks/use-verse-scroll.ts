import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PageRow } from '@/domain/page-rows';
import { nearestVerse } from '@/domain/verse-numbering';
import { type VerseStart, findVerseStarts } from '@/domain/verse-offsets';

import { verseRuler } from './verse-ruler';

type List = FlashListRef<PageRow>;

type Options = {
  rows: PageRow[];
  lineHeight: number;
  /** The verse at the top when the list first appears. */
  firstVerse: number;
  /** A verse to keep in view. */
  followedVerse: number | undefined;
  /** Reports the top verse, but only when the reader scrolled to it. */
  onReaderScroll: (verse: number) => void;
};

type VerseScroll = {
  /** While this is so, the list is not yet at its first verse and should not be seen. */
  isLanding: boolean;
  hasLanded: boolean;
  /** The row that holds the first verse. */
  firstRow: number;
  listProps: Pick<FlashListProps<PageRow>, 'onLoad' | 'onScroll' | 'onScrollBeginDrag'>;
};

const FRAME_MS = 16;
/** Long enough for a glide to end, or for the rows around a jump to be measured. */
const STEERING_FRAMES = 25;

/**
 * Ties a chapter's list to verse numbers: lands on one, follows one, and reports the top one.
 * The list's `initialScrollIndex` leaves later rows overlapping, and its `scrollToIndex` draws
 * several screens on the way, so this scrolls by offset.
 */
export function useVerseScroll(listRef: RefObject<List | null>, options: Options): VerseScroll {
  const { rows, lineHeight, firstVerse, followedVerse, onReaderScroll } = options;
  const starts = findVerseStarts(rows);
  const firstStart = nearestVerse(starts, firstVerse);
  const [isLoaded, setIsLoaded] = useState(false);
  const [isLanding, setIsLanding] = useState(firstStart !== starts[0]);
  const hasLanded = isLoaded && !isLanding;
  const steeringTo = useRef<VerseStart | null>(null);
  // A chapter's last verses cannot reach the top, so the top verse counts only once it changes.
  const restingVerse = useRef(firstVerse);

  async function steerTo(list: List, start: VerseStart): Promise<void> {
    const ruler = verseRuler(list, starts, lineHeight);
    const glides = hasLanded && !steeringTo.current && ruler.isDrawn(start);
    steeringTo.current = start;
    for (let frame = 0; frame < STEERING_FRAMES; frame += 1) {
      // Rows have estimated heights until they are drawn, so a jump is corrected on every frame.
      if (frame === 0 || !glides)
        list.scrollToOffset({ offset: ruler.offsetOf(start), animated: glides });
      await new Promise((resolve) => setTimeout(resolve, FRAME_MS));
      if (steeringTo.current !== start) return;
      if (ruler.hasReached(start)) setIsLanding(false);
    }
    setIsLanding(false);
    restingVerse.current = ruler.topVerse();
    steeringTo.current = null;
  }

  function reportTopVerse(evenIfSame: boolean): void {
    if (!isLoaded || !listRef.current || steeringTo.current) return;
    const verse = verseRuler(listRef.current, starts, lineHeight).topVerse();
    if (evenIfSame || verse !== restingVerse.current) onReaderScroll(verse);
    restingVerse.current = verse;
  }

  const reveal = useEffectEvent((verse: number) => {
    const list = listRef.current;
    const start = nearestVerse(starts, verse);
    if (list && !verseRuler(list, starts, lineHeight).isInView(start)) void steerTo(list, start);
  });

  useEffect(() => {
    if (hasLanded && followedVerse !== undefined) reveal(followedVerse);
  }, [hasLanded, followedVerse]);

  return {
    isLanding,
    hasLanded,
    firstRow: firstStart.row,
    listProps: {
      onLoad() {
        setIsLoaded(true);
        if (isLanding && listRef.current) void steerTo(listRef.current, firstStart);
      },
      onScroll: () => reportTopVerse(false),
      onScrollBeginDrag() {
        steeringTo.current = null;
        setIsLanding(false);
        reportTopVerse(true);
      },
    },
  };
}
