import type { Stretch } from '@/types/scan';

import { CHAPTERS } from '../chapters';
import { type Page, isBookNamed, isEnglishProse, isHeaded } from './page';
import { chaptersIn, sizeOf } from './stretches';

/** The longest verse of the King James Version has as many. */
const MAX_WORDS_TO_A_VERSE = 90;
/** More verses than this among other words are taken for a study Bible's, with its notes. */
const MAX_VERSES_QUOTED = 3;
/** Study notes cite their own page too, but on fewer of their lines than this. */
const MIN_ENTRY_SHARE = 0.35;
/** A line of a margin has a reference, but fewer words than this. */
const MIN_WORDS_IN_ENTRY = 3;

const SMALL_WORD = /\b[a-z]{2,}\b(?!\.)/g;
const REFERENCE = /(\d{1,3})[:.] ?(\d{1,3})/;
/** With no full stop, "a" is a word, and "i", "j" or "l" may be the rule between two columns. */
const INITIAL = /(?:^| )([a-z]\.|[b-hkm-z])(?: |$)/;

/** A verse or two in a frame full of other words, as in a sermon or a novel. */
function isQuotation({ words }: Page, passage: Stretch): boolean {
  const verses = sizeOf(passage);
  // A Bible's page may hold one more verse, which was misread.
  return verses <= MAX_VERSES_QUOTED && words.length > (verses + 1) * MAX_WORDS_TO_A_VERSE;
}

/** Most concordances cut the word that they list to its first letter, in line after line. */
function repeatsAnInitial(lines: string[]): boolean {
  const initials = lines.flatMap((line) => INITIAL.exec(line)?.[1] ?? []);
  const repeats = initials.filter((initial, at) => initial === initials[at - 1]);
  return repeats.length > Math.max(1, lines.length * MIN_ENTRY_SHARE);
}

/** Whether the lines only quote scraps of the passage that they match, each with its reference. */
function citesLineByLine(lines: string[], passage: Stretch): boolean {
  const entries = lines
    .map((line) => REFERENCE.exec(line))
    .filter((found) => found !== null)
    .map(([, chapter, verse]) => ({ chapter: Number(chapter), verse: Number(verse) }))
    // Some Bibles number every verse in full, as "3:16", but there each follows the last.
    .filter(({ verse }, at, all) => verse !== all[at - 1]?.verse + 1);
  if (entries.length < lines.length * MIN_ENTRY_SHARE) return false;

  // A margin that was read across into the text cites other chapters, not this one three times running.
  const chapters = chaptersIn(passage).map((index) => CHAPTERS[index].chapter);
  const isOwn = entries.map(({ chapter }) => chapters.includes(chapter));
  return isOwn.some((own, at) => own && isOwn[at + 1] && isOwn[at + 2]);
}

/** Whether a page that has a passage's words is from a concordance, or a book that quotes it. */
export function isOtherBook(page: Page, passage: Stretch): boolean {
  const lines = page.text
    .split('\n')
    .filter((line) => (line.match(SMALL_WORD) ?? []).length >= MIN_WORDS_IN_ENTRY);
  if (citesLineByLine(lines, passage)) return true;
  if (isHeaded(page, passage) || isBookNamed(page, passage)) return false;
  // In other languages a lone letter can be a common word.
  return isQuotation(page, passage) || (repeatsAnInitial(lines) && isEnglishProse(page.text));
}
