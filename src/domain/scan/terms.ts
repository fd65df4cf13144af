import { toWords } from './words';

/** A run of words that the index holds, unless more verses than `maxVerses` share it. */
export type TermKind = { words: number; maxVerses: number };

export const SHINGLE: TermKind = { words: 4, maxVerses: 30 };
export const PAIR: TermKind = { words: 2, maxVerses: 300 };
export const WORD: TermKind = { words: 1, maxVerses: 1500 };

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Each word of a text as a number (FNV-1a), which is all that matching needs of it. */
export function hashWords(text: string): number[] {
  return toWords(text).map((word) => {
    let hash = FNV_OFFSET;
    for (let at = 0; at < word.length; at += 1) {
      hash = Math.imul(hash ^ word.charCodeAt(at), FNV_PRIME);
    }
    return hash;
  });
}

/** The hash of the term that starts at each word. */
export function termsOf(wordHashes: number[], kind: TermKind): number[] {
  const terms: number[] = [];
  for (let start = 0; start + kind.words <= wordHashes.length; start += 1) {
    let hash = FNV_OFFSET;
    for (let at = start; at < start + kind.words; at += 1) {
      hash = Math.imul(hash ^ wordHashes[at], FNV_PRIME);
    }
    terms.push(hash >>> 0);
  }
  return terms;
}
