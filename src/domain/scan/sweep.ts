import { PAIR, SHINGLE, type TermKind, hashWords, termsOf } from './terms';

/** A sweep is the lines read so far from one page. Two columns come to about a hundred. */
const MAX_LINES = 120;
/** A smaller frame can miss what was seen before without the page having turned. */
const MIN_SHINGLES_TO_TELL = 15;
/** Two frames of one page share more of their shingles than this, and two pages fewer. */
const SAME_PAGE_SHARE = 0.05;
/** A line read again, with new mistakes, keeps at least this share of its word pairs. */
const SAME_LINE_SHARE = 0.4;

function termSet(lines: string[], kind: TermKind): Set<number> {
  return new Set(termsOf(hashWords(lines.join('\n')), kind));
}

function sharedCount(a: Set<number>, b: Set<number>): number {
  return [...a].filter((term) => b.has(term)).length;
}

export function isAnotherPage(sweep: string[], frame: string[]): boolean {
  const before = termSet(sweep, SHINGLE);
  const now = termSet(frame, SHINGLE);
  if (now.size < MIN_SHINGLES_TO_TELL) return false;
  return sharedCount(now, before) <= Math.min(before.size, now.size) * SAME_PAGE_SHARE;
}

/** Adds the lines that the sweep has not seen, so that the same words never count twice. */
export function extendSweep(sweep: string[], frame: string[]): string[] {
  const known = termSet(sweep, PAIR);
  const unseen = frame.filter((line) => {
    const pairs = termSet([line], PAIR);
    if (pairs.size === 0) return !sweep.includes(line);
    return sharedCount(pairs, known) < pairs.size * SAME_LINE_SHARE;
  });
  return [...sweep, ...unseen].slice(-Math.max(MAX_LINES, frame.length));
}
