import type { Postings } from '@/types/scan';

import { chapterIndex } from '../chapters';
import { MAX_CHAPTERS_ON_PAGE } from './header-numbers';
import type { Match } from './offer';
import { type Page, headedChapters } from './page';
import { type ScoredStretch, type Stretch, overlap, stretchOf } from './stretches';
import { WORD, hashWords, termsOf } from './terms';
import { fitVerseNumbers } from './verse-numbers';

const MAX_DEFICIT = 20;

export function matchByHeader(
  page: Page,
  shingles: Postings,
  wording: Postings,
  chains: ScoredStretch[],
): Match | null {
  const named = page.headers.find(({ stretch }) => stretch)?.stretch;
  if (!named) return null;
  const chapters = headedChapters(page);
  const indexes = chapters.map(chapterIndex);
  const conflict = Math.max(...indexes) - Math.min(...indexes) >= MAX_CHAPTERS_ON_PAGE;
  const whole: Stretch[] = chapters.map(stretchOf);
  const here = Math.max(
    ...chains.filter((c) => whole.some((w) => overlap(w, c) > 0)).map((c) => c.score),
  );
  const best = Math.max(...chains.map((c) => c.score));
  const inside = (places?: Uint16Array): boolean =>
    !!places?.some((p) => whole.some((w) => p >= w.first && p <= w.last));
  const fits = fitVerseNumbers(page.text, chapters[0]);
  const phrase = [...shingles.values()].some(inside);
  const name = termsOf(
    hashWords((page.text.match(/\p{Lu}\p{Ll}{3,}/gu) ?? []).join(' ')),
    WORD,
  ).some((t) => inside(wording.get(t)));
  if (conflict || best - here > MAX_DEFICIT || !(phrase || name || fits.length > 0)) return null;
  return { passage: fits.length === 1 ? fits[0] : named, confidence: 'likely' };
}
