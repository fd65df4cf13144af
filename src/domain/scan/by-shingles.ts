import type { ChapterIndex, Postings, Stretch } from '@/types/scan';

import { chapterAt } from '../verse-ordinals';
import { MIN_LEAD, type Match } from './offer';
import { type Page, headedChapters, maxVerseGap } from './page';
import { type ScoredStretch, chaptersIn, joinNeighbours, touches } from './stretches';

const HEADER_BONUS = 5;
const MIN_SCORE = 6;
const HIGH_SCORE = 15;

/** A verse is taken to be showing when it has this share of the best verse's credit. */
const MIN_VERSE_SHARE = 0.08;
const MAX_SKIPPED_VERSES = 2;
/** The passage must hold this share of all hits, and a few more. Stock phrases scatter instead. */
const MIN_FOCUS = 0.3;
const FOCUS_MARGIN = 4;

function scoreChapters(page: Page, hits: Uint16Array[]): Map<ChapterIndex, number> {
  const scores = new Map(headedChapters(page).map((chapter) => [chapter, HEADER_BONUS]));
  for (const ordinals of hits) {
    let previous: ChapterIndex | undefined;
    for (const ordinal of ordinals) {
      const chapter = chapterAt(ordinal);
      if (chapter !== previous) scores.set(chapter, (scores.get(chapter) ?? 0) + 1);
      previous = chapter;
    }
  }
  return scores;
}

/** Runs of verses that seem to be showing. A hit's credit is shared among its verses. */
function findRuns(hits: Uint16Array[]): ScoredStretch[] {
  const credits = new Map<number, number>();
  for (const ordinals of hits) {
    for (const ordinal of ordinals)
      credits.set(ordinal, (credits.get(ordinal) ?? 0) + 1 / ordinals.length);
  }
  const minCredit = Math.max(...credits.values()) * MIN_VERSE_SHARE;
  const showing = [...credits].filter(([, credit]) => credit >= minCredit);

  const runs: ScoredStretch[] = [];
  for (const [ordinal, credit] of showing.sort(([a], [b]) => a - b)) {
    const run = runs.at(-1);
    if (run && ordinal - run.last - 1 <= MAX_SKIPPED_VERSES) {
      run.last = ordinal;
      run.score += credit;
    } else {
      runs.push({ first: ordinal, last: ordinal, score: credit });
    }
  }
  return runs;
}

/** Drops verses at either end that only repeat words of another, as John 3:15 does of 3:16. */
function withoutEchoes(passage: Stretch, hits: Uint16Array[]): Stretch {
  const isShowing = (ordinal: number): boolean =>
    ordinal >= passage.first && ordinal <= passage.last;
  // The hits that fall on only one of its verses.
  const certain = hits
    .map((ordinals) => ordinals.filter(isShowing))
    .filter((ordinals) => ordinals.length === 1)
    .map(([ordinal]) => ordinal);
  return certain.length > 0 ? { first: Math.min(...certain), last: Math.max(...certain) } : passage;
}

/** Matches a page by the runs of four words that it shares with our translations. */
export function matchByShingles(page: Page, shingles: Postings): Match | null {
  const hits = [...shingles.values()];
  const [passage, next] = joinNeighbours(findRuns(hits), maxVerseGap(page));
  if (!passage || (next && passage.score < next.score * MIN_LEAD)) return null;
  const ownHits = hits.filter((ordinals) => touches(ordinals, passage));
  if (ownHits.length < hits.length * MIN_FOCUS + FOCUS_MARGIN) return null;

  // Chapters that share the page are not each other's rivals.
  const showing = chaptersIn(passage);
  const chapterScores = scoreChapters(page, hits);
  let score = 0;
  let rivalScore = 0;
  for (const [chapter, points] of chapterScores) {
    if (showing.includes(chapter)) score = Math.max(score, points);
    else rivalScore = Math.max(rivalScore, points);
  }
  if (score < MIN_SCORE || score < rivalScore * MIN_LEAD) return null;
  const sure = showing.filter((chapter) => (chapterScores.get(chapter) ?? 0) >= HIGH_SCORE);
  return { passage: withoutEchoes(passage, ownHits), chapterScores, sure };
}
