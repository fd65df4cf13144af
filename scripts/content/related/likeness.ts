import { noun, verb } from 'wink-lemmatizer';

import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import { foldText } from '@/domain/fold-text';
import { verseIn } from '@/domain/verse-numbering';

import type { CrossReferences } from '../cross-references';
import { readTranslation } from '../usfm';
import { cached } from '../words/collections';

/** How alike two verses are, by their keys: 0 if they share nothing, and 1 if everything. */
export type Likeness = (a: number, b: number) => number;

function addTerm<Term>(termsByVerse: Map<number, Set<Term>>, key: number, term: Term): void {
  termsByVerse.set(key, (termsByVerse.get(key) ?? new Set<Term>()).add(term));
}

/** The cosine of two verses' sets of terms, where a term weighs more the fewer verses have it. */
function likenessBy<Term>(termsByVerse: Map<number, Set<Term>>): Likeness {
  const verseCounts = new Map<Term, number>();
  for (const terms of termsByVerse.values()) {
    for (const term of terms) verseCounts.set(term, (verseCounts.get(term) ?? 0) + 1);
  }
  const ids = new Map([...verseCounts.keys()].map((term, id) => [term, id]));
  const weights = [...verseCounts.values()].map(
    (count) => Math.log(termsByVerse.size / count) ** 2,
  );
  const vectors = new Map(
    [...termsByVerse].map(([key, terms]) => {
      const sorted = Int32Array.from(terms, (term) => ids.get(term)!).sort();
      const length = Math.sqrt(sorted.reduce((sum, id) => sum + weights[id], 0));
      return [key, { sorted, length }];
    }),
  );

  return (a, b) => {
    const first = vectors.get(a);
    const second = vectors.get(b);
    if (!first || !second) return 0;
    let shared = 0;
    let index = 0;
    for (const id of first.sorted) {
      while (second.sorted[index] < id) index += 1;
      if (second.sorted[index] === id) shared += weights[id];
    }
    return shared / (first.length * second.length);
  };
}

/** Compares the words of all four translations at once, so that one's choice of synonym matters less. */
export function likenessOfWording(): Likeness {
  const wordsByVerse = new Map<number, Set<string>>();
  const lemmaOf = cached((word) => noun(verb(word)));
  for (const verse of TRANSLATION_IDS.flatMap((id) => readTranslation(id))) {
    const key = toVerseKey(verseIn('KJV', verse));
    for (const word of foldText(verse.text).match(/[a-z]+/g) ?? []) {
      addTerm(wordsByVerse, key, lemmaOf(word));
    }
  }
  return likenessBy(wordsByVerse);
}

/** Compares the verses that each is linked with, in either direction. */
export function likenessOfLinks(links: CrossReferences): Likeness {
  const linkedWith = new Map<number, Set<number>>();
  for (const [key, targets] of links) {
    for (const target of targets) {
      addTerm(linkedWith, key, target);
      addTerm(linkedWith, target, key);
    }
  }
  return likenessBy(linkedWith);
}
