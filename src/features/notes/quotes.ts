import { toVerseKey } from '@/db/verse-key';
import { printedPassage } from '@/domain/mark-verses';
import { versesOf } from '@/domain/verse-numbering';
import type { Bible } from '@/features/bible';
import type { VerseText } from '@/types/bible';
import type { Quote, TranslatedPassage } from '@/types/notes';

export type VerseSource = Pick<Bible, 'loadVerses'>;

/** A quote for each request, in order, numbered and translated as `printedPassage` says. */
export async function loadQuotes(
  bible: VerseSource,
  requests: TranslatedPassage[],
): Promise<Quote[]> {
  const passages = requests.map((request) => printedPassage(request.translationId, request));
  const loaded = new Map<string, VerseText>();
  for (const id of new Set(passages.map(({ translationId }) => translationId))) {
    const refs = passages.filter(({ translationId }) => translationId === id).flatMap(versesOf);
    for (const verse of await bible.loadVerses(id, refs)) loaded.set(id + toVerseKey(verse), verse);
  }
  return passages.map((passage) => ({
    ...passage,
    verses: versesOf(passage).flatMap(
      (ref) => loaded.get(passage.translationId + toVerseKey(ref)) ?? [],
    ),
  }));
}

export function wordsOf({ verses }: Quote): string {
  return verses.map(({ text }) => text).join(' ');
}
