import type {
  ChapterIndex,
  OfferAlternative,
  OfferedChapter,
  PageOffer,
  PageView,
  Stretch,
} from '@/types/scan';

import { stretchOf, verseAt } from '../verse-ordinals';
import { type Page, isHeaded } from './page';
import { bestFirst, chaptersIn, overlap } from './stretches';

/** How far a passage must be ahead of every other to be offered alone. */
export const MIN_LEAD = 1.5;

export type Match = {
  passage: Stretch;
  /** The chapters that are "High". Any other is "Likely". */
  sure?: ChapterIndex[];
  /** Passages elsewhere that the frame could equally show. */
  parallels?: Stretch[];
  /** Without scores, the chapter with the most verses in the passage leads. */
  chapterScores?: Map<ChapterIndex, number>;
};

/** The chapters of a passage, the leading one first. */
function rankChapters(passage: Stretch, { chapterScores: scores, sure }: Match): OfferedChapter[] {
  const scoreOf = (chapter: ChapterIndex): number =>
    scores ? (scores.get(chapter) ?? 0) : overlap(passage, stretchOf(chapter));
  const chapters = bestFirst(chaptersIn(passage), scoreOf);
  const total = chapters.reduce((sum, chapter) => sum + scoreOf(chapter), 0);
  return chapters.map((chapter) => ({
    ...verseAt(Math.max(passage.first, stretchOf(chapter).first)),
    confidence: sure?.includes(chapter) ? 'high' : 'likely',
    share: total > 0 ? scoreOf(chapter) / total : 1 / chapters.length,
  }));
}

/** An offer's leader and its alternatives, as one list. */
export function chaptersOf(offer: PageOffer): OfferAlternative[] {
  const { book, chapter, verse, confidence, share, alternatives } = offer;
  return [{ book, chapter, verse, confidence, share, reason: 'samePage' }, ...alternatives];
}

/** The offer that the first of these chapters leads. */
export function offerOf(chapters: OfferAlternative[], view: PageView): PageOffer {
  const [{ book, chapter, verse, confidence, share }, ...alternatives] = chapters;
  return { book, chapter, verse, confidence, share, alternatives, view };
}

export function toOffer(page: Page, match: Match): PageOffer {
  const { passage, parallels = [] } = match;
  const elsewhere = parallels.map((parallel) => rankChapters(parallel, match)[0]);
  const chapters = [
    ...rankChapters(passage, match).map((one): OfferAlternative => ({
      ...one,
      reason: 'samePage',
    })),
    ...elsewhere.map((one): OfferAlternative => ({ ...one, share: 0, reason: 'parallel' })),
  ];
  const showing = { first: passage.first, last: passage.last };
  return offerOf(chapters, { showing, isHeaded: isHeaded(page, passage) });
}
