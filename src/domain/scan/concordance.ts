import type { Stretch } from '@/types/scan';

import { CHAPTERS } from '../chapters';
import { chaptersIn } from './stretches';

/** Study notes cite their own page too, but on fewer of their lines than this. */
const MIN_ENTRY_SHARE = 0.35;
/** A line of a margin has a reference, but fewer words than this. */
const MIN_WORDS_IN_ENTRY = 3;

const SMALL_WORD = /\b[a-z]{2,}\b(?!\.)/g;
const REFERENCE = /(\d{1,3})[:.] ?(\d{1,3})/;

/** Whether the lines only quote scraps of the passage that they match, each with its reference. */
export function isConcordance(lines: string[], passage: Stretch): boolean {
  const worded = lines.filter(
    (line) => (line.match(SMALL_WORD) ?? []).length >= MIN_WORDS_IN_ENTRY,
  );
  const entries = worded
    .map((line) => REFERENCE.exec(line))
    .filter((found) => found !== null)
    .map(([, chapter, verse]) => ({ chapter: Number(chapter), verse: Number(verse) }))
    // Some Bibles number every verse in full, as "3:16", but there each follows the last.
    .filter(({ verse }, at, all) => verse !== all[at - 1]?.verse + 1);
  if (entries.length < worded.length * MIN_ENTRY_SHARE) return false;

  // A margin that was read across into the text cites other chapters, not this one three times running.
  const chapters = chaptersIn(passage).map((index) => CHAPTERS[index].chapter);
  const isOwn = entries.map(({ chapter }) => chapters.includes(chapter));
  return isOwn.some((own, at) => own && isOwn[at + 1] && isOwn[at + 2]);
}
