import { toVerseKey } from '@/db/verse-key';
import { plainSpelling } from '@/domain/words/spelling';
import type { Span } from '@/types/bible';
import type { StrongsId } from '@/types/words';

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

/** Numbers that the tagging has for the article, G3588, by a slip of the finger. */
const MISTYPED_ARTICLES = ['G388', 'G3488', 'G3688'];

function mendIds(ids: StrongsId[]): StrongsId[] {
  const mended = ids.map((id) => (ids.length > 1 && MISTYPED_ARTICLES.includes(id) ? 'G3588' : id));
  return [...new Set(mended)];
}

function toTaggedText(key: number, { text, tags }: MarkedText, isTitle: boolean): TaggedText {
  return {
    key,
    text,
    isTitle,
    tags: tags.map((tag) => ({ ...tag, strongsIds: mendIds(tag.strongsIds) })),
  };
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
