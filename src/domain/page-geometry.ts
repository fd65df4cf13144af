import type { Passage, Span } from '@/types/bible';

import { type PageRow, rowLength } from './page-rows';
import { coversVerse } from './passages';
import { nearestVerse } from './verse-numbering';

/** A stretch of the page, in points from its top. */
export type Band = { top: number; bottom: number };

/** A band that holds all of a verse, with its heading. `length` counts its characters. */
export type VerseBand = Band & { verse: number; length: number };

/** Verses to bring into view. Partway through a spoken verse, only the `words` being said must show. */
export type Target = { passage: Passage; words?: Span | null; align: 'top' | 'nearest' };

/** A character's line is estimated, and can be one out either way. */
const LINES_TO_SPARE = { above: 1.5, below: 2 };

/** Where some of the characters in a band lie, judged by their share of its `length`. */
function bandOfSpan(whole: Band, length: number, span: Span, lineHeight: number): Band {
  // The last line is, on average, half full.
  const heightOfCharacter = (whole.bottom - whole.top - lineHeight / 2) / length;
  const top = whole.top + span.start * heightOfCharacter - LINES_TO_SPARE.above * lineHeight;
  const bottom = whole.top + span.end * heightOfCharacter + LINES_TO_SPARE.below * lineHeight;
  return { top: Math.max(top, whole.top), bottom: Math.min(bottom, whole.bottom) };
}

/** Where each verse lies, given where each row does. Nested Text has no layout of its own. */
export function locateVerses(rows: PageRow[], rowBands: Band[], lineHeight: number): VerseBand[] {
  const verses = new Map<number, VerseBand>();
  rows.forEach((row, index) => {
    let reached = 0;
    for (const { verse, text, start, end } of row.pieces) {
      const span = { start: reached, end: reached + end - start };
      const { top, bottom } = bandOfSpan(rowBands[index], rowLength(row), span, lineHeight);
      verses.set(verse, { verse, length: text.length, top: verses.get(verse)?.top ?? top, bottom });
      reached = span.end;
    }
  });
  return [...verses.values()];
}

/** The offset that has a verse at the top. The first verse has the chapter's opening above it. */
export function offsetOfVerse(verses: VerseBand[], verse: number): number {
  return verse === 1 ? 0 : nearestVerse(verses, verse).top;
}

/** The first and last verses of which some part can be read. */
export function versesInView(
  verses: VerseBand[],
  view: Band,
  lineHeight: number,
): Pick<Passage, 'verseStart' | 'verseEnd'> {
  const verseAt = (y: number): number =>
    (verses.findLast(({ top }) => top <= y) ?? verses[0]).verse;
  return {
    verseStart: verseAt(view.top + lineHeight / 2),
    verseEnd: verseAt(view.bottom - lineHeight),
  };
}

/**
 * The offset that shows a target, which is the view's own if it is showing already. Otherwise the
 * target goes to the top, or for `nearest` the page moves as little as it can.
 */
export function offsetShowing(
  verses: VerseBand[],
  { passage, words, align }: Target,
  view: Band,
  lineHeight: number,
): number {
  const wanted = verses.filter(({ verse }) => coversVerse(passage, verse));
  if (wanted.length === 0) return view.top;

  const height = view.bottom - view.top;
  const whole = { top: wanted[0].top, bottom: wanted[wanted.length - 1].bottom };
  const needed = words?.start ? bandOfSpan(whole, wanted[0].length, words, lineHeight) : whole;
  if (needed.top >= view.top && needed.bottom <= view.bottom) return view.top;

  const band = whole.bottom - whole.top > height ? needed : whole;
  if (align === 'top') return band.top;
  const [, nearest] = [band.top, band.bottom - height, view.top].sort((a, b) => a - b);
  return nearest;
}
