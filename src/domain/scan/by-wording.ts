import type { Match } from './offer';
import { type Page, isHeaded, maxVerseGap } from './page';
import { type ScoredStretch, bestFirst, overlap } from './stretches';

const MIN_LEAD = 1.3;
const MARGIN = 10;
const MIN_HEADED_LEAD = 1.2;

/** Matches a page by its best chain of shared words, if no passage elsewhere comes near it. */
export function matchByWording(page: Page, chains: ScoredStretch[]): Match | null {
  const [best, ...others] = bestFirst(chains, ({ score }) => score);
  const rivals = others.filter((other) => -overlap(best, other) > maxVerseGap(page));
  const [rival] = rivals;
  const needed = isHeaded(page, best)
    ? rival.score * MIN_HEADED_LEAD
    : rival.score * MIN_LEAD + MARGIN;
  return best.score > needed ? { passage: best, confidence: 'likely' } : null;
}
