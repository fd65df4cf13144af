import type { Span } from '@/types/bible';
import type { SoughtWord } from '@/types/search';

import { isSmallWord } from '../words/small-words';
import { type StemmedWord, stemWords } from './stems';

/** How near one text comes to what was typed. */
export type Closeness = {
  /** From 0 to 1: how much of it the text has, in order and close together. */
  inOrder: number;
  /** For each sought word, the weight that the text earns for having it anywhere. */
  held: number[];
  /** The text has the whole phrase, in some form of each word. */
  hasPhrase: boolean;
  /** It has it letter for letter. */
  hasVeryWords: boolean;
  /** It has it between marks of punctuation, as "It is finished" is a saying of its own. */
  hasWholeClause: boolean;
};

/** Sought word number `sought` is the text's word number `at`. */
type Hit = { sought: number; at: number; weight: number };

/** Hits in the order typed, given by the last of them. */
type Chain = Hit & { score: number; before?: Chain };

/** What two words earn for standing side by side, in the units of a word's weight. */
const PAIR_WEIGHT = 0.75;
const GAP_COST = 0.5;

export function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function totalWeight(sought: SoughtWord[]): number {
  return sum(sought.map(({ weight }) => weight));
}

function hitsOf(sought: SoughtWord[], words: StemmedWord[]): Hit[] {
  const hits: Hit[] = [];
  sought.forEach(({ weights }, index) => {
    for (let at = 0; at < words.length; at += 1) {
      const weight = weights.get(words[at].stem);
      if (weight) hits.push({ sought: index, at, weight });
    }
  });
  return hits;
}

function linkScore(from: Hit, to: Hit): number {
  const [typedGap, printedGap] = [to.sought - from.sought, to.at - from.at];
  if (typedGap < 1 || printedGap < 1) return -Infinity;
  if (typedGap === 1 && printedGap === 1) return PAIR_WEIGHT;
  return -GAP_COST * Math.log(1 + Math.abs(printedGap - typedGap));
}

function bestChain(hits: Hit[]): { score: number; links: Hit[] } {
  const chains: Chain[] = [];
  let best: Chain | undefined;
  for (const hit of hits) {
    const chain: Chain = { ...hit, score: hit.weight, before: undefined };
    for (const before of chains) {
      const score = before.score + linkScore(before, hit) + hit.weight;
      if (score > chain.score) Object.assign(chain, { score, before });
    }
    chains.push(chain);
    if (!best || chain.score > best.score) best = chain;
  }

  const links: Hit[] = [];
  for (let link = best; link; link = link.before) links.unshift(link);
  return { score: best?.score ?? 0, links };
}

function isWholeClause(text: string, phrase: StemmedWord[]): boolean {
  const before = text.slice(0, phrase[0].start).trimEnd().slice(-1);
  const after = text
    .slice(phrase[phrase.length - 1].end)
    .trimStart()
    .slice(0, 1);
  return !/\p{L}/u.test(before + after);
}

export function closenessOf(sought: SoughtWord[], text: string): Closeness {
  const words = stemWords(text);
  const hits = hitsOf(sought, words);
  const held = sought.map(() => 0);
  for (const hit of hits) held[hit.sought] = Math.max(held[hit.sought], hit.weight);

  const phrases = hits
    .filter((hit) => hit.sought === 0)
    .map(({ at }) => words.slice(at, at + sought.length))
    .filter((run) => sought.every(({ stem }, index) => run[index]?.stem === stem));
  return {
    inOrder: bestChain(hits).score / (totalWeight(sought) + PAIR_WEIGHT * (sought.length - 1)),
    held,
    hasPhrase: phrases.length > 0,
    hasVeryWords: phrases.some((run) =>
      run.every(({ word }, index) => word === sought[index].word),
    ),
    hasWholeClause: sought.length > 1 && phrases.some((run) => isWholeClause(text, run)),
  };
}

/** The stretches of a text that match. A small word such as "the" is never marked alone. */
export function matchingSpans(sought: SoughtWord[], text: string): Span[] {
  const words = stemWords(text);
  const hits = hitsOf(sought, words);
  const isMain = (at: number): boolean => !isSmallWord(words[at].word);
  const inChain = bestChain(hits).links.map(({ at }) => at);
  const matching = new Set([...inChain, ...hits.map(({ at }) => at).filter(isMain)]);

  const spans: Span[] = [];
  words.forEach(({ start, end }, at) => {
    if (!matching.has(at)) return;
    if (matching.has(at - 1)) spans[spans.length - 1].end = end;
    else if (isMain(at) || matching.has(at + 1)) spans.push({ start, end });
  });
  return spans;
}
