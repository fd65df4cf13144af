import { type Tagging, type VerseWord, isMainWord } from './phrases';
import { NEGATIVES, type UsageItem } from './usage-list';

/** The pieces of one usage item that spell a word. */
export type PiecesOf = (word: VerseWord) => string[];

/** Words of a usage item that change with the sentence, as in "that is without sin". */
const FILLERS = new Set(
  `a an the and be is are was were been being shall should would may mayest
  that which who of to unto one thing things self selves himself themselves
  he him his she her it they them their i me my we us our thou thee thy ye you your`.split(/\s+/),
);
const PARTICLES = new Set('out up down forth away off back again aside abroad together'.split(' '));
const OBJECTS = new Set('me thee him her it us you them thou ye he she they we i not'.split(' '));
const JOINERS = new Set(['to', 'of', 'in']);

/** How many words apart a rendering's parts may be, as in "crucify … afresh". */
export const REACH = 7;

function neededPieces({ core }: UsageItem): string[] {
  const needed = core.filter((piece) => !FILLERS.has(piece));
  return needed.length > 0 ? needed : core;
}

/** The start of "cause to dwell" or "mighty man". */
function optionBefore(first: VerseWord, { words }: Tagging): VerseWord | undefined {
  const before = words.findLast(({ index, folded }) => index < first.index && !JOINERS.has(folded));
  return before?.clause === first.clause && isMainWord(before) ? before : undefined;
}

/** The end of "young man", "out of" or "brought them forth". */
function optionAfter(
  last: VerseWord,
  { words, sameNumber, verse }: Tagging,
): VerseWord | undefined {
  const after = verse.slice(last.index + 1).find(({ folded }) => !OBJECTS.has(folded));
  if (after?.clause !== last.clause) return undefined;
  if (PARTICLES.has(after.folded)) return sameNumber.includes(after) ? after : undefined;
  const belongs = !FILLERS.has(after.folded) || (JOINERS.has(after.folded) && !isMainWord(last));
  return belongs && words.includes(after) ? after : undefined;
}

/** Adds the item's other words that stand beside and between those found. */
function withOptions(found: VerseWord[], tagging: Tagging, piecesOf: PiecesOf): VerseWord[] {
  const spelt = found.flatMap(piecesOf);
  const isNew = (word?: VerseWord): word is VerseWord =>
    word !== undefined && piecesOf(word).some((piece) => !spelt.includes(piece));
  const [first, last] = [found[0], found[found.length - 1]];
  const [before, after] = [optionBefore(first, tagging), optionAfter(last, tagging)];
  return tagging.verse
    .slice((isNew(before) ? before : first).index, (isNew(after) ? after : last).index + 1)
    .filter((word) => found.includes(word) || isNew(word));
}

/** An option may stand in for a needed piece, as in "burnt offering (sacrifice)", but not for "not". */
function isWhole(item: UsageItem, spelt: string[]): boolean {
  const needed = neededPieces(item);
  const missing = needed.filter((piece) => !spelt.includes(piece));
  const standIns = new Set(spelt.filter((piece) => !item.core.includes(piece)));
  return (
    missing.length < needed.length &&
    missing.length <= standIns.size &&
    !missing.some((piece) => NEGATIVES.has(piece))
  );
}

/** Turns "inquisition made" round. Longer renderings read better as the verse has them. */
function inListedOrder(words: VerseWord[], { pieces }: UsageItem, piecesOf: PiecesOf): VerseWord[] {
  const [first, second] = words.map((word) => piecesOf(word)[0]);
  const isTurned = words.length === 2 && pieces.indexOf(first) > pieces.lastIndexOf(second);
  return isTurned ? words.toReversed() : words;
}

/**
 * The verse's words for one usage item, or none if the item is not all there. One of them must be
 * in the tagged phrase. The rest are sought there, then under the same number, then in the verse.
 */
export function matchItem(item: UsageItem, tagging: Tagging, piecesOf: PiecesOf): VerseWord[] {
  const needed = neededPieces(item);
  const head =
    tagging.words.findLast((word) => isMainWord(word) && piecesOf(word).length > 0) ??
    tagging.words.findLast((word) => piecesOf(word).some((piece) => needed.includes(piece)));
  if (!head) return [];

  const distance = ({ index }: VerseWord): number => Math.abs(index - head.index);
  for (const scope of [tagging.words, tagging.sameNumber, tagging.verse]) {
    const nearest = scope
      .filter((word) => distance(word) <= REACH)
      .sort((a, b) => distance(a) - distance(b));
    const parts = needed.map((piece) => nearest.find((word) => piecesOf(word).includes(piece)));
    const found = scope.filter((word) => word === head || parts.includes(word));
    const words = withOptions(found, tagging, piecesOf);
    if (isWhole(item, words.flatMap(piecesOf))) return inListedOrder(words, item, piecesOf);
  }
  return [];
}
