import type { ChapterIndex, Postings, Stretch } from '@/types/scan';

import { stretchOf } from '../verse-ordinals';
import { MIN_LEAD, type Match } from './offer';
import { type Page, isBookNamed, isHeaded, maxVerseGap, shingleHits } from './page';
import {
  type ScoredStretch,
  chaptersIn,
  joinNeighbours,
  overlap,
  sizeOf,
  touches,
} from './stretches';

/** Few chains can be true ones, so the one ranked here shows what this page scores by chance. */
const CHANCE_RANK = 12;
/** Two rare words score about this, however few others the frame has. */
const MIN_CHANCE = 17;
/** How far above that the luckiest false chains reach. Only what a chain has beyond it counts. */
const LUCK = 2;
/** The share of a rival's terms that the passage must have too, for the two to be parallels. */
const MIN_PARALLEL_SHARE = 0.5;
/** Parallels closer than this are tied, and are offered only when most of a page is in view. */
const TIE_MARGIN = 8;
const MIN_TIED_SURPLUS = 300;

function aboveChance(chains: ScoredStretch[]): ScoredStretch[] {
  const distinct: ScoredStretch[] = [];
  for (const chain of chains) {
    if (distinct.every((other) => overlap(other, chain) === 0)) distinct.push(chain);
    if (distinct.length === CHANCE_RANK) break;
  }
  const chance = Math.max(distinct[CHANCE_RANK - 1]?.score ?? 0, MIN_CHANCE) * LUCK;
  return distinct
    .map((chain) => ({ ...chain, score: chain.score - chance }))
    .filter(({ score }) => score > 0);
}

/** Shares each chain's score among its chapters, by their number of its verses. */
function scoreChapters(chains: ScoredStretch[]): Map<ChapterIndex, number> {
  const scores = new Map<ChapterIndex, number>();
  for (const chain of chains) {
    for (const chapter of chaptersIn(chain)) {
      const share = overlap(chain, stretchOf(chapter)) / sizeOf(chain);
      scores.set(chapter, (scores.get(chapter) ?? 0) + chain.score * share);
    }
  }
  return scores;
}

/** Shingles from elsewhere. A book that only echoes the Bible has many; study notes have few. */
function countStrays(page: Page, postings: Postings, passage: Stretch): number {
  return shingleHits(page, postings).filter((ordinals) => !touches(ordinals, passage)).length;
}

function isParallel(passage: Stretch, rival: Stretch, postings: Postings): boolean {
  const rivalTerms = [...postings.values()].filter((ordinals) => touches(ordinals, rival));
  const shared = rivalTerms.filter((ordinals) => touches(ordinals, passage));
  return shared.length >= rivalTerms.length * MIN_PARALLEL_SHARE;
}

/** Matches a page by its chains of shared words, when they stand well clear of chance. */
export function matchByWording(
  page: Page,
  postings: Postings,
  chains: ScoredStretch[],
): Match | null {
  const runs = aboveChance(chains);
  const passages = joinNeighbours(runs, maxVerseGap(page));
  const [best] = passages;
  if (!best || best.score < countStrays(page, postings, best)) return null;

  const contenders = passages.filter(
    ({ score }) => score * MIN_LEAD > best.score || score + TIE_MARGIN > best.score,
  );
  const headed = contenders.find(
    (contender) => isHeaded(page, contender) || isBookNamed(page, contender),
  );
  const passage = headed ?? best;
  const parallels = contenders.filter((contender) => contender !== passage);
  if (!parallels.every((rival) => isParallel(passage, rival, postings))) return null;

  const isTied = parallels.some(({ score }) => score + TIE_MARGIN > passage.score);
  if (isTied && !headed && passage.score < MIN_TIED_SURPLUS) return null;
  return { passage, parallels, chapterScores: scoreChapters(runs) };
}
