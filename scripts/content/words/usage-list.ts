import { foldText } from '@/domain/fold-text';

/** One item of Strong's list of an entry's renderings, such as "burnt offering (sacrifice)". */
export type UsageItem = {
  /** Without its brackets. */
  text: string;
  /** In Strong's order. A piece is a word, or part of one as in "(be-)love(-ed)". */
  pieces: string[];
  /** The pieces outside brackets. The others are options, which add to these or stand in for one. */
  core: string[];
  /** The options that start with a hyphen. */
  endings: string[];
  isName: boolean;
  sign?: Sign;
};

/** Marks a rendering that is not the word's own meaning. */
export type Sign = 'by idiom' | 'in a phrase';

/** Strong put X before a rendering that comes from an idiom, and + before one that takes in other words. */
const SIGNS = /(?:\bX\b|\[idiom\]|\+|\[phrase\]) ?/g;

function meaningOfSign(sign: string): Sign {
  return /X|idiom/.test(sign) ? 'by idiom' : 'in a phrase';
}

export function spellOutSigns(usage: string): string {
  return usage.replace(SIGNS, (sign, at: number) => {
    const meaning = meaningOfSign(sign);
    if (usage[at + sign.length] === ')') return meaning;
    const isInBrackets = usage.lastIndexOf('(', at) > usage.lastIndexOf(')', at);
    return isInBrackets ? `${meaning}: ` : `(${meaning}) `;
  });
}

/** With the parts of "(n-)ever", "(un-)awares", "(ig-)norant" and "father(-less)". */
export const NEGATIVES = new Set(
  'no not cannot never neither nor none nothing without n un ig less'.split(' '),
);

/** The text at the same length, with blanks for all that is in brackets. */
function blankBrackets(text: string): string {
  const blanked = text.replace(/\([^()]*\)/g, (bracket) => ' '.repeat(bracket.length));
  return blanked === text ? text : blankBrackets(blanked);
}

/** The items as Strong wrote them, without the remarks that may follow his list. */
function splitUsage(kjvUsage: string): string[] {
  const [list] = blankBrackets(kjvUsage).split('.');
  return Array.from(list.matchAll(/[^,;]+/g), ({ 0: item, index }) =>
    kjvUsage.slice(index, index + item.length).trim(),
  );
}

function piecesOf(text: string): string[] {
  return (
    foldText(text.replace(SIGNS, ' '))
      .replace(/'s\b/g, '')
      .match(/[a-z]+/g) ?? []
  );
}

function toUsageItem(item: string): UsageItem {
  const outside = blankBrackets(item);
  const core = piecesOf(outside);
  const [sign] = outside.match(SIGNS) ?? [];
  const pieces = piecesOf(item);
  return {
    text: spellOutSigns(outside.replace(/ +/g, ' ').trim() || item),
    pieces,
    core,
    endings: pieces.filter((piece) => !core.includes(piece) && item.includes(`-${piece}`)),
    isName: /[A-Z]/.test(outside.replace(SIGNS, '')),
    sign: sign ? meaningOfSign(sign) : undefined,
  };
}

export function readUsage(kjvUsage: string): UsageItem[] {
  return splitUsage(kjvUsage).map(toUsageItem);
}
