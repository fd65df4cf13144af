import type { ChapterRef } from '@/types/bible';
import type { OfferAlternative, PageOffer } from '@/types/scan';

import { isSameChapter } from '../chapters';
import { chaptersOf, offerOf } from './offer';
import { bestFirst, overlap, sizeOf } from './stretches';

const versesShowing = ({ view }: PageOffer): number => sizeOf(view.showing);

/** Whether most of the smaller view lies within the other. The next page shares a verse at most. */
export function isSamePage(a: PageOffer, b: PageOffer): boolean {
  return (
    overlap(a.view.showing, b.view.showing) >= Math.min(versesShowing(a), versesShowing(b)) / 2
  );
}

function sum(numbers: number[]): number {
  return numbers.reduce((total, number) => total + number, 0);
}

export function shareOf(chapter: ChapterRef, offer: PageOffer): number {
  return chaptersOf(offer).find((one) => isSameChapter(one, chapter))?.share ?? 0;
}

function poolChapter(chapter: ChapterRef, offers: PageOffer[]): OfferAlternative {
  const seen = offers.flatMap(chaptersOf).filter((one) => isSameChapter(one, chapter));
  const verses = seen.map(({ verse }) => verse).sort((a, b) => a - b);
  const filled = sum(offers.map((offer) => shareOf(chapter, offer) * versesShowing(offer)));
  return {
    ...chapter,
    // Given enough views, the earliest verse of all is left out as a stray.
    verse: verses[verses.length > 2 ? 1 : 0],
    confidence: seen.some(({ confidence }) => confidence === 'high') ? 'high' : 'likely',
    share: filled / sum(offers.map(versesShowing)),
    reason: seen[0].reason,
  };
}

/** What several views of one page show between them. A wider view counts for more. */
export function pool(offers: PageOffer[]): PageOffer {
  const chapters = offers
    .flatMap(chaptersOf)
    .filter((one, at, all) => at === all.findIndex((other) => isSameChapter(one, other)))
    .map((chapter) => poolChapter(chapter, offers));
  const [widest] = bestFirst(offers, versesShowing);
  return offerOf(
    bestFirst(chapters, ({ share }) => share),
    widest.view,
  );
}
