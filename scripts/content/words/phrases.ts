import { toVerseKey } from '@/db/verse-key';
import { isSmallWord } from '@/domain/words/small-words';
import { plainSpelling } from '@/domain/words/spelling';
import { RIDERS } from '@/domain/words/tags';
import type { Span } from '@/types/bible';
import type { StrongsId } from '@/types/words';

import { type MarkedText, readTranslation } from '../usfm';

/** A verse, or a psalm's title as verse 0. */
export type TaggedText = Pick<MarkedText, 'text' | 'tags'> & { key: number; isTitle: boolean };

export type VerseWord = Span & {
  index: number;
  printed: string;
  folded: string;
  /** The ’s or ’ that follows it, if any. */
  possessive: string;
  /** Words with no punctuation between them have the same number. */
  clause: number;
  /** Its capital, if it has one, may be owed to that. */
  startsClause: boolean;
};

/** One number on one phrase of a verse. */
export type Tagging = {
  id: StrongsId;
  verseKey: number;
  phrase: Span;
  /** Whether the phrase also translates another word, as "sixteen" does both six and ten. */
  isShared: boolean;
  words: VerseWord[];
  /** The words of all the verse's phrases with this number: "cast" and "out" in "cast him out". */
  sameNumber: VerseWord[];
  verse: VerseWord[];
};

function toTaggedText(key: number, { text, tags }: MarkedText, isTitle: boolean): TaggedText {
  return { key, text, isTitle, tags };
}

export function readTaggedTexts(): TaggedText[] {
  return readTranslation('KJV').flatMap((verse) => {
    const body = toTaggedText(toVerseKey(verse), verse, false);
    if (verse.heading?.kind !== 'title') return [body];
    return [toTaggedText(toVerseKey({ ...verse, verse: 0 }), verse.heading, true), body];
  });
}

/** A hyphenated name is one word. */
function verseWords(text: string): VerseWord[] {
  let clause = 0;
  return Array.from(text.matchAll(/(\p{L}+(?:-\p{L}+)*)(’s?)?/gu), (match, index) => {
    const { 1: printed, 2: possessive = '', index: start } = match;
    const startsClause = !/[\p{L}’] $/u.test(text.substring(start - 2, start));
    if (startsClause) clause += 1;
    const end = start + printed.length;
    const folded = plainSpelling(printed);
    return { start, end, index, printed, folded, possessive, clause, startsClause };
  });
}

export function isMainWord({ folded }: VerseWord): boolean {
  return !isSmallWord(folded);
}

export function taggingsOf({ key: verseKey, text, tags }: TaggedText): Tagging[] {
  const verse = verseWords(text);
  const wordsIn = ({ start, end }: Span): VerseWord[] =>
    verse.filter((word) => word.start >= start && word.start < end);
  return tags.flatMap((phrase) =>
    phrase.strongsIds.map((id) => ({
      id,
      verseKey,
      phrase,
      isShared: phrase.strongsIds.some((other) => other !== id && !RIDERS.includes(other)),
      words: wordsIn(phrase),
      sameNumber: tags.filter(({ strongsIds }) => strongsIds.includes(id)).flatMap(wordsIn),
      verse,
    })),
  );
}

export function countVerses(taggings: Tagging[]): number {
  return new Set(taggings.map(({ verseKey }) => verseKey)).size;
}
