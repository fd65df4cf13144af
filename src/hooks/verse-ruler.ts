import type { FlashListRef } from '@shopify/flash-list';

import { SIZES } from '@/constants/theme';
import type { PageRow } from '@/domain/page-rows';
import { type VerseStart, offsetOfVerse } from '@/domain/verse-offsets';

type VerseRuler = {
  offsetOf(start: VerseStart): number;
  topVerse(): number;
  /** Whether any of the verse's row is on screen. */
  isDrawn(start: VerseStart): boolean;
  /** Whether the verse is at the top, or as near to it as the chapter's end allows. */
  hasReached(start: VerseStart): boolean;
  /** Whether the whole verse can be read. */
  isInView(start: VerseStart): boolean;
};

/** Measures verses against a list as it is laid out and scrolled at the moment of asking. */
export function verseRuler(
  list: FlashListRef<PageRow>,
  starts: VerseStart[],
  lineHeight: number,
): VerseRuler {
  function offsetOf(start: VerseStart): number {
    const box = list.getLayout(start.row);
    return box ? offsetOfVerse(start, box, lineHeight) : 0;
  }

  return {
    offsetOf,
    topVerse() {
      const readingLine = list.getAbsoluteLastScrollOffset() + lineHeight / 2;
      const lastRow = list.computeVisibleIndices().endIndex;
      const top = starts.findLast(
        (start) => start.row <= lastRow && offsetOf(start) <= readingLine,
      );
      return (top ?? starts[0]).verse;
    },
    isDrawn({ row }) {
      const { startIndex, endIndex } = list.computeVisibleIndices();
      return row >= startIndex && row <= endIndex;
    },
    hasReached(start) {
      const top = list.getAbsoluteLastScrollOffset();
      const isAtEnd =
        top + list.getWindowSize().height >= list.getChildContainerDimensions().height;
      return top <= offsetOf(start) + 1 && (isAtEnd || top >= offsetOf(start) - 1);
    },
    isInView(start) {
      const top = list.getAbsoluteLastScrollOffset();
      const bottom = top + list.getWindowSize().height - SIZES.wayBack;
      const next = starts[starts.indexOf(start) + 1];
      const end = next
        ? offsetOf(next) + 2 * lineHeight
        : list.getChildContainerDimensions().height;
      return offsetOf(start) >= top - 1 && end <= bottom;
    },
  };
}
