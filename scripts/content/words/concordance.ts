import { RIDERS } from '@/domain/words/tags';
import type { Span } from '@/types/bible';
import type { StrongsId, WordUse } from '@/types/words';

import { groupBy } from './collections';
import type { Dictionary } from './dictionary';
import { type Occurrence, findOccurrences, hasWord } from './occurrences';
import { type TaggedText, type Tagging, countVerses, taggingsOf } from './phrases';
import { type CountedRendering, countRenderings } from './renderings';
import { readUsage } from './usage-list';

/** `share` is how usual this rendering is for the entry, from 0 to 1. */
type RankedUse = WordUse & { verseKey: number; share: number };

/** How the KJV uses one entry. */
export type EntryUsage = {
  renderings: CountedRendering[];
  verseCount: number;
  uses: RankedUse[];
  /** The tags in verses where no rendering was found. */
  unexplained: Tagging[];
};

export type Concordance = Map<StrongsId, EntryUsage>;

/** The part of the tagged phrase that the rendering takes up. */
function markOf(occurrence: Occurrence): Span {
  const inside = occurrence.tagging.words.filter((word) => hasWord(occurrence, word));
  return { start: inside[0].start, end: inside[inside.length - 1].end };
}

function studyEntry(taggings: Tagging[], kjvUsage: string): EntryUsage {
  const renderings = countRenderings(findOccurrences(taggings, readUsage(kjvUsage)));
  const rendered = new Map(
    renderings.flatMap(({ occurrences }, renderingId) =>
      occurrences.map((occurrence) => [
        occurrence.tagging,
        { renderingId, mark: markOf(occurrence), share: occurrences.length / taggings.length },
      ]),
    ),
  );
  const uses = taggings.map((tagging): RankedUse => {
    const { id, verseKey, phrase } = tagging;
    return { id, verseKey, phrase, mark: phrase, share: 0, ...rendered.get(tagging) };
  });
  const explained = new Set(Array.from(rendered.keys(), ({ verseKey }) => verseKey));
  const unexplained = taggings.filter(({ verseKey }) => !explained.has(verseKey));
  return { renderings, verseCount: countVerses(taggings), uses, unexplained };
}

export function buildConcordance(texts: TaggedText[], dictionary: Dictionary): Concordance {
  const taggings = groupBy(texts.flatMap(taggingsOf), ({ id }) => id);
  return new Map(
    Array.from(dictionary, ([id, { kjvUsage }]) => [
      id,
      studyEntry(taggings.get(id) ?? [], kjvUsage),
    ]),
  );
}

/**
 * Each verse's uses in reading order. Of the numbers on one phrase, the first is the one most often
 * rendered that way: "cannot" is the verb "be able" before it is "not".
 */
export function usesByVerse(concordance: Concordance): Map<number, WordUse[]> {
  const rank = ({ id, share }: RankedUse): number => (RIDERS.includes(id) ? -1 : share);
  const verses = groupBy(
    [...concordance.values()].flatMap(({ uses }) => uses),
    ({ verseKey }) => verseKey,
  );
  for (const uses of verses.values())
    uses.sort((a, b) => a.phrase.start - b.phrase.start || rank(b) - rank(a));
  return verses;
}
