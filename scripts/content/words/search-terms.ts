import { isSmallWord } from '@/domain/words/small-words';
import { plainSpelling, plainWords, soundKeys } from '@/domain/words/spelling';
import type { StrongsId } from '@/types/words';

import { groupBy } from './collections';
import type { EntryUsage } from './concordance';
import type { Dictionary } from './dictionary';
import type { Occurrence } from './occurrences';
import { type Tagging, isMainWord } from './phrases';
import type { SourceEntry } from './strongs-xml';

type ScoredTerm = [term: string, score: number];

// A rendering scores for each time that the KJV uses it. Other terms score by the logarithm of the
// entry's frequency, so that "rob" finds the verb before the commoner Hebrew word rôb.
const SCORES = { rendering: 100, headword: 100, sound: 50, prose: 10 };

/** A word in more entries than this is Strong's jargon, like "figuratively" or "Israelite". */
const MOST_ENTRIES_FOR_PROSE_WORD = 80;

/** Well-known spellings that no rule reaches from Strong's. */
const OTHER_SPELLINGS: Record<StrongsId, string[]> = {
  H3068: ['yahweh', 'yahveh', 'yhwh', 'yhvh'],
  H8085: ['shema'],
  G239: ['hallelujah'],
  G2098: ['evangelion'],
  G3875: ['paraclete'],
};

function proseWords({ definition, kjvUsage }: SourceEntry): string[] {
  const words = new Set(plainWords(`${definition} ${kjvUsage}`));
  return [...words].filter((word) => word.length > 2 && !/\d/.test(word) && !isSmallWord(word));
}

export function findJargon(dictionary: Dictionary): Set<string> {
  const groups = groupBy([...dictionary.values()].flatMap(proseWords), (word) => word);
  return new Set(
    [...groups.keys()].filter((word) => groups.get(word)!.length > MOST_ENTRIES_FOR_PROSE_WORD),
  );
}

/** Each form of a word scores for all of them, so "loveth" and "love" rank entries alike. */
function renderingTerms(occurrences: Occurrence[]): ScoredTerm[] {
  const forms = occurrences.flatMap(({ words }) => {
    if (words.length < 2) return words;
    const joined = {
      base: words.map(({ base }) => base).join(''),
      folded: words.map(({ folded }) => folded).join(''),
    };
    return [joined, ...words.filter(({ folded }) => !isSmallWord(folded))];
  });
  return [...groupBy(forms, ({ base }) => base)].flatMap(([base, group]) =>
    Array.from(new Set([base, ...group.map(({ folded }) => folded)]), (term): ScoredTerm => [
      term,
      SCORES.rendering * group.length,
    ]),
  );
}

/** Too unsure for a bar, but it should find the entry: "vocation" for G2821. */
function likelyWord({ words, isShared }: Tagging): string[] {
  const last = words.findLast(isMainWord);
  return last && !isShared ? [last.folded] : [];
}

/** Everything that finds an entry, each with its best score. */
export function searchTerms(
  entry: SourceEntry,
  { renderings, uses, unexplained }: EntryUsage,
  jargon: Set<string>,
): Map<string, number> {
  const { id, lemma, transliteration } = entry;
  const scored = (terms: string[], score: number): ScoredTerm[] =>
    terms.map((term) => [term, Math.round(score * Math.log(2 + uses.length))]);
  // Copies in plain letters drop Strong's ᵉ and the tail of his ç: "briyth" and "checed".
  const copies = [transliteration, transliteration.replaceAll('ᵉ', '')].flatMap((word) => [
    word,
    word.replace(/ç/gi, 'c'),
  ]);
  const sounds = [lemma, ...copies].flatMap((word) => soundKeys(plainSpelling(word)).slice(0, 1));
  const terms = [
    ...renderingTerms(renderings.flatMap(({ occurrences }) => occurrences)),
    ...scored([lemma, transliteration].map(plainSpelling), SCORES.headword),
    ...scored(OTHER_SPELLINGS[id] ?? [], SCORES.headword),
    ...scored(sounds, SCORES.sound),
    ...scored(unexplained.flatMap(likelyWord), SCORES.prose),
    ...scored(
      proseWords(entry).filter((word) => !jargon.has(word)),
      SCORES.prose,
    ),
  ];
  return new Map(terms.filter(([term]) => term !== '').sort(([, a], [, b]) => a - b));
}
