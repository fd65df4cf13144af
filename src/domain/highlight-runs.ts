import type { HighlightRun } from '@/types/notes';

import { isSameChapter } from './chapters';
import { versesIn } from './verse-numbering';

function leadsInto(earlier: HighlightRun, later: HighlightRun): boolean {
  const between = { ...earlier, verseStart: earlier.verseEnd + 1, verseEnd: later.verseStart - 1 };
  return (
    earlier.createdAt === later.createdAt &&
    earlier.colour === later.colour &&
    earlier.translationId === later.translationId &&
    isSameChapter(earlier, later) &&
    versesIn(earlier.translationId, between).length === 0
  );
}

/**
 * Joins verses that were highlighted together. They come in the list's order, last verse first, so
 * a run takes the id of its first verse and the next page starts after the whole of it.
 */
export function joinRuns(verses: HighlightRun[]): HighlightRun[] {
  const runs: HighlightRun[] = [];
  for (const verse of verses) {
    const run = runs.at(-1);
    if (run && leadsInto(verse, run)) runs[runs.length - 1] = { ...verse, verseEnd: run.verseEnd };
    else runs.push(verse);
  }
  return runs;
}
