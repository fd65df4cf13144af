import type { ChapterIndex, Postings, Stretch } from '@/types/scan';

import { stretchOf } from '../verse-ordinals';
import { MAX_CHAPTERS_ON_PAGE } from './header-numbers';
import type { Match } from './offer';
import { type Page, headedChapters, isEnglish, isHeaded } from './page';
import { type ScoredStretch, chaptersIn, overlap, touches } from './stretches';
import { SHINGLE, WORD, hashWords, termsOf } from './terms';
import { fitVerseNumbers, hasVerseNumbersOf } from './verse-numbers';

/** A header is not believed when the wording fits somewhere else this much better. */
const MAX_DEFICIT = 20;
/** Of about 2,600 chains, so that an unrelated page seldom has one there by chance. */
const MAX_CHAIN_RANK = 3;
const NAME = /\p{Lu}\p{Ll}{3,}/gu;

function around(stretches: Stretch[]): Stretch {
  return {
    first: Math.min(...stretches.map(({ first }) => first)),
    last: Math.max(...stretches.map(({ last }) => last)),
  };
}

function isContradicted(page: Page, chains: ScoredStretch[]): boolean {
  const here = chains.find((chain) => isHeaded(page, chain));
  return (chains[0]?.score ?? 0) - (here?.score ?? 0) > MAX_DEFICIT;
}

/** However free an English Bible is, it has more of a chapter's words than a numbered list has. */
function sharesWording(named: Stretch, chains: ScoredStretch[]): boolean {
  return chains.slice(0, MAX_CHAIN_RANK).some((chain) => overlap(chain, named) > 0);
}

/** How many of the page's phrases and names each chapter has. */
function countSigns(
  page: Page,
  postings: Postings,
  chapters: ChapterIndex[],
): Map<ChapterIndex, number> {
  const names = hashWords(page.text.match(NAME)?.join(' ') ?? '');
  const terms = new Set([...termsOf(page.words, SHINGLE), ...termsOf(names, WORD)]);
  const signs = [...postings].filter(([term]) => terms.has(term));
  return new Map(
    chapters.map((chapter) => [
      chapter,
      signs.filter(([, ordinals]) => touches(ordinals, stretchOf(chapter))).length,
    ]),
  );
}

/** Matches a page by its header and one more sign: verse numbers that fit, a phrase or a name. */
export function matchByHeader(
  page: Page,
  postings: Postings,
  chains: ScoredStretch[],
): Match | null {
  const chapters = headedChapters(page);
  if (chapters.length === 0) return null;
  const named = around(chapters.map(stretchOf));
  if (chaptersIn(named).length > MAX_CHAPTERS_ON_PAGE || isContradicted(page, chains)) return null;
  if (isEnglish(page, postings) && !sharesWording(named, chains)) return null;

  const fits = fitVerseNumbers(page.text, chapters[0]).filter((fit) =>
    chapters.every((chapter) => chaptersIn(fit).includes(chapter)),
  );
  if (fits.length === 1) return { passage: fits[0] };

  const signs = countSigns(page, postings, chapters);
  if (!chapters.some((one) => signs.get(one) || hasVerseNumbersOf(page.text, one))) return null;
  const passage = around(page.headers.flatMap(({ stretch }) => stretch ?? []));
  // "22, 23" does not say how the page divides between them, as "22:30-23:9" does.
  const givesVerses = passage.first > named.first || passage.last < named.last;
  return { passage, chapterScores: givesVerses ? undefined : signs };
}
