import type { ChapterRef, VerseRef } from '@/types/bible';
import type { OfferAlternative, PageOffer } from '@/types/scan';

import { type Stretch, bestFirst, chaptersIn, overlap, stretchOf } from './stretches';
import { verseAt } from './verse-ordinals';

/** How far a passage must be ahead of every other to be offered alone. */
export const MIN_LEAD = 1.5;

export type Match = {
  passage: Stretch;
  confidence: PageOffer['confidence'];
  /** Passages elsewhere that the frame could equally show. */
  parallels?: Stretch[];
  /** Without scores, the chapter with the most verses in the passage leads. */
  chapterScores?: Map<ChapterRef, number>;
};

/** The first verse showing of each chapter in a passage, the leading chapter first. */
function openingVerses(passage: Stretch, scores: Match['chapterScores']): VerseRef[] {
  return bestFirst(chaptersIn(passage), (chapter) =>
    scores ? (scores.get(chapter) ?? 0) : overlap(passage, stretchOf(chapter)),
  ).map((chapter) => verseAt(Math.max(passage.first, stretchOf(chapter).first)));
}

export function toOffer({ passage, confidence, parallels = [], chapterScores }: Match): PageOffer {
  const [leader, ...others] = openingVerses(passage, chapterScores);
  const elsewhere = parallels.map((parallel) => openingVerses(parallel, chapterScores)[0]);
  const alternatives = [
    ...others.map((ref): OfferAlternative => ({ ...ref, reason: 'samePage' })),
    ...elsewhere.map((ref): OfferAlternative => ({ ...ref, reason: 'parallel' })),
  ];
  return { ...leader, confidence, alternatives };
}
