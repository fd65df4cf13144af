import type { TranslationId, VerseRef } from '@/types/bible';
import type { FoundVerse, MatchedText, SoughtWord, Wording } from '@/types/search';

import { verseIn } from '../verse-numbering';
import { type Closeness, closenessOf, matchingSpans, sum, totalWeight } from './closeness';

/** A verse in each translation that has it. `fame`, from 0 to 100, is how well it is known. */
export type Candidate = { ref: VerseRef; fame: number; wordings: Wording[] };

type Compared = Wording & Closeness & { score: number };

type Judged = {
  ref: VerseRef;
  /** The closest first. */
  compared: Compared[];
  /** How much of the typed weight the translations have between them. */
  share: number;
  isMatch: boolean;
  hasPhrase: boolean;
  score: number;
};

const WORDING_POINTS = { inOrder: 0.7, inAnyOrder: 0.3, veryWords: 0.15, wholeClause: 0.1 };
/** A verse earns these beside the points of its closest wording. */
const VERSE_POINTS = { inAnyTranslation: 0.6, meanWording: 1, fullFame: 0.7 };

/** Nothing is found unless some verse has most of the typed words, and this share of their weight. */
const LEAST_SHARE = 0.45;
/** A verse without the phrase must come this near to the highest score and the highest share. */
const LEAST_BESIDE_BEST = { score: 0.62, share: 0.55 };
/** Another translation is shown when it has this many more points than the reader's. */
const CLEARLY_CLOSER = 0.12;

function compare(sought: SoughtWord[], wording: Wording): Compared {
  const closeness = closenessOf(sought, wording.text);
  const score =
    WORDING_POINTS.inOrder * closeness.inOrder +
    WORDING_POINTS.inAnyOrder * (sum(closeness.held) / totalWeight(sought)) +
    WORDING_POINTS.veryWords * Number(closeness.hasVeryWords) +
    WORDING_POINTS.wholeClause * Number(closeness.hasWholeClause);
  return { ...wording, ...closeness, score };
}

/** "153" is sought as four words, but was typed as one. */
function countTyped(sought: SoughtWord[]): number {
  return new Set(sought.map(({ start }) => start)).size;
}

function judge(sought: SoughtWord[], { ref, fame, wordings }: Candidate): Judged {
  const compared = wordings
    .map((wording) => compare(sought, wording))
    .sort((a, b) => b.score - a.score);
  const held = sought.map((_, index) => Math.max(...compared.map((each) => each.held[index])));
  const share = sum(held) / totalWeight(sought);
  const found = sought.filter((_, index) => held[index] > 0);
  return {
    ref,
    compared,
    share,
    isMatch: share >= LEAST_SHARE && countTyped(found) > countTyped(sought) / 2,
    hasPhrase: compared.some(({ hasPhrase }) => hasPhrase),
    score:
      compared[0].score +
      VERSE_POINTS.inAnyTranslation * share +
      VERSE_POINTS.meanWording * (sum(compared.map(({ score }) => score)) / compared.length) +
      VERSE_POINTS.fullFame * (fame / 100),
  };
}

function present(
  sought: SoughtWord[],
  { ref, compared }: Judged,
  translationId: TranslationId,
): FoundVerse {
  const marked = ({ text }: Wording): MatchedText => ({ text, marks: matchingSpans(sought, text) });
  const [closest] = compared;
  const own = compared.find((wording) => wording.translationId === translationId);
  const isOtherCloser = !own || closest.score - own.score > CLEARLY_CLOSER;
  return {
    ref: verseIn(translationId, ref),
    own: own && marked(own),
    other: isOtherCloser ? { translationId: closest.translationId, ...marked(closest) } : undefined,
  };
}

/** The verses that have the typed phrase, and then those with the nearest wording. */
export function bestVerses(
  sought: SoughtWord[],
  candidates: Candidate[],
  {
    translationId,
    needsPhrase,
    limit,
  }: { translationId: TranslationId; needsPhrase: boolean; limit: number },
): FoundVerse[] {
  const ranked = candidates
    .map((candidate) => judge(sought, candidate))
    .sort((a, b) => Number(b.hasPhrase) - Number(a.hasPhrase) || b.score - a.score);
  if (!ranked.some(({ isMatch }) => isMatch)) return [];

  const leastScore = LEAST_BESIDE_BEST.score * ranked[0].score;
  const leastShare = LEAST_BESIDE_BEST.share * Math.max(...ranked.map(({ share }) => share));
  const isNear = ({ score, share }: Judged): boolean => score >= leastScore && share >= leastShare;
  return ranked
    .filter((judged) => judged.hasPhrase || (!needsPhrase && isNear(judged)))
    .slice(0, limit)
    .map((judged) => present(sought, judged, translationId));
}
