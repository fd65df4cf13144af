import type { ChapterRef } from '@/types/bible';
import type { Postings } from '@/types/scan';

import type { Match } from './offer';
import { type Page, isHeaded, maxVerseGap } from './page';
import {
  type ScoredStretch,
  type Stretch,
  chaptersIn,
  joinNeighbours,
  overlap,
  stretchOf,
  touches,
} from './stretches';

/** Few chains can be true ones, so the one ranked here shows what this page scores by chance. */
const CHANCE_RANK = 12;
/** A rare word and its neighbour score this, however few others the frame has. */
const MIN_CHANCE = 13;
/** How far above that the luckiest false chains reach. Only what a chain has beyond it counts. */
const LUCK = 1.9;
const MIN_SURPLUS = 6;
/** A longer frame needs more, or a page that only quotes a verse would match. */
const MIN_SURPLUS_PER_WORD = 0.03;
const MIN_NEIGHBOUR_SHARE = 0.15;
const MIN_LEAD = 1.5;
/** The share of a rival's terms that the passage must have too, for the two to be parallels. */
const MIN_PARALLEL_SHARE = 0.5;
/** Parallels closer than this are tied, and are offered only when most of a page is in view. */
const TIE_MARGIN = 8;
const MIN_TIED_SURPLUS = 300;

function aboveChance(chains: ScoredStretch[]): ScoredStretch[] {
  const distinct: ScoredStretch[] = [];
  for (const chain of chains) {
    if (distinct.every((other) => overlap(other, chain) <= 0)) distinct.push(chain);
    if (distinct.length === CHANCE_RANK) break;
  }
  const chance = Math.max(distinct[CHANCE_RANK - 1]?.score ?? 0, MIN_CHANCE) * LUCK;
  return distinct
    .map((chain) => ({ ...chain, score: chain.score - chance }))
    .filter(({ score }) => score > 0);
}

/** Shares each chain's score among its chapters, by their number of its verses. */
function scoreChapters(chains: ScoredStretch[]): Map<ChapterRef, number> {
  const scores = new Map<ChapterRef, number>();
  for (const chain of chains) {
    for (const chapter of chaptersIn(chain)) {
      const share = overlap(chain, stretchOf(chapter)) / (chain.last - chain.first + 1);
      scores.set(chapter, (scores.get(chapter) ?? 0) + chain.score * share);
    }
  }
  return scores;
}

function isParallel(passage: Stretch, rival: Stretch, postings: Postings): boolean {
  const rivalTerms = [...postings.values()].filter((places) => touches(places, rival));
  const shared = rivalTerms.filter((places) => touches(places, passage));
  return shared.length >= rivalTerms.length * MIN_PARALLEL_SHARE;
}

/** Matches a page by its chains of shared words, when they stand well clear of chance. */
export function matchByWording(
  page: Page,
  postings: Postings,
  chains: ScoredStretch[],
): Match | null {
  const runs = aboveChance(chains);
  const passages = joinNeighbours(runs, maxVerseGap(page), MIN_NEIGHBOUR_SHARE);
  const [best] = passages;
  if (!best || best.score < MIN_SURPLUS + page.words.length * MIN_SURPLUS_PER_WORD) return null;

  const contenders = passages.filter(({ score }) => score * MIN_LEAD > best.score);
  const headed = contenders.find((contender) => isHeaded(page, contender));
  const passage = headed ?? best;
  const parallels = contenders.filter((contender) => contender !== passage);
  if (!parallels.every((rival) => isParallel(passage, rival, postings))) return null;

  const isTied = parallels.some(({ score }) => score + TIE_MARGIN > passage.score);
  if (isTied && !headed && passage.score < MIN_TIED_SURPLUS) return null;
  return { passage, parallels, chapterScores: scoreChapters(runs), confidence: 'likely' };
}
