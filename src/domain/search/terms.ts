import type { Span } from '@/types/bible';
import type { Phrase, SearchTerm } from '@/types/search';

import { foldText } from '../fold-text';

type Word = Span & { folded: string };

// A hyphen may part two words or join one name, so text is read both ways: "offering" finds
// "burnt-offering", and "Beersheba" finds "Beer-sheba".
const HYPHEN_READINGS = [/[\p{L}\p{M}\d]+/gu, /[\p{L}\p{M}\d]+(?:[-‐–][\p{L}\p{M}\d]+)*/gu];

function foldWord(word: string): string {
  // Nearly every word is plain ASCII, and the full fold is slow enough to show in a page of results.
  return /^\w+$/.test(word) ? word.toLowerCase() : foldText(word).replace(/[^\p{L}\d]/gu, '');
}

function wordsOf(text: string, reading: RegExp): Word[] {
  return [...text.matchAll(reading)].map((match) => ({
    start: match.index,
    end: match.index + match[0].length,
    folded: foldWord(match[0]),
  }));
}

function readingsOf(text: string): Word[][] {
  const readings = /[-‐–]/.test(text) ? HYPHEN_READINGS : HYPHEN_READINGS.slice(0, 1);
  return readings.map((reading) => wordsOf(text, reading));
}

/** A text's words as the index holds them: once, or twice if it has a hyphen. */
export function searchablePhrases(text: string): Phrase[] {
  return readingsOf(text).map((words) => words.map(({ folded }) => folded));
}

function termsOf(typed: string, piece: RegExp): SearchTerm[] {
  const pieces =
    foldText(typed)
      .replace(/[“”„«»]/g, '"')
      .match(piece) ?? [];
  return [...new Set(pieces)].map(searchablePhrases).filter(([phrase]) => phrase.length > 0);
}

/** Words and quoted phrases. Anything else, a stray quote included, is punctuation. */
export function parseSearchTerms(typed: string): SearchTerm[] {
  return termsOf(typed, /"[^"]*"|[^\s"]+/g);
}

export function quotedTerms(typed: string): SearchTerm[] {
  return termsOf(typed, /"[^"]*"/g);
}

/** Where the terms stand in a verse, in order. */
export function findTerms(text: string, terms: SearchTerm[]): Span[] {
  const found: Span[] = [];
  for (const words of readingsOf(text)) {
    for (const phrase of terms.flat()) {
      words.forEach(({ start }, first) => {
        if (phrase.every((word, index) => words[first + index]?.folded === word)) {
          found.push({ start, end: words[first + phrase.length - 1].end });
        }
      });
    }
  }
  return found.sort((a, b) => a.start - b.start);
}
