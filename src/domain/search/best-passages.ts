import type { Passage } from '@/types/bible';
import type { NamedPassage, SoughtWord } from '@/types/search';

import { isSameChapter } from '../chapters';
import { overlaps, passageOf } from '../passages';
import { lastVerseOf } from '../verse-numbering';
import { isSmallWord } from '../words/small-words';
import { totalWeight } from './closeness';
import { stemWords } from './stems';

type Judged = { passage: NamedPassage; share: number; isNamed: boolean; score: number };

/** A name must have this share of the weight of the words typed. */
const LEAST_SHARE = 0.65;
const POINTS = { typedInName: 3, nameTyped: 1, familiar: 0.5 };

/** People add these to a name, as in "the story of Daniel and the lions' den". */
const LOOSE_WORDS = new Set(['the', 'a', 'of', 'and', 'in', 'at', 'on', 'to', 'story']);

export function isNameWord({ word }: { word: string }): boolean {
  return !isSmallWord(word) && !LOOSE_WORDS.has(word);
}

function judge(sought: SoughtWord[], passage: NamedPassage): Judged {
  const name = stemWords(passage.name);
  const isInName = (typed: SoughtWord): boolean => name.some(({ stem }) => stem === typed.stem);
  const meant = sought.filter(({ word }) => !LOOSE_WORDS.has(word));
  const share = totalWeight(meant.filter(isInName)) / totalWeight(meant);

  const mainInName = name.filter(isNameWord);
  const alsoTyped = mainInName.filter(({ stem }) => sought.some((typed) => typed.stem === stem));
  const shareOfName = alsoTyped.length / mainInName.length;
  const isNamed = passage.isFamiliar && shareOfName === 1 && meant.every(isInName);
  return {
    passage,
    share,
    isNamed,
    score:
      POINTS.typedInName * share +
      POINTS.nameTyped * shareOfName +
      (passage.isFamiliar ? POINTS.familiar : 0),
  };
}

/** As much of a named passage as lies in its first chapter. */
export function openingOf({ first, last }: NamedPassage): Passage {
  const verseEnd = isSameChapter(first, last) ? last.verse : lastVerseOf(first);
  return { ...passageOf(first), verseEnd };
}

/** The passages whose familiar name is just what was typed or, failing that, the nearest names. */
export function bestPassages(
  sought: SoughtWord[],
  candidates: NamedPassage[],
  limit: number,
): { passages: NamedPassage[]; isNamed: boolean } {
  const ranked = candidates
    .map((passage) => judge(sought, passage))
    .filter(({ share }) => share >= LEAST_SHARE)
    .sort((a, b) => b.score - a.score);
  const named = ranked.filter(({ isNamed }) => isNamed);

  const passages: NamedPassage[] = [];
  for (const { passage } of named.length > 0 ? named : ranked) {
    const isRepeat = passages.some((kept) => overlaps(openingOf(kept), openingOf(passage)));
    if (!isRepeat) passages.push(passage);
  }
  return { passages: passages.slice(0, limit), isNamed: named.length > 0 };
}
