import type { Postings } from '@/types/scan';

import { VERSE_COUNT } from '../verse-ordinals';
import { type ScoredStretch, bestFirst } from './stretches';
import { PAIR, WORD, termsOf } from './terms';

// A chain follows the page through the Bible: shared words, in order, in verses that stay put or
// move gently on. It gains by each word's rarity and fades as the page goes by.

/** A pair's words have already counted singly. */
const PAIR_WEIGHT = 0.5;
const COST_PER_WORD = 0.15;
const COST_PER_VERSE = 1.5;
const MAX_VERSE_STEP = 2;
/** About a column of print. */
const BLOCK_VERSES = 12;

/** A term at position `at` on the page, with the verses that have it. */
type Clue = { at: number; ordinals: Uint16Array; weight: number };

function findClues(words: number[], postings: Postings): Clue[] {
  const clues: Clue[] = [];
  const timesSeen = new Map<number, number>();
  function add(at: number, term: number, share: number): void {
    const ordinals = postings.get(term);
    if (!ordinals) return;
    const times = (timesSeen.get(term) ?? 0) + 1;
    timesSeen.set(term, times);
    clues.push({ at, ordinals, weight: (share * Math.log(VERSE_COUNT / ordinals.length)) / times });
  }
  const pairs = termsOf(words, PAIR);
  termsOf(words, WORD).forEach((word, at) => {
    add(at, word, 1);
    add(at, pairs[at], PAIR_WEIGHT);
  });
  return clues;
}

/** For each verse, the score and first verse of the best chain that ends there. */
function followClues(clues: Clue[]): { scores: Float32Array; firsts: Uint16Array } {
  const scores = new Float32Array(VERSE_COUNT);
  const firsts = new Uint16Array(VERSE_COUNT);
  // Rather than fade every open chain at each word, the level that counts as zero rises.
  const levels = new Float32Array(VERSE_COUNT);
  const openedAt = new Uint16Array(VERSE_COUNT);
  for (const { at, ordinals, weight } of clues) {
    const zero = at * COST_PER_WORD;
    // Backwards, so that a clue never extends a chain that it has just extended.
    for (let index = ordinals.length - 1; index >= 0; index -= 1) {
      const ordinal = ordinals[index];
      let level = zero;
      let first = ordinal;
      for (let step = 0; step <= MAX_VERSE_STEP && step <= ordinal; step += 1) {
        const continued = levels[ordinal - step] - step * COST_PER_VERSE;
        if (continued > level) {
          level = continued;
          first = openedAt[ordinal - step];
        }
      }
      level += weight;
      levels[ordinal] = level;
      openedAt[ordinal] = first;
      if (level - zero > scores[ordinal]) {
        scores[ordinal] = level - zero;
        firsts[ordinal] = first;
      }
    }
  }
  return { scores, firsts };
}

/** The best chain that ends in each block of verses, strongest first. */
export function findChains(words: number[], postings: Postings): ScoredStretch[] {
  const { scores, firsts } = followClues(findClues(words, postings));
  const chains: ScoredStretch[] = [];
  for (let block = 0; block < VERSE_COUNT; block += BLOCK_VERSES) {
    const blockEnd = Math.min(block + BLOCK_VERSES, VERSE_COUNT);
    let last = block;
    for (let ordinal = block; ordinal < blockEnd; ordinal += 1) {
      if (scores[ordinal] > scores[last]) last = ordinal;
    }
    if (scores[last] > 0) chains.push({ first: firsts[last], last, score: scores[last] });
  }
  return bestFirst(chains, ({ score }) => score);
}
