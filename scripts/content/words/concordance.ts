import { RIDERS } from '@/domain/words/tags';
import type { Rendering, StrongsId, WordUse } from '@/types/words';

import type { Dictionary } from './dictionary';
import { groupBy } from './group-by';
import { type Place, findOccurrences } from './occurrences';
import type { TaggedText } from './phrases';
import { type Occurrence, countVerses, groupRenderings, toRendering } from './renderings';

/** `share` is how usual this rendering is for the entry, from 0 to 1. */
type RankedUse = WordUse & { verseKey: number; share: number };

/** How the KJV uses one entry. */
type EntryUsage = {
  occurrences: Occurrence[];
  renderings: Rendering[];
  verseCount: number;
  uses: RankedUse[];
};

export type Concordance = Map<StrongsId, EntryUsage>;

function studyEntry(places: Place[], kjvUsage: string): EntryUsage {
  const occurrences = findOccurrences(places, kjvUsage);
  const groups = groupRenderings(occurrences);
  const renderings = groups.map(toRendering);
  const renderingOf = new Map(
    groups.flatMap((group, id) => group.map((item) => [item, renderings[id]])),
  );
  const uses = places.map((place, index): RankedUse => {
    const { id, verseKey, tag: phrase } = place;
    const { words } = occurrences[index];
    const rendering = renderingOf.get(occurrences[index]);
    if (!rendering) return { id, verseKey, phrase, mark: phrase, share: 0 };
    const mark = { start: words[0].start, end: words[words.length - 1].end };
    return {
      id,
      verseKey,
      phrase,
      mark,
      share: rendering.count / places.length,
      renderingId: rendering.id,
    };
  });
  return { occurrences, renderings, verseCount: countVerses(occurrences), uses };
}

export function buildConcordance(texts: TaggedText[], dictionary: Dictionary): Concordance {
  const places = texts.flatMap(({ key, text, tags }) =>
    tags.flatMap((tag) => tag.strongsIds.map((id) => ({ id, verseKey: key, text, tag }))),
  );
  const placesById = groupBy(places, ({ id }) => id);
  return new Map(
    Array.from(dictionary, ([id, { kjvUsage }]) => [
      id,
      studyEntry(placesById.get(id) ?? [], kjvUsage),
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
