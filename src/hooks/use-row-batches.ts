import { startTransition, useEffect, useState } from 'react';

import type { PageRow } from '@/domain/page-rows';

export type DrawnRows = {
  rows: PageRow[];
  /** How many rows are still to be drawn, on either side. */
  rowsAbove: number;
  rowsBelow: number;
  drawMore: () => void;
};

type Options = { firstRow: number; batchSize: number; isGrowing: boolean };

/**
 * A chapter's rows, drawn outwards from one of them, a batch to a frame. Most chapters are one
 * batch, but Psalm 119 with its tags would hold up a phone for seconds.
 */
export function useRowBatches(
  all: PageRow[],
  { firstRow, batchSize, isGrowing }: Options,
): DrawnRows {
  const [batches, setBatches] = useState(1);
  const start = Math.max(
    0,
    Math.min(firstRow - 1, all.length - batchSize) - (batches - 1) * batchSize,
  );
  const end = Math.min(all.length, firstRow + batches * batchSize);
  const isWhole = end - start === all.length;

  useEffect(() => {
    if (isWhole || !isGrowing) return;
    const frame = requestAnimationFrame(() => startTransition(() => setBatches(batches + 1)));
    return () => cancelAnimationFrame(frame);
  }, [batches, isWhole, isGrowing]);

  return {
    rows: all.slice(start, end),
    rowsAbove: start,
    rowsBelow: all.length - end,
    drawMore: () => setBatches(batches + 1),
  };
}
