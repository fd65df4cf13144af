import { TRANSLATION_IDS } from '@/constants/translations';
import { toVerseKey } from '@/db/verse-key';
import { firstVerseOf, versesOf } from '@/domain/passages';
import type { Bible } from '@/features/bible';
import type { TranslationId } from '@/types/bible';
import type { Quote, TranslatedPassage } from '@/types/notes';

export type VerseSource = Pick<Bible, 'loadVerses'>;

/**
 * A quote for each request, in order. Where the translation asked for lacks the passage's first
 * verse, as the WEB lacks Acts 8:37, the quote is from one that has it.
 */
export async function loadQuotes(
  bible: VerseSource,
  requests: TranslatedPassage[],
): Promise<Quote[]> {
  const quotes = new Map<TranslatedPassage, Quote>();

  async function quoteFrom(
    translationId: TranslationId,
    wanted: TranslatedPassage[],
  ): Promise<void> {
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
