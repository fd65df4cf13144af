import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NOTE_LENGTH } from '@/constants/notes';
import type { NoteContent } from '@/types/notes';

import { lastVerseOf } from './verse-numbering';

export type NoteProblem = 'empty' | 'tooLong' | 'badRange';

/** A character can take any number of accents. The longest emoji takes 15 code units. */
const MAX_CODE_UNITS = MAX_NOTE_LENGTH * 16;

const VISIBLE = /[^\s\p{Cc}\p{Default_Ignorable_Code_Point}]/u;

export function isBlank(text: string): boolean {
  return !VISIBLE.test(text);
}

/**
 * How far a text is over the limit, in characters as a person counts them: an emoji, or a letter
 * with its accents, is one. Infinity stands for a text too long to count.
 */
export function excessOf(text: string): number {
  if (text.length <= MAX_NOTE_LENGTH) return 0;
  if (text.length > MAX_CODE_UNITS) return Infinity;
  return Math.max(0, countGraphemes(text) - MAX_NOTE_LENGTH);
}

/** Why a note cannot be stored, if it cannot. The editor and import both ask here. */
export function noteProblem(note: NoteContent): NoteProblem | undefined {
  const { text, verseStart, verseEnd } = note;
  if (verseStart < 1 || verseEnd < verseStart || verseEnd > lastVerseOf(note)) return 'badRange';
  if (isBlank(text)) return 'empty';
  return excessOf(text) > 0 ? 'tooLong' : undefined;
}

/** A text of any length as the texts of one or more notes, parted between words where it can be. */
export function splitToFit(text: string): string[] {
  if (excessOf(text) === 0) return [text];
  const most = [...splitGraphemes(text.slice(0, MAX_CODE_UNITS))].slice(0, MAX_NOTE_LENGTH);
  const lastSpace = most.findLastIndex((character) => /\s/.test(character));
  const part = (lastSpace >= 0 ? most.slice(0, lastSpace + 1) : most).join('');
  return [part, ...splitToFit(text.slice(part.length))];
}

// No `u` flag: Babel rewrites it into a pattern that also takes the character before a lone half.
const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** SQLite's text functions may stop at a NUL, and half a surrogate pair has no UTF-8 form. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '\uFFFD')
    .replace(SURROGATE_PAIR_OR_HALF, (found) => (found.length === 2 ? found : '\uFFFD'));
}
