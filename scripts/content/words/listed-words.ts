import { distance } from 'fastest-levenshtein';

import { isSmallWord } from '@/domain/words/small-words';

import { NEGATIVES, type UsageItem } from './usage-list';
import { formsOf } from './word-forms';

/** A KJV word's dictionary form, and the pieces that spell it in each usage item that has it. */
export type Listing = { base: string; piecesIn: Map<UsageItem, string[]> };

/** As many as there are in "Maher-shalal-hash-baz". */
const MOST_PIECES = 4;

/** The pieces that spell a word end to end: "right(-eous) (-ly, -ness)" has "righteousness". */
function joinPieces(word: string, pieces: string[], most = MOST_PIECES): string[] | undefined {
  if (pieces.includes(word)) return [word];
  for (const first of most > 1 ? pieces : []) {
    const rest = word.startsWith(first) && joinPieces(word.slice(first.length), pieces, most - 1);
    if (rest) return [first, ...rest];
  }
  return undefined;
}

/** "Charity(-ably)" spells "charitably": an ending may take the place of a word's last letters. */
function swapEnding(word: string, { core, endings }: UsageItem): string[] | undefined {
  for (const ending of endings.filter((each) => word.endsWith(each))) {
    const start = word.slice(0, -ending.length).slice(0, 4);
    const first = start.length > 1 && core.find((piece) => piece.startsWith(start));
    if (first) return [first, ending];
  }
  return undefined;
}

/** In "(n-)ever" and "can(-not)" the negative translates another word, so it joins nothing. */
function spell(word: string, item: UsageItem): string[] | undefined {
  const pieces = joinPieces(word, item.pieces) ?? swapEnding(word, item);
  const isNegative = (some: string[]): boolean => some.some((piece) => NEGATIVES.has(piece));
  const isNegated = pieces && pieces.length > 1 && isNegative(pieces) && !isNegative(item.core);
  return isNegated ? undefined : pieces;
}

/** Strong has "music" for "musick" and "Mikmash" for "Michmash". The first letter keeps "un-" out. */
function isSpeltAlike(word: string, piece: string): boolean {
  if (word.length < 5 || word[0] !== piece[0] || [word, piece].some(isSmallWord)) return false;
  return distance(word, piece) <= word.length / 4;
}

/** Reads a word in the light of one entry's usage, which tells "left" the verb from the hand. */
export function lookUp(word: string, items: UsageItem[]): Listing {
  const forms = formsOf(word);
  const listedForm = forms.find((form) => items.some((item) => spell(form, item)));
  const isSameWord = (piece: string): boolean =>
    formsOf(piece).some((form) => forms.includes(form)) ||
    (!listedForm && isSpeltAlike(forms[0], piece));
  const piecesIn = items.map((item): [UsageItem, string[]] => [
    item,
    [...forms.flatMap((form) => spell(form, item) ?? []), ...item.pieces.filter(isSameWord)],
  ]);
  return {
    base: listedForm ?? forms[0],
    piecesIn: new Map(piecesIn.filter(([, pieces]) => pieces.length > 0)),
  };
}
