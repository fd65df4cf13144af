import { startTransition, useEffect, useState } from 'react';

import { type PageRow, rowLength } from '@/domain/page-rows';

export type DrawnRows = {
  rows: PageRow[];
  /** How many rows are still to be drawn, on either side. */
  rowsAbove: number;
  rowsBelow: number;
  drawMore: () => void;
};

type Options = { firstRow: number; batchSize: number; isGrowing: boolean };

/** A little more than a phone's screen holds. */
const CHARACTERS_AT_FIRST = 900;

/** How many of these rows the first frame needs, which for long paragraphs is few. */
function countAtFirst(rows: PageRow[]): number {
  let characters = 0;
  for (const [index, row] of rows.entries()) {
    characters += rowLength(row);
    if (characters >= CHARACTERS_AT_FIRST) return index + 1;
  }
  return rows.length;
}

/**
 * A chapter's rows, drawn outwards from one of them, a batch to a frame. Most chapters take two,
 * but Psalm 119 with its tags, drawn at once, would hold up a phone for seconds.
 */
export function useRowBatches(
  all: PageRow[],
  { firstRow, batchSize, isGrowing }: Options,
): DrawnRows {
  const [batches, setBatches] = useState(1);
  const firstStart = Math.min(firstRow - 1, all.length - batchSize);
  const firstEnd = firstRow + countAtFirst(all.slice(firstRow, firstRow + batchSize));
  const growth = (batches - 1) * batchSize;
  const start = Math.max(0, firstStart - growth);
  const end = Math.min(all.length, firstEnd + growth);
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
