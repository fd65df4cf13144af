import { isSameChapter } from '@/domain/chapters';
import { type LookUp, matchPage } from '@/domain/scan/match-page';
import { extendSweep, isAnotherPage } from '@/domain/scan/sweep';
import { ordinalOf } from '@/domain/scan/verse-ordinals';
import type { ChapterRef, VerseRef } from '@/types/bible';
import type { PageOffer } from '@/types/scan';

type PageFollower = {
  see(frame: string[]): Promise<PageOffer | null>;
  /** Stops offering this chapter for the page in view. */
  refuse(offer: PageOffer): void;
};

/** A steady hand adds only misread lines to the sweep, which are not worth a second match. */
const MIN_SWEEP_GAIN = 1.25;
/** A badly read frame can seem to be another page, but it matches much the same verses. */
const MIN_VERSES_ON_PAGE = 15;

function versesApart(a: VerseRef, b: VerseRef): number {
  return Math.abs(ordinalOf(a, a.verse) - ordinalOf(b, b.verse));
}

/** Gathers evidence over the frames of one page, and starts afresh when the page is turned. */
export function createPageFollower(lookUp: LookUp): PageFollower {
  let sweep: string[] = [];
  let refused: VerseRef[] = [];
  // Kept apart from the sweep, which one blurred frame can restart.
  let refusedPage: string[] = [];

  const isWelcome = (ref: ChapterRef): boolean => !refused.some((no) => isSameChapter(no, ref));

  async function match(frame: string[]): Promise<PageOffer | null> {
    sweep = isAnotherPage(sweep, frame) ? frame : extendSweep(sweep, frame);
    const sweepHasMore = sweep.length > frame.length * MIN_SWEEP_GAIN;
    const offer = await matchPage(frame, lookUp);
    return !offer && sweepHasMore ? matchPage(sweep, lookUp) : offer;
  }

  return {
    async see(frame) {
      const offer = await match(frame);
      if (!offer || refused.length === 0) return offer;

      const hasMoved = refused.every((no) => versesApart(no, offer) >= MIN_VERSES_ON_PAGE);
      if (hasMoved && isAnotherPage(refusedPage, frame)) refused = [];
      else refusedPage = extendSweep(refusedPage, frame);
      if (!isWelcome(offer)) return null;
      return { ...offer, alternatives: offer.alternatives.filter(isWelcome) };
    },
    refuse(offer) {
      refusedPage = refused.length === 0 ? sweep : extendSweep(refusedPage, sweep);
      refused.push(offer);
      sweep = [];
    },
  };
}
