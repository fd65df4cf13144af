import { isSmallWord } from '@/domain/words/small-words';

import type { PhraseWord } from './phrases';
import type { UsageWord } from './usage-words';

export type ReadWord = PhraseWord & UsageWord;

const PARTICLES = new Set('out up down forth away off back again aside abroad together'.split(' '));
const OBJECTS = new Set('me thee him her it us you them thou ye he she they we i not'.split(' '));
const QUANTIFIERS = new Set('no any every all some such these those'.split(' '));
const JOINERS = new Set(['to', 'of', 'in']);

export function isMainWord({ folded }: PhraseWord): boolean {
  return !isSmallWord(folded);
}

/** A tag takes in the untagged words before it, so the last likely word is the best. */
function findHead(words: ReadWord[]): number {
  const choices = [
    words.findLastIndex((word) => word.isListed && isMainWord(word)),
    words.findLastIndex((word) => word.isListed || isMainWord(word)),
    words.findLastIndex(({ folded }) => PARTICLES.has(folded)),
  ];
  return choices.find((index) => index !== -1) ?? -1;
}

/** The start of "burnt offering", "put to death" or "no man". */
function wordsBefore(words: ReadWord[], head: number): ReadWord[] {
  const start = JOINERS.has(words[head - 1]?.folded) ? head - 2 : head - 1;
  const before = words.slice(start, head);
  const first: ReadWord | undefined = words[start];
  const belongs =
    first?.isListed &&
    (isMainWord(first) || QUANTIFIERS.has(first.folded)) &&
    before.every((word) => !word.endsClause);
  return belongs ? before : [];
}

/** The end of "went out" or "brought them forth". */
function particleAfter(words: ReadWord[], head: number): ReadWord[] {
  const next = words.slice(head + 1).find(({ folded }) => !OBJECTS.has(folded));
  return next && PARTICLES.has(next.folded) && !words[head].endsClause ? [next] : [];
}

/** The words of a tagged phrase that translate an entry: none, if it is a stray "he" or "shall". */
export function pickRendering(words: ReadWord[]): ReadWord[] {
  const head = findHead(words);
  if (head === -1) return [];
  return [...wordsBefore(words, head), words[head], ...particleAfter(words, head)];
}
