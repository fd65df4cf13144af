import type { VerseRef } from './bible';

/** The verses from one ordinal to another, both included. */
export type Stretch = { first: number; last: number };

/** A chapter's index in `CHAPTERS`, from 0 at Genesis 1. */
export type ChapterIndex = number;

/** A chapter, at its first verse showing. */
export type OfferedChapter = VerseRef & {
  confidence: 'high' | 'likely';
  /** How much of the view it fills, from 0 to 1. */
  share: number;
};

export type OfferAlternative = OfferedChapter & { reason: 'samePage' | 'parallel' };

export type PageView = {
  /** All the verses in view, of every chapter. */
  showing: Stretch;
  /** Whether a running header agrees with them. */
  isHeaded: boolean;
};

/** The chapter that leads a printed page, and what else the reader could mean. */
export type PageOffer = OfferedChapter & { alternatives: OfferAlternative[]; view: PageView };

/** For the hash of each run of words found in the index, the verses that have it, in order. */
export type Postings = Map<number, Uint16Array>;
