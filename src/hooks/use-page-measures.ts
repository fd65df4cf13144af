import { type RefObject, useLayoutEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { type VerseBand, locateVerses, offsetOfVerse } from '@/domain/page-geometry';
import type { PageRow } from '@/domain/page-rows';
import type { VerseRef } from '@/types/bible';

type Options = { rows: PageRow[]; lineHeight: number; landing: VerseRef };
type MeasuredText = { height: number; verses: VerseBand[] };

export type PageMeasures = MeasuredText & {
  viewHeight: number;
  landingOffset: number;
  lastOffset: number;
};

/**
 * Measures a scroll view whose children are the chapter's opening, then its rows. A page that has
 * no height gives nothing.
 */
export function usePageMeasures(
  scroller: RefObject<ScrollView | null>,
  { rows, lineHeight, landing }: Options,
): () => PageMeasures | undefined {
  // A scroll view calls its newest handlers even before their batch is on the page.
  const rowsOnPage = useRef(rows);
  useLayoutEffect(() => {
    rowsOnPage.current = rows;
  });
  const text = useRef<MeasuredText>(null);

  return () => {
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
  };
}
