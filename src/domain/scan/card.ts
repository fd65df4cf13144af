import type { ChapterRef } from '@/types/bible';
import type { PageOffer } from '@/types/scan';

import { isSameChapter } from '../chapters';
import { chaptersOf, offerOf } from './offer';
import { isSamePage, pool, shareOf } from './pooling';
import { isOnPageOf, withoutRefused } from './refusals';
import { bestFirst, gapBetween } from './stretches';

// The card's rule. A camera gives about three frames a second.

const FRAMES_REMEMBERED = 12;
/** Views this close together are of one page, even with a chapter's end between them. */
const NEARBY_VERSES = 10;
/** Chapters that divide a page evenly would otherwise take turns on the card. */
const LEAD_TO_REPLACE = 1.3;
/** A card is withdrawn after this many frames full of print that is not its page. */
const MISSES_TO_WITHDRAW = 20;
/** A phone lifted off the book reads fewer lines than this from the room. */
const LINES_IN_FULL_FRAME = 20;

/** What the matcher made of a frame, and how much it had to go on. */
type Frame = { offer: PageOffer | null; lineCount: number };

/** All that a visit remembers. None of it is text. */
export type CardState = {
  card: PageOffer | null;
  /** The last frames that had text, the latest first. */
  recent: Frame[];
  /** Frames since the page last matched. Against a card, only full ones count. */
  misses: number;
  /** The cards that were answered with "Not this". */
  refused: PageOffer[];
  /** The page in view, when every chapter on it has been refused. */
  refusedInView: PageOffer | null;
};

export const NO_CARD: CardState = {
  card: null,
  recent: [],
  misses: 0,
  refused: [],
  refusedInView: null,
};

function ledBy(chapter: ChapterRef, offer: PageOffer): PageOffer {
  const chapters = bestFirst(chaptersOf(offer), (one) => (isSameChapter(one, chapter) ? 1 : 0));
  return offerOf(chapters, offer.view);
}

const offersOf = (frames: Frame[]): PageOffer[] => frames.flatMap(({ offer }) => offer ?? []);

const isAlike = (a: PageOffer, b: PageOffer): boolean => isSameChapter(a, b) || isSamePage(a, b);

function isNearby(a: PageOffer, b: PageOffer): boolean {
  return isSameChapter(a, b) || gapBetween(a.view.showing, b.view.showing) < NEARBY_VERSES;
}

/** The frames that matched nothing. One with fewer lines than this counts for less. */
function weighMisses(frames: Frame[], lineCount: number): number {
  return frames
    .filter((frame) => !frame.offer)
    .reduce((sum, frame) => sum + Math.min(1, frame.lineCount / lineCount), 0);
}

/** Whether the earlier frames bear out the latest. It takes more to change a card than to get one. */
function isConfirmed(recent: Frame[], hasCard: boolean): boolean {
  const [offer, ...earlier] = offersOf(recent);
  const agree = hasCard ? isAlike : isNearby;
  if (earlier.length === 0 || !agree(offer, earlier[0])) return false;
  if (offer.confidence === 'high' || offer.view.isHeaded) return true;

  const agreeing = earlier.filter((other) => agree(offer, other));
  // A phone that is swept over a page finds it from different words.
  if (agreeing.some((other) => !isSamePage(other, offer))) return true;
  // Over another book, a frame matches now and then. Over a Bible most do, if they see as much.
  return agreeing.length >= 1 + weighMisses(recent, recent[0].lineCount);
}

function nextCard(card: PageOffer | null, recent: Frame[]): PageOffer | null {
  const [{ offer }] = recent;
  if (!offer) return card;
  if (!isConfirmed(recent, card !== null))
    return card ?? (offer.confidence === 'high' ? offer : null);

  const page = pool(offersOf(recent).filter((other) => isSamePage(other, offer)));
  if (!card || page.share > shareOf(card, page) * LEAD_TO_REPLACE) return page;
  // On one page the card only gains: an earlier verse, more confidence, another chapter.
  return ledBy(card, isSamePage(card, page) ? pool([card, page]) : page);
}

function withFrame(recent: Frame[], frame: Frame): Frame[] {
  return frame.lineCount > 0 ? [frame, ...recent].slice(0, FRAMES_REMEMBERED) : recent;
}

function afterMiss(state: CardState, frame: Frame): CardState {
  const recent = withFrame(state.recent, frame);
  if (state.card && frame.lineCount < LINES_IN_FULL_FRAME) return { ...state, recent };

  const misses = state.misses + 1;
  if (misses < MISSES_TO_WITHDRAW) return { ...state, recent, misses };
  return { ...NO_CARD, recent, refused: state.refused };
}

export function afterFrame(state: CardState, frame: Frame): CardState {
  if (!frame.offer) return afterMiss(state, frame);

  const offer = withoutRefused(frame.offer, state.refused);
  const recent = withFrame(state.recent, { ...frame, offer });
  const card = nextCard(state.card, recent);
  // A stray match somewhere else does not keep a card up.
  if (card && !isNearby(card, frame.offer)) return afterMiss(state, { ...frame, offer });
  return {
    card,
    recent,
    misses: 0,
    refused: state.refused.filter((refusal) => !card || isOnPageOf(refusal, card)),
    refusedInView: offer || card ? null : frame.offer,
  };
}

/** "Not this". */
export function afterRefusal(state: CardState): CardState {
  return state.card ? { ...NO_CARD, refused: [...state.refused, state.card] } : state;
}

/** The reader wants the refused page after all. */
export function afterSecondThoughts(state: CardState): CardState {
  return state.refusedInView ? { ...NO_CARD, card: state.refusedInView } : state;
}
