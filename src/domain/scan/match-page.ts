import type { PageOffer, Postings } from '@/types/scan';

import { matchByHeader } from './by-header';
import { matchByShingles } from './by-shingles';
import { matchByWording } from './by-wording';
import { findChains } from './chains';
import { type Match, toOffer } from './offer';
import { isOtherBook } from './other-books';
import { type Page, readPage } from './page';
import { PAIR, SHINGLE, WORD, termsOf } from './terms';

export type LookUp = (hashes: number[]) => Promise<Postings>;

async function findMatch(page: Page, lookUp: LookUp): Promise<Match | null> {
  const shingles = await lookUp(termsOf(page.words, SHINGLE));
  const exact = matchByShingles(page, shingles);
  if (exact) return exact;

  const wording = await lookUp([...termsOf(page.words, WORD), ...termsOf(page.words, PAIR)]);
  const postings = new Map([...shingles, ...wording]);
  const chains = findChains(page.words, postings);
  return matchByWording(page, postings, chains) ?? matchByHeader(page, postings, chains);
}

/** The chapter that these recognised lines show, if we are sure enough. Looks up at most twice. */
export async function matchPage(lines: string[], lookUp: LookUp): Promise<PageOffer | null> {
  const page = readPage(lines);
  const match = await findMatch(page, lookUp);
  return match && !isOtherBook(page, match.passage) ? toOffer(page, match) : null;
}
