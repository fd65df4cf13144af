import type { ChapterRef } from '@/types/bible';
import type { Postings } from '@/types/scan';

import type { Match } from './offer';
import { type Page, headedChapters, isHeaded, maxVerseGap } from './page';
import { type ScoredStretch, type Stretch, chaptersIn, joinNeighbours } from './stretches';
import { chapterAt } from './verse-places';

const HEADER_BONUS = 5;
const MIN_SCORE = 6;
const MIN_LEAD = 1.5;
const HIGH_SCORE = 15;

/** A verse is taken to be showing when it has this share of the best verse's credit. */
const MIN_VERSE_SHARE = 0.06;
const MAX_SKIPPED_VERSES = 2;
const MIN_NEIGHBOUR_SHARE = 0.15;
/** The share of all hits that the passage must account for. Stock phrases scatter instead. */
const MIN_FOCUS = 0.3;
const MIN_HITS = 4;
/** The share of a rival's hits that the passage must have too, for the two to be parallels. */
const MIN_PARALLEL_SHARE = 0.5;

function scoreChapters(page: Page, hits: Uint16Array[]): Map<ChapterRef, number> {
  const scores = new Map(headedChapters(page).map((chapter) => [chapter, HEADER_BONUS]));
  for (const places of hits) {
    let previous: ChapterRef | undefined;
    for (const place of places) {
      const chapter = chapterAt(place);
      if (chapter !== previous) scores.set(chapter, (scores.get(chapter) ?? 0) + 1);
      previous = chapter;
    }
  }
  return scores;
}

/** Runs of verses that seem to be showing. A hit's credit is shared among its verses. */
function findRuns(hits: Uint16Array[]): ScoredStretch[] {
  const credits = new Map<number, number>();
  for (const places of hits) {
    for (const place of places) credits.set(place, (credits.get(place) ?? 0) + 1 / places.length);
  }
  const minCredit = Math.max(...credits.values()) * MIN_VERSE_SHARE;
  const showing = [...credits].filter(([, credit]) => credit >= minCredit);

  const runs: ScoredStretch[] = [];
  for (const [place, credit] of showing.sort(([a], [b]) => a - b)) {
    const run = runs.at(-1);
    if (run && place - run.last - 1 <= MAX_SKIPPED_VERSES) {
      run.last = place;
      run.score += credit;
    } else {
      runs.push({ first: place, last: place, score: credit });
    }
  }
  return runs;
}

function hitsIn({ first, last }: Stretch, hits: Uint16Array[]): Uint16Array[] {
  return hits.filter((places) => places.some((place) => place >= first && place <= last));
}

function isParallel(passage: Stretch, rival: Stretch, hits: Uint16Array[]): boolean {
  const rivalHits = hitsIn(rival, hits);
  return hitsIn(passage, rivalHits).length >= rivalHits.length * MIN_PARALLEL_SHARE;
}

/** Matches a page by the runs of four words that it shares with our translations. */
export function matchByShingles(page: Page, shingles: Postings): Match | null {
  const hits = [...shingles.values()];
  const chapterScores = scoreChapters(page, hits);
  const scoreOf = (stretch: Stretch): number =>
    Math.max(...chaptersIn(stretch).map((chapter) => chapterScores.get(chapter) ?? 0));

  const passages = joinNeighbours(findRuns(hits), maxVerseGap(page), MIN_NEIGHBOUR_SHARE);
  const contenders = passages.filter(({ score }) => score * MIN_LEAD > passages[0].score);
  const passage = contenders.find((contender) => isHeaded(page, contender)) ?? passages[0];
  if (!passage) return null;

  const score = scoreOf(passage);
  const showing = chaptersIn(passage);
  const rivals = passages.filter(
    (other) =>
      scoreOf(other) * MIN_LEAD > score &&
      !chaptersIn(other).some((chapter) => showing.includes(chapter)),
  );
  if (score < MIN_SCORE || hitsIn(passage, hits).length < MIN_HITS + hits.length * MIN_FOCUS)
    return null;
  if (!rivals.every((rival) => isParallel(passage, rival, hits))) return null;

  const confidence = score >= HIGH_SCORE && rivals.length === 0 ? 'high' : 'likely';
  return { passage, confidence, parallels: rivals, chapterScores };
}
