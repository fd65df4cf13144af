import { countGraphemes } from 'unicode-segmenter/grapheme';

import { MAX_NOTE_LENGTH } from '@/constants/notes';
import type { NoteDraft } from '@/types/notes';

import { lastVerseOf } from './verse-numbering';

export type NoteProblem = 'empty' | 'tooLong' | 'badRange';

/** Characters as a person counts them: an emoji, or a letter with its accents, is one. */
export function noteLength(text: string): number {
  return countGraphemes(text);
}

/** Why a note cannot be saved, if it cannot. The editor, saving and import all ask here. */
export function noteProblem(draft: NoteDraft): NoteProblem | undefined {
  const { text, verseStart, verseEnd } = draft;
  if (text.trim() === '') return 'empty';
  // Counting is slow, and a text never has more characters than code units.
  if (text.length > MAX_NOTE_LENGTH && noteLength(text) > MAX_NOTE_LENGTH) return 'tooLong';
  if (verseStart < 1 || verseEnd < verseStart || verseEnd > lastVerseOf(draft)) return 'badRange';
  return undefined;
}

// No `u` flag: Babel rewrites it into a pattern that also takes the character before a lone half.
const SURROGATE_PAIR_OR_HALF = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** SQLite's text functions may stop at a NUL, and half a surrogate pair has no UTF-8 form. */
export function storableText(text: string): string {
  return text
    .replaceAll('\0', '\uFFFD')
    .replace(SURROGATE_PAIR_OR_HALF, (found) => (found.length === 2 ? found : '\uFFFD'));
}
