import { searchTextOf } from '@/domain/mark-search';
import { passageOf } from '@/domain/passages';
import type { Highlight, Note, Searchable } from '@/types/notes';

import { type VerseSource, loadQuotes } from './quotes';

export function searchableNote(note: Note): Searchable<Note> {
  return { ...note, searchText: searchTextOf(note, note.text) };
}

/** A highlight has no words of its own, so it is found by those of its verse. */
export async function searchableHighlights(
  bible: VerseSource,
  highlights: Highlight[],
): Promise<Searchable<Highlight>[]> {
  const requests = highlights.map((item) => ({
    ...passageOf(item),
    translationId: item.translationId,
  }));
  const quotes = await loadQuotes(bible, requests);
  return highlights.map((highlight, index) => ({
    ...highlight,
    searchText: searchTextOf(requests[index], quotes[index].verses[0].text),
  }));
}
