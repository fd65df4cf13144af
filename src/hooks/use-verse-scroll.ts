import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';

import type { PageRow } from '@/domain/page-rows';
import { nearestVerse } from '@/domain/verse-numbering';
import { type VerseStart, findVerseStarts, offsetOfVerse } from '@/domain/verse-offsets';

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
  isLoaded: boolean;
  listProps: Pick<
    FlashListProps<PageRow>,
    'initialScrollIndex' | 'onLoad' | 'onScroll' | 'onScrollBeginDrag'
  >;
};

/** Ties a chapter's list to verse numbers: lands on one, follows one, and reports the top one. */
export function useVerseScroll(listRef: RefObject<List | null>, options: Options): VerseScroll {
  const { rows, lineHeight, firstVerse, followedVerse, onReaderScroll } = options;
  const starts = findVerseStarts(rows);
  const [isLoaded, setIsLoaded] = useState(false);
  const steeringTo = useRef<VerseStart | null>(nearestVerse(starts, firstVerse));
  // A chapter's last verses cannot reach the top, so the top verse counts only once it changes.
  const restingVerse = useRef(firstVerse);

  function offsetOf(list: List, start: VerseStart): number {
    const box = list.getLayout(start.row);
    return box ? offsetOfVerse(start, box, lineHeight) : Infinity;
  }

  function topVerse(list: List): number {
    const readingLine = list.getAbsoluteLastScrollOffset() + lineHeight / 2;
    const row = list.computeVisibleIndices().endIndex;
    const top = starts.findLast(
      (start) => start.row <= row && offsetOf(list, start) <= readingLine,
    );
    return (top ?? starts[0]).verse;
  }

  function isInView(list: List, start: VerseStart): boolean {
    const top = list.getAbsoluteLastScrollOffset();
    const next = starts[starts.indexOf(start) + 1];
    const end = next
      ? offsetOf(list, next) + 2 * lineHeight
      : list.getChildContainerDimensions().height;
    return offsetOf(list, start) >= top - 1 && end <= top + list.getWindowSize().height;
  }

  async function steerTo(list: List, start: VerseStart, isAnimated: boolean): Promise<void> {
    steeringTo.current = start;
    // Rows are measured only once drawn, so the first pass can land short and the second is exact.
    for (const animated of [isAnimated, false]) {
      const viewOffset = offsetOf(list, start) - (list.getLayout(start.row)?.y ?? 0);
      await list.scrollToIndex({ index: start.row, viewOffset, animated });
      if (steeringTo.current !== start) return;
    }
    restingVerse.current = topVerse(list);
    steeringTo.current = null;
  }

  const land = useEffectEvent(() => {
    const start = nearestVerse(starts, firstVerse);
    if (start === starts[0]) steeringTo.current = null;
    else if (listRef.current) void steerTo(listRef.current, start, false);
  });

  const reveal = useEffectEvent((verse: number) => {
    const list = listRef.current;
    const start = nearestVerse(starts, verse);
    if (isLoaded && list && !isInView(list, start)) void steerTo(list, start, true);
  });

  useEffect(() => {
    if (isLoaded) land();
  }, [isLoaded]);

  useEffect(() => {
    if (followedVerse !== undefined) reveal(followedVerse);
  }, [followedVerse]);

  function report(verse: number): void {
    restingVerse.current = verse;
    onReaderScroll(verse);
  }

  return {
    isLoaded,
    listProps: {
      // For as long as this is set, the list keeps returning to the top of that row.
      initialScrollIndex: isLoaded ? undefined : nearestVerse(starts, firstVerse).row,
      onLoad: () => setIsLoaded(true),
      onScrollBeginDrag() {
        steeringTo.current = null;
        if (listRef.current) report(topVerse(listRef.current));
      },
      onScroll() {
        if (steeringTo.current || !listRef.current) return;
        const verse = topVerse(listRef.current);
        if (verse !== restingVerse.current) report(verse);
      },
    },
  };
}
