import { RIDERS } from '@/domain/words/tags';
import type { StrongsId, WordTag } from '@/types/words';

import { groupBy } from './group-by';
import { phraseWords } from './phrases';
import { type ReadWord, isMainWord, pickRendering } from './pick-rendering';
import type { Occurrence } from './renderings';
import { createUsageReader } from './usage-words';

/** One number on one phrase. */
export type Place = { id: StrongsId; verseKey: number; text: string; tag: WordTag };

type Picker = (words: ReadWord[], place: Place) => ReadWord[];

const FIXED_PAIRS = ['out of', 'according to', 'because of', 'not so'];

/** For pronouns and particles, the word that most often stands alone: "him" in "unto him". */
function grammarPicker(phrases: ReadWord[][]): Picker {
  const alone = groupBy(phrases.filter((words) => words.length === 1).flat(), ({ base }) => base);
  const timesAlone = ({ base }: ReadWord): number => alone.get(base)?.length ?? 0;
  return (words) => {
    const lastTwo = words.slice(-2);
    const listedPair = lastTwo.map(({ folded, isListed }) => (isListed ? folded : '')).join(' ');
    if (FIXED_PAIRS.includes(listedPair)) return lastTwo;
    const [usual] = words.toSorted((a, b) => timesAlone(b) - timesAlone(a));
    const picked = pickRendering(words);
    if (usual && timesAlone(usual) > 0 && picked.length < 2) return [usual];
    return picked.length > 0 ? picked : words.slice(-1);
  };
}

/** "Be not deceived" has the verb's number twice, and its "Be" is no rendering. */
function mainWordPicker(places: Place[]): Picker {
  const verses = groupBy(places, ({ verseKey }) => verseKey);
  return (words, { verseKey }) => {
    const picked = pickRendering(words);
    const isAuxiliary = picked.every(({ base }) => base === 'be' || base === 'have');
    return isAuxiliary && verses.get(verseKey)!.length > 1 ? [] : picked;
  };
}

/** The marker is never translated. The article is at most a small word of the phrase it rides on. */
function pickForRider(words: ReadWord[], { id, tag }: Place): ReadWord[] {
  if (id === 'H853') return [];
  const listed = words.filter(({ isListed }) => isListed);
  return listed.length === 0 && tag.strongsIds.length === 1 ? words.slice(0, 1) : listed.slice(-1);
}

/** Finds the words that translate one entry in each of its places. */
export function findOccurrences(places: Place[], kjvUsage: string): Occurrence[] {
  const read = createUsageReader(kjvUsage);
  const phrases = places.map(({ text, tag }) =>
    phraseWords(text, tag).map((word) => Object.assign(word, read(word.folded))),
  );
  const isGrammarEntry =
    phrases.filter((words) => words.some(isMainWord)).length < phrases.length / 2;
  const pick = isGrammarEntry ? grammarPicker(phrases) : mainWordPicker(places);
  return places.map((place, index) => ({
    verseKey: place.verseKey,
    words: RIDERS.includes(place.id)
      ? pickForRider(phrases[index], place)
      : pick(phrases[index], place),
  }));
}
