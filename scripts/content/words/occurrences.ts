import { cached, groupBy } from './collections';
import { lookUp } from './listed-words';
import { type PiecesOf, REACH, matchItem } from './match-item';
import { type Tagging, type VerseWord, countVerses, isMainWord } from './phrases';
import { NEGATIVES, type UsageItem, readUsage } from './usage-list';

export type ReadWord = VerseWord & { base: string };

/** The words that translate an entry at one tag, and the usage item that they match. */
export type Occurrence = { tagging: Tagging; item: UsageItem; words: ReadWord[] };

/** A wording in fewer verses than this may be a slip of the tagging. */
const VERSES_TO_TRUST_A_WORDING = 3;

export function hasWord({ words }: Occurrence, { index }: VerseWord): boolean {
  return words.some((word) => word.index === index);
}

/** Best is the item that explains most of the phrase. A tag takes in the untagged words before it. */
function byMerit(a: Occurrence, b: Occurrence): number {
  const [ownA, ownB] = [a, b].map((each) =>
    each.tagging.sameNumber.filter((word) => hasWord(each, word)),
  );
  return (
    ownB.filter(isMainWord).length - ownA.filter(isMainWord).length ||
    Number(a.item.sign !== undefined) - Number(b.item.sign !== undefined) ||
    ownB.length - ownA.length ||
    a.words.length - b.words.length ||
    ownB[ownB.length - 1].index - ownA[ownA.length - 1].index
  );
}

function findItems(taggings: Tagging[], items: UsageItem[]): Occurrence[] {
  const listingOf = cached((word) => lookUp(word, items));

  function match(tagging: Tagging, item: UsageItem): Occurrence {
    const piecesOf: PiecesOf = ({ folded }) => listingOf(folded).piecesIn.get(item) ?? [];
    const words = matchItem(item, tagging, piecesOf).map((word) =>
      Object.assign({ base: listingOf(word.folded).base }, word),
    );
    return { tagging, item, words };
  }

  return taggings.flatMap((tagging) => {
    const likely = tagging.words.flatMap(({ folded }) => [...listingOf(folded).piecesIn.keys()]);
    return Array.from(new Set(likely), (item) => match(tagging, item))
      .filter(({ words }) => words.length > 0)
      .sort(byMerit)
      .slice(0, 1);
  });
}

/** A phrase's words, if they can only be this entry's: no negative, and no scrap of a listed item. */
function ownWording({ isShared, words }: Tagging, items: UsageItem[], isSmall: boolean): string {
  if (isShared || words.some(({ folded }) => NEGATIVES.has(folded))) return '';
  if (isSmall) return words.length === 1 && !isMainWord(words[0]) ? words[0].folded : '';
  const listings = words
    .filter((word) => isMainWord(word) && word.clause === words[words.length - 1].clause)
    .map(({ folded }) => lookUp(folded, items));
  const isScrap = listings.length === 1 && listings[0].piecesIn.size > 0;
  return isScrap ? '' : listings.map(({ base }) => base).join(' ');
}

/** Strong leaves out a few, such as "him" for G846: wordings that recur where none of his is found. */
function findListedAndUnlisted(taggings: Tagging[], items: UsageItem[]): Occurrence[] {
  const listed = findItems(taggings, items);
  const explained = new Set(listed.map(({ tagging }) => tagging.verseKey));
  const rest = taggings.filter(({ verseKey }) => !explained.has(verseKey));
  // A pronoun, preposition or particle.
  const isSmall =
    taggings.filter(({ words }) => words.some(isMainWord)).length < taggings.length / 2;
  const unlisted = [...groupBy(rest, (tagging) => ownWording(tagging, items, isSmall))]
    .filter(([, group]) => countVerses(group) >= VERSES_TO_TRUST_A_WORDING)
    .flatMap(([wording]) => readUsage(wording));
  return [...listed, ...findItems(rest, unlisted)];
}

function isAuxiliary({ base }: ReadWord): boolean {
  return ['be', 'have', 'do'].includes(base);
}

function isNear(a: VerseWord, b: VerseWord): boolean {
  return Math.abs(a.index - b.index) <= REACH;
}

/** "Be not deceived" has the verb's number twice, and its "Be" is no rendering of its own. */
function isAuxiliaryOf(part: Occurrence, whole: Occurrence): boolean {
  return (
    part.words.every(isAuxiliary) &&
    whole.words.some(
      (word) => isMainWord(word) && !isAuxiliary(word) && isNear(word, part.words[0]),
    )
  );
}

/** As "make" is of "make void", where each word has a tag. */
function isPartOf(part: Occurrence, whole: Occurrence): boolean {
  return part.words.length < whole.words.length && part.words.every((word) => hasWord(whole, word));
}

function isNegative({ words }: Occurrence): boolean {
  return words.some(({ base }) => NEGATIVES.has(base));
}

/** Greek doubles its negatives, so its "no one" is the "any" of "neither said they any". */
function lacksItsNegative(occurrence: Occurrence): boolean {
  const { tagging, words } = occurrence;
  return (
    !isNegative(occurrence) &&
    tagging.verse.some((word) => NEGATIVES.has(word.folded) && isNear(word, words[0]))
  );
}

/** Finds one of Strong's usage items at each of an entry's tags. A tag with none gives nothing. */
export function findOccurrences(taggings: Tagging[], items: UsageItem[]): Occurrence[] {
  const verses = groupBy(findListedAndUnlisted(taggings, items), ({ tagging }) => tagging.verseKey);
  const found = [...verses.values()].flatMap((inVerse) =>
    inVerse.filter(
      (part) => !inVerse.some((whole) => isPartOf(part, whole) || isAuxiliaryOf(part, whole)),
    ),
  );
  const isNegativeWord = found.filter(isNegative).length > found.length / 3;
  return isNegativeWord ? found.filter((occurrence) => !lacksItsNegative(occurrence)) : found;
}
