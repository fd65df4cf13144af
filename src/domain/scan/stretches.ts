import type { ChapterIndex, Stretch } from '@/types/scan';

import { chapterAt } from '../verse-ordinals';

export type ScoredStretch = Stretch & { score: number };

/** A run much weaker than its neighbour is an echo of it, and not itself in view. */
const MIN_NEIGHBOUR_SHARE = 0.15;

export function sizeOf({ first, last }: Stretch): number {
  return last - first + 1;
}

export function chaptersIn({ first, last }: Stretch): ChapterIndex[] {
  const start = chapterAt(first);
  return Array.from({ length: chapterAt(last) - start + 1 }, (_, at) => start + at);
}

/** How many verses both hold. */
export function overlap(a: Stretch, b: Stretch): number {
  return Math.max(0, Math.min(a.last, b.last) - Math.max(a.first, b.first) + 1);
}

/** How many verses lie between the two. */
export function gapBetween(a: Stretch, b: Stretch): number {
  return Math.max(0, a.first - b.last - 1, b.first - a.last - 1);
}

/** Whether any of a term's verses is in the stretch. */
export function touches(ordinals: Uint16Array, { first, last }: Stretch): boolean {
  return ordinals.some((ordinal) => ordinal >= first && ordinal <= last);
}

export function bestFirst<Item>(items: Item[], scoreOf: (item: Item) => number): Item[] {
  return [...items].sort((a, b) => scoreOf(b) - scoreOf(a));
}

/** Joins runs that one frame could show together, such as parts of two columns, best first. */
export function joinNeighbours(runs: ScoredStretch[], maxGap: number): ScoredStretch[] {
  const passages: ScoredStretch[] = [];
  for (const run of bestFirst(runs, ({ score }) => score)) {
    const near = passages.find((passage) => gapBetween(passage, run) <= maxGap);
    if (!near) {
      passages.push({ ...run });
    } else if (run.score >= near.score * MIN_NEIGHBOUR_SHARE) {
      near.first = Math.min(near.first, run.first);
      near.last = Math.max(near.last, run.last);
      near.score += run.score;
    }
  }
  return bestFirst(passages, ({ score }) => score);
}
