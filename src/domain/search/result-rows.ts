import type { FoundVerse, NamedPassage, SearchPage } from '@/types/search';

import { isSameVerse } from '../verse-numbering';

export type ResultSection = 'best' | 'passages' | 'all';

export type ResultRow =
  | { kind: 'heading'; section: ResultSection }
  | ({ kind: 'verse' } & FoundVerse)
  | ({ kind: 'passage' } & NamedPassage);

function underHeading(section: ResultSection, rows: ResultRow[]): ResultRow[] {
  return rows.length > 0 ? [{ kind: 'heading', section }, ...rows] : [];
}

function verseRows(verses: FoundVerse[]): ResultRow[] {
  return verses.map((verse) => ({ kind: 'verse', ...verse }));
}

/** The results of a search, in the order that they are shown. */
export function resultRows(pages: SearchPage[]): ResultRow[] {
  const { verses = [], passages = [], isNamed = false } = pages[0].best ?? {};
  const all = pages.flatMap((page) => page.verses);
  const named = underHeading(
    'passages',
    passages.map((passage) => ({ kind: 'passage', ...passage })),
  );
  const [above, between] = isNamed ? [named, []] : [[], named];
  // The same verses are not printed twice in a row.
  const isRepeated =
    between.length === 0 &&
    verses.every(({ ref }, index) => all[index] && isSameVerse(ref, all[index].ref));
  const best = underHeading('best', isRepeated ? [] : verseRows(verses));
  return [...above, ...best, ...between, ...underHeading('all', verseRows(all))];
}
