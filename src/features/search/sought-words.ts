import { type StemChoice, selectStemChoices, selectWordsUnder } from '@/db/stem-search';
import { likeliestWord } from '@/domain/search/spelling';
import { type StemmedWord, stemWords } from '@/domain/search/stems';
import { isSmallWord } from '@/domain/words/small-words';
import type { Database } from '@/types/database';
import type { SoughtWord } from '@/types/search';

/** A pasted passage is ranked by its opening, which is about one verse. */
export const MOST_WORDS = 20;
const VERSES_IN_BIBLE = 31_102;
/** What an older or a joined word is worth beside the one that was typed. */
const STAND_IN_SHARE = 0.8;

/** Translators choose words such as "about" and "whose" freely, so their rarity means less. */
const SMALL_WORD_SHARE = 0.7;

/** About 2.8 for a word in one verse, and 1.4 for "God". The root keeps one rare word from deciding. */
function weightOf(verseCount: number): number {
  return Math.sqrt(Math.log(VERSES_IN_BIBLE / (verseCount + 10)));
}

function weigh({ start, word, stem }: StemmedWord, choices: StemChoice[]): SoughtWord {
  const verseCount = choices.find((choice) => choice.stem === stem)?.verseCount ?? 0;
  const own = weightOf(verseCount) * (isSmallWord(word) ? SMALL_WORD_SHARE : 1);
  const weights = new Map(
    choices.map((choice) => [
      choice.stem,
      choice.stem === stem ? own : STAND_IN_SHARE * Math.min(own, weightOf(choice.verseCount)),
    ]),
  );
  return {
    start,
    word,
    stem,
    weights,
    weight: weights.size > 0 ? Math.max(...weights.values()) : own,
  };
}

/** The stem of two words written as one, since "peace makers" may be printed "peacemakers". */
function joinedStem(first = '', second = ''): string[] {
  const mayJoin = [first, second].every((word) => /^[a-z]+$/.test(word) && !isSmallWord(word));
  return mayJoin ? [stemWords(first + second)[0].stem] : [];
}

async function weighWords(db: Database, words: StemmedWord[]): Promise<SoughtWord[]> {
  const stems = words.map((word, index) => [
    word.stem,
    ...joinedStem(words[index - 1]?.word, word.word),
    ...joinedStem(word.word, words[index + 1]?.word),
  ]);
  const choices = await selectStemChoices(db, stems.flat());
  return words.map((word, index) =>
    weigh(
      word,
      choices.filter(({ typed }) => stems[index].includes(typed)),
    ),
  );
}

/** The words to look for. `readAs` is the text once its unknown words are respelled, if any are. */
export async function readSoughtWords(
  db: Database,
  typed: string,
): Promise<{ sought: SoughtWord[]; readAs?: string }> {
  const words = stemWords(typed).slice(0, MOST_WORDS);
  const sought = await weighWords(db, words);
  const unknown = words.filter(
    ({ word }, index) => sought[index].weights.size === 0 && /^[a-z]+$/.test(word),
  );

  let readAs = typed;
  // From the end, so that the earlier words stay where they are.
  for (const { word, start, end } of unknown.reverse()) {
    const meant = likeliestWord(word, await selectWordsUnder(db, word[0]), end === typed.length);
    if (meant) readAs = readAs.slice(0, start) + meant + readAs.slice(end);
  }
  if (readAs === typed) return { sought };
  return { sought: await weighWords(db, stemWords(readAs).slice(0, MOST_WORDS)), readAs };
}
