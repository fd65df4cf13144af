import type { PageRow } from './page-rows';

/** Where a verse begins: its row, and the share of that row's characters that come before it. */
export type VerseStart = { verse: number; row: number; share: number };

export type RowBox = { y: number; height: number };

/** The estimate can be a line out either way, so this much is left showing above it. */
const LINES_OF_MARGIN = 1.5;

export function findVerseStarts(rows: PageRow[]): VerseStart[] {
  const starts: VerseStart[] = [];
  rows.forEach(({ pieces }, row) => {
    const length = pieces.reduce((sum, { start, end }) => sum + end - start, 0);
    let before = 0;
    for (const { verse, start, end } of pieces) {
      if (starts.at(-1)?.verse !== verse) starts.push({ verse, row, share: before / length });
      before += end - start;
    }
  });
  return starts;
}

/**
 * The scroll offset that brings a verse's first line to the top. Nested Text has no layout of its
 * own, so the line is estimated from the characters before it. A row's last line is half full.
 */
export function offsetOfVerse({ share }: VerseStart, box: RowBox, lineHeight: number): number {
  const estimate = share * (box.height - lineHeight / 2);
  return box.y + Math.max(0, estimate - LINES_OF_MARGIN * lineHeight);
}
