import type { StrongsId, TermRange } from '@/types/words';

import type { Rewrite } from '../rewrite-text';
import { isSmallWord } from './small-words';
import { plainWords, soundKeys } from './spelling';

const WEIGHTS = { together: 10, whole: 1, otherForm: 0.5, unfinished: 0.000_01 };
const MOST_WORDS = 8;

/** Today's American and British spellings, each with the KJV's. */
const KJV_SPELLINGS: Rewrite[] = [
  [/^(.{3,})or(ed|er|ing|able|y)?$/, '$1our$2'],
  [/^(.{3,})is(e|ed|ing)$/, '$1iz$2'],
  [/(pt|ch|at)er$/, '$1re'],
  [/ense$/, 'ence'],
  [/el(ed|er|ing|or|ous)$/, 'ell$1'],
  [/^show/, 'shew'],
  [/^inquir/, 'enquir'],
  [/^plough/, 'plow'],
  [/^steadfast/, 'stedfast'],
  [/^judgement/, 'judgment'],
  [/^fulfill$/, 'fulfil'],
];

/**
 * The entries that "H430", "h 0430" or a bare "430" may mean. Later lexicons add a letter where
 * they split one of Strong's, as in "H4427a". Words give none.
 */
export function typedIds(typed: string): StrongsId[] {
  const [, letter, digits] =
    /^(?:strongs?)?([hg])?0*(\d+)[a-z]?$/.exec(plainWords(typed).join('')) ?? [];
  if (!digits) return [];
  return (letter ? [letter.toUpperCase()] : ['H', 'G']).map((language) => language + digits);
}

/** The word as a singular, and as the KJV spells it. */
function otherForms(word: string): string[] {
  const singulars = /^.{2,}[^s]s$/.test(word)
    ? [word.slice(0, -1), word.replace(/(s|x|ch|sh|o)es$/, '$1').replace(/ies$/, 'y')]
    : [];
  const respelt = [word, ...singulars].flatMap((form) =>
    KJV_SPELLINGS.map(([today, old]) => form.replace(today, old)),
  );
  return [...new Set([...singulars, ...respelt])].filter((form) => form !== word);
}

function rangesOf(word: string, mayBeUnfinished: boolean): Omit<TermRange, 'word'>[] {
  // One or two letters sound like too much to be of use.
  const spellings = word.length > 2 ? [word, ...soundKeys(word)] : [word];
  const starts = mayBeUnfinished ? spellings : [];
  return [
    ...spellings.map((term) => ({ first: term, last: term, weight: WEIGHTS.whole })),
    ...otherForms(word).map((term) => ({ first: term, last: term, weight: WEIGHTS.otherForm })),
    ...starts.map((term) => ({
      first: term,
      last: `${term}\uffff`,
      weight: WEIGHTS.unfinished,
    })),
  ];
}

/** What to look up for each typed word. Run together, as "beth el" may be, they answer for all. */
export function typedTermRanges(typed: string): TermRange[] {
  const all = plainWords(typed).slice(0, MOST_WORDS);
  const main = all.filter((word) => !isSmallWord(word));
  const together = (all.length > 1 ? rangesOf(all.join(''), true) : []).map((range) => ({
    ...range,
    weight: range.weight * WEIGHTS.together,
  }));
  return (main.length > 0 ? main : all).flatMap((word) =>
    [...rangesOf(word, word === all[all.length - 1]), ...together].map((range) => ({
      word,
      ...range,
    })),
  );
}
