import { RIDERS } from '@/domain/words/tags';

import { largestGroups } from './collections';
import type { Occurrence, ReadWord } from './occurrences';
import { countVerses, isMainWord } from './phrases';
import { NEGATIVES, type Sign } from './usage-list';

/** All the occurrences of one rendering. */
export type CountedRendering = {
  label: string;
  sign?: Sign;
  verseCount: number;
  occurrences: Occurrence[];
};

/** The KJV prints the divine name in capitals. Its other words in capitals are inscriptions. */
const DIVINE_NAMES = ['LORD', 'GOD'];

function baseOf({ words }: Occurrence): string {
  return words.map(({ base }) => base).join(' ');
}

function printedOf({ words }: Occurrence): string {
  return words.map(({ printed }) => printed).join(' ');
}

function caseOf({ words: [first] }: Occurrence): 'lower' | 'capital' | 'divine' | 'unknown' {
  if (DIVINE_NAMES.includes(first.printed)) return 'divine';
  if (first.printed === 'I' || first.printed === 'O') return 'capital';
  if (/^\p{Ll}/u.test(first.printed) || (!isMainWord(first) && first.startsClause)) return 'lower';
  return first.startsClause || /^\p{Lu}{2}/u.test(first.printed) ? 'unknown' : 'capital';
}

/** Parts "God" from "god". A word that opens a clause goes with the commoner. */
function splitByCase(sameWords: Occurrence[]): Occurrence[][] {
  const [commonest = [], ...others] = largestGroups(
    sameWords.filter((item) => caseOf(item) !== 'unknown'),
    caseOf,
  );
  return [[...commonest, ...sameWords.filter((item) => caseOf(item) === 'unknown')], ...others];
}

/**
 * A word met in one form, or that and its plural, keeps it. Others take their dictionary form, as
 * does a "cannot" that stands for "can".
 */
function wordLabel(forms: ReadWord[]): string {
  const shortest = forms.reduce((a, b) => (b.folded.length < a.folded.length ? b : a));
  const alike = [shortest.folded, `${shortest.folded}s`];
  const isKept = forms.every(({ folded }) => alike.includes(folded) && !NEGATIVES.has(folded));
  return isKept ? shortest.printed : shortest.base;
}

/** A name is labelled as it is most often printed. */
function labelOf(occurrences: Occurrence[]): string {
  const [first] = occurrences;
  const isName = caseOf(first) === 'unknown' ? first.item.isName : caseOf(first) !== 'lower';
  if (isName) return printedOf(largestGroups(occurrences, printedOf)[0][0]);
  return first.words
    .map(({ possessive }, index, { length }) => {
      const label = wordLabel(occurrences.map(({ words }) => words[index]));
      return index < length - 1 ? label + possessive : label;
    })
    .join(' ')
    .replace(/^\S+/, (word) => word.toLowerCase());
}

function signOf({ item, tagging: { id, isShared } }: Occurrence): Sign | undefined {
  return item.sign ?? (isShared && !RIDERS.includes(id) ? 'in a phrase' : undefined);
}

function toRendering(occurrences: Occurrence[]): CountedRendering {
  const sign = signOf(largestGroups(occurrences, signOf)[0][0]);
  const label = sign ? `${labelOf(occurrences)} (${sign})` : labelOf(occurrences);
  return {
    label,
    sign,
    verseCount: countVerses(occurrences.map(({ tagging }) => tagging)),
    occurrences,
  };
}

/** One entry's renderings, the one in most verses first. "Loved" and "loveth" are one. */
export function countRenderings(occurrences: Occurrence[]): CountedRendering[] {
  return largestGroups(occurrences, baseOf)
    .flatMap(splitByCase)
    .map(toRendering)
    .sort((a, b) => b.verseCount - a.verseCount);
}
