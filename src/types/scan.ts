import type { VerseRef } from './bible';

export type OfferAlternative = VerseRef & { reason: 'samePage' | 'parallel' };

/** A chapter on the printed page, at its first verse showing. */
export type PageOffer = VerseRef & {
  confidence: 'high' | 'likely';
  alternatives: OfferAlternative[];
};

/** For the hash of each run of words found in the index, the verses that have it, in order. */
export type Postings = Map<number, Uint16Array>;
