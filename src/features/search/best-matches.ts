import { TRANSLATION_IDS } from '@/constants/translations';
import { selectWeightiestNames, selectWeightiestVerses } from '@/db/stem-search';
import { type VerseMatch, selectByPhrases } from '@/db/verse-search';
import { bestPassages } from '@/domain/search/best-passages';
import { type Candidate, bestVerses } from '@/domain/search/best-verses';
import { totalWeight } from '@/domain/search/closeness';
import { findTerms, quotedTerms, searchablePhrases } from '@/domain/search/terms';
import { verseIn } from '@/domain/verse-numbering';
import { ordinalOf, ordinalRangeOf, verseAt } from '@/domain/verse-ordinals';
import type { Bible } from '@/features/bible';
import type { Database } from '@/types/database';
import type { BestMatches, RowFame, RowRange, SearchQuery } from '@/types/search';

import { MOST_WORDS, readSoughtWords } from './sought-words';

const SHOWN = { verses: 5, passages: 4 };
/** How many of each kind the index offers, to be read and ranked. */
const OFFERED = { byWeight: 40, byPhrase: 8, names: 30 };
const RUN_LENGTH = 3;
/** In the index's choice, full fame counts for this share of the typed weight. */
const FAME_SHARE = 0.35;

/**
 * Stems are indexed without their order, which is all that marks out "I am who I am". So each
 * translation is also asked for the whole phrase, and the most modern for every run of its words.
 */
function phraseMatches(text: string, rows: RowRange): VerseMatch[] {
  const quoted = quotedTerms(text);
  const words = searchablePhrases(text)[0].slice(0, MOST_WORDS);
  if (words.length < 2) return [];
  const runs = words
    .slice(RUN_LENGTH - 1)
    .map((_, start) => [words.slice(start, start + RUN_LENGTH)]);
  return TRANSLATION_IDS.map((translationId) => ({
    translationId,
    terms: [[words], ...quoted, ...(translationId === 'WEB' ? runs : [])],
    rows,
  }));
}

/** Joins the translations of each verse under its row in the KJV. */
async function loadCandidates(bible: Bible, offered: RowFame[]): Promise<Candidate[]> {
  const candidates = new Map<number, Candidate>();
  for (const { row, fame } of offered) {
    const ref = verseIn('KJV', verseAt(row));
    candidates.set(ordinalOf(ref), { ref, fame, wordings: [] });
  }
  const refs = [...candidates.values()].map(({ ref }) => ref);
  for (const translationId of TRANSLATION_IDS) {
    for (const verse of await bible.loadVerses(translationId, refs)) {
      candidates
        .get(ordinalOf(verseIn('KJV', verse)))!
        .wordings.push({ translationId, text: verse.text });
    }
  }
  return [...candidates.values()];
}

export async function findBestMatches(
  db: Database,
  bible: Bible,
  { text, translationId, testament }: SearchQuery,
): Promise<BestMatches> {
  const { sought, readAs } = await readSoughtWords(db, text);
  const rows = ordinalRangeOf(testament);
  const quoted = quotedTerms(text);
  const hasQuoted = (words: string): boolean =>
    quoted.every((term) => findTerms(words, [term]).length > 0);
  const fameWeight = (FAME_SHARE * totalWeight(sought)) / 100;

  const [names, ...offered] = await Promise.all([
    selectWeightiestNames(db, sought, { rows, limit: OFFERED.names }),
    selectWeightiestVerses(db, sought, { rows, fameWeight, limit: OFFERED.byWeight }),
    ...phraseMatches(readAs ?? text, rows).map((match) =>
      selectByPhrases(db, match, OFFERED.byPhrase),
    ),
  ]);
  const candidates = await loadCandidates(bible, offered.flat());
  const withQuoted = candidates.filter(({ wordings }) =>
    wordings.some((wording) => hasQuoted(wording.text)),
  );
  const passages = names
    .filter(({ name }) => hasQuoted(name))
    .map(({ name, isFamiliar, first, last }) => ({
      name,
      isFamiliar: isFamiliar === 1,
      first: verseAt(first),
      last: verseAt(last),
    }));
  const named = bestPassages(sought, passages, SHOWN.passages);
  // Under "the Sermon on the Mount", verses that merely have a mountain in them are no help.
  const verses = bestVerses(sought, withQuoted, {
    translationId,
    needsPhrase: named.isNamed,
    limit: SHOWN.verses,
  });
  return { verses, ...named, readAs };
}
