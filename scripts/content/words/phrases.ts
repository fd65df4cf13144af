import { toVerseKey } from '@/db/verse-key';
import { plainSpelling } from '@/domain/words/spelling';
import type { Span } from '@/types/bible';

import { type MarkedText, readTranslation } from '../usfm';

/** A verse, or a psalm's title as verse 0. */
export type TaggedText = Pick<MarkedText, 'text' | 'tags'> & { key: number; isTitle: boolean };

export type PhraseWord = Span & {
  printed: string;
  folded: string;
  /** Its capital, if it has one, may be owed to its place. */
  startsClause: boolean;
  endsClause: boolean;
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

/** A hyphenated name is one word, and the s of a possessive is none. */
export function phraseWords(text: string, phrase: Span): PhraseWord[] {
  const matches = text.slice(phrase.start, phrase.end).matchAll(/(?<!’)\p{L}+(?:-\p{L}+)*/gu);
  return Array.from(matches, ({ 0: printed, index }) => {
    const start = phrase.start + index;
    const end = start + printed.length;
    return {
      start,
      end,
      printed,
      folded: plainSpelling(printed),
      startsClause: !/\w $/.test(text.substring(start - 2, start)),
      endsClause: !/[ ’]/.test(text.charAt(end)),
    };
  });
}
