/** A block of recognised lines, by its centre and size in the upright picture. */
export type TextBlock = { x: number; y: number; width: number; lines: string[] };

/** Puts blocks into columns from left to right, each read from top to bottom. */
export function linesInReadingOrder(blocks: TextBlock[]): string[] {
  'worklet';
  // The longest blocks set the columns, so that a heading across the page cannot merge two.
  const longestFirst = [...blocks].sort((a, b) => b.lines.length - a.lines.length);
  const columns: TextBlock[][] = [];
  for (const block of longestFirst) {
    const column = columns.find(([founder]) => Math.abs(block.x - founder.x) < founder.width / 2);
    if (column) column.push(block);
    else columns.push([block]);
  }
  return columns
    .sort(([a], [b]) => a.x - b.x)
    .flatMap((column) => column.sort((a, b) => a.y - b.y))
    .flatMap(({ lines }) => lines);
}
