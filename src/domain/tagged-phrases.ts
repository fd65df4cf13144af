import type { Span } from '@/types/bible';
import type { StrongsId, WordTag } from '@/types/words';

import { cutAtSpans, wordSpans } from './spans';

export type TaggedPhrase = Span & { strongsIds: StrongsId[] };

/** A verse as the boxes that wrap on a tagged page. Punctuation stays with the word that it touches. */
export function taggedPhrases(text: string, tags: WordTag[]): TaggedPhrase[] {
  const parts = cutAtSpans({ start: 0, end: text.length }, tags).flatMap(
    (cut): TaggedPhrase | TaggedPhrase[] =>
      cut.marked ?? wordSpans(text, cut).map((word) => ({ ...word, strongsIds: [] })),
  );
  const phrases: TaggedPhrase[] = [];
  for (const { start, end: spacedEnd, strongsIds } of parts) {
    const end = start + text.slice(start, spacedEnd).trimEnd().length;
    const last = phrases.at(-1);
    if (last?.end === start) {
      last.end = end;
      last.strongsIds = [...new Set([...last.strongsIds, ...strongsIds])];
    } else {
      phrases.push({ start, end, strongsIds });
    }
  }
  return phrases;
}
