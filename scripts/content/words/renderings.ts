import type { Rendering } from '@/types/words';

import { largestGroups } from './group-by';
import { type ReadWord, isMainWord } from './pick-rendering';

/** The words that translate an entry in one place. */
export type Occurrence = { verseKey: number; words: ReadWord[] };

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

/** One entry's occurrences by rendering, commonest first. "Loved" and "loveth" are one. */
export function groupRenderings(occurrences: Occurrence[]): Occurrence[][] {
  const rendered = occurrences.filter(({ words }) => words.length > 0);
  return largestGroups(rendered, baseOf)
    .flatMap(splitByCase)
    .sort((a, b) => b.length - a.length);
}

/** A word met in one form, or that and its plural, keeps it. Others take their dictionary form. */
function wordLabel(forms: ReadWord[]): string {
  const shortest = forms.reduce((a, b) => (b.folded.length < a.folded.length ? b : a));
  const alike = [shortest.folded, `${shortest.folded}s`];
  return forms.every(({ folded }) => alike.includes(folded)) ? shortest.printed : shortest.base;
}

/** A name is labelled as it is most often printed. */
function labelOf(group: Occurrence[]): string {
  const [first] = group;
  if (caseOf(first) !== 'lower') return printedOf(largestGroups(group, printedOf)[0][0]);
  const label = first.words
    .map((_, index) => wordLabel(group.map(({ words }) => words[index])))
    .join(' ');
  return label.replace(/^\S+/, (word) => word.toLowerCase());
}

export function countVerses(occurrences: Occurrence[]): number {
  return new Set(occurrences.map(({ verseKey }) => verseKey)).size;
}

export function toRendering(group: Occurrence[], id: number): Rendering {
  return { id, label: labelOf(group), count: group.length, verseCount: countVerses(group) };
}
