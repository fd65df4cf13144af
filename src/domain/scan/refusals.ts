import type { ChapterRef, VerseRef } from '@/types/bible';
import type { PageOffer } from '@/types/scan';

import { isSameChapter } from '../chapters';
import { ordinalOf } from '../verse-ordinals';
import { chaptersOf, offerOf } from './offer';

/** A refused glimpse stands for its whole page, which reaches at least this far. */
const MIN_VERSES_ON_PAGE = 15;

/** A refusal is of one chapter on one page, so the next page of a long chapter is offered. */
function isRefusedBy(refusal: PageOffer, ref: VerseRef): boolean {
  const { first, last } = refusal.view.showing;
  const ordinal = ordinalOf(ref);
  const isNear = Math.abs(ordinal - first) < MIN_VERSES_ON_PAGE;
  return isSameChapter(refusal, ref) && (isNear || (ordinal > first && ordinal < last));
}

export function isOnPageOf(refusal: PageOffer, chapter: ChapterRef): boolean {
  return chaptersOf(refusal).some((one) => isSameChapter(one, chapter));
}

/** The offer as its other chapters and parallels would make it, if it has any. */
export function withoutRefused(offer: PageOffer, refused: PageOffer[]): PageOffer | null {
  const left = chaptersOf(offer).filter(
    (one) => !refused.some((refusal) => isRefusedBy(refusal, one)),
  );
  return left.length > 0 ? offerOf(left, offer.view) : null;
}
