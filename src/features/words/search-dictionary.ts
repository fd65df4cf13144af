import { type StoredSummary, selectBestMatches, selectSummaries } from '@/db/dictionary';
import { typedIds, typedTermRanges } from '@/domain/words/typed-query';
import type { Database } from '@/types/database';

const MOST_RESULTS = 50;

export async function searchDictionary(db: Database, typed: string): Promise<StoredSummary[]> {
  const ids = typedIds(typed);
  if (ids.length > 0) return selectSummaries(db, ids);

  const found = await selectBestMatches(db, typedTermRanges(typed), MOST_RESULTS);
  // The index ignores points and accents, but a word pasted with them says which entry it means.
  const pasted = typed.trim().normalize('NFC');
  const exact = found.filter(({ lemma }) => lemma.normalize('NFC') === pasted);
  return [...exact, ...found.filter((summary) => !exact.includes(summary))];
}
