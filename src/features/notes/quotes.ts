import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import { firstVerseOf } from '@/domain/passages';
import type { Bible } from '@/features/bible';
import type { Passage, TranslationId, VerseRef } from '@/types/bible';
import type { Quote } from '@/types/notes';

export type VerseSource = Pick<Bible, 'loadVerses'>;
export type QuoteRequest = Passage & { translationId: TranslationId };

function versesOf({ book, chapter, verseStart, verseEnd }: Passage): VerseRef[] {
  const length = verseEnd - verseStart + 1;
  return Array.from({ length }, (_, index) => ({ book, chapter, verse: verseStart + index }));
}

/**
 * A quote for each request, in order. Where the translation asked for lacks the passage's first
 * verse, as the WEB lacks Acts 8:37, the quote is from one that has it.
 */
export async function loadQuotes(bible: VerseSource, requests: QuoteRequest[]): Promise<Quote[]> {
  const quotes = new Map<QuoteRequest, Quote>();

  async function quoteFrom(translationId: TranslationId, wanted: QuoteRequest[]): Promise<void> {
    if (wanted.length === 0) return;
    const loaded = await bible.loadVerses(translationId, wanted.flatMap(versesOf));
    const byKey = new Map(loaded.map((verse) => [toVerseKey(verse), verse]));
    for (const request of wanted) {
      if (!byKey.has(toVerseKey(firstVerseOf(request)))) continue;
      const verses = versesOf(request).flatMap((ref) => byKey.get(toVerseKey(ref)) ?? []);
      quotes.set(request, { translationId, verses });
    }
  }

  for (const id of TRANSLATION_IDS) {
    const asked = requests.filter(({ translationId }) => translationId === id);
    await quoteFrom(id, asked);
  }
  for (const id of TRANSLATION_IDS) {
    const lacking = requests.filter((request) => !quotes.has(request));
    await quoteFrom(id, lacking);
  }
  return requests.map(
    (request) => quotes.get(request) ?? { translationId: request.translationId, verses: [] },
  );
}
