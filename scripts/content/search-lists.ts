import { BOOKS } from '@/constants/books';
import { toVerseKey } from '@/db/verse-key';
import { verseExists } from '@/domain/verse-numbering';
import type { NamedPassage } from '@/types/search';

import { readTable } from './inputs';

type Range = Pick<NamedPassage, 'first' | 'last'>;

const NAMES_FILE = 'content/search/passage-names.tsv';
const WELL_KNOWN_FILE = 'content/search/well-known-verses.tsv';

/** "MAT 7:12", "LUK 15:11-32" or "MAT 5:1-7:29". */
const RANGE = /^(\w{3}) (\d+):(\d+)(?:-(?:(\d+):)?(\d+))?$/;

/** The range's ends, if both are verses and they are in order. */
function parseRange(range: string): Range | undefined {
  const [, code, chapter, verse, lastChapter = chapter, lastVerse = verse] =
    RANGE.exec(range) ?? [];
  const book = BOOKS.findIndex((each) => each.code === code) + 1;
  const first = { book, chapter: Number(chapter), verse: Number(verse) };
  const last = { book, chapter: Number(lastChapter), verse: Number(lastVerse) };
  const exists = verseExists(first) && verseExists(last) && toVerseKey(first) <= toVerseKey(last);
  return exists ? { first, last } : undefined;
}

export function findPassageNameFaults(lines = readTable(NAMES_FILE)): string[] {
  return lines.flatMap(([range, name], index) => {
    const where = `${NAMES_FILE}, line ${index + 1}`;
    if (!parseRange(range)) return [`${where}: there is no passage "${range}"`];
    return name ? [] : [`${where}: the passage has no name`];
  });
}

export function readFamiliarNames(): NamedPassage[] {
  const lines = readTable(NAMES_FILE);
  const [fault] = findPassageNameFaults(lines);
  if (fault) throw new Error(fault);
  return lines.flatMap(([range, ...names]) =>
    names.map((name) => ({ name, isFamiliar: true, ...parseRange(range)! })),
  );
}

/** Verses that people learn by heart, which cross references do not always favour. */
export function readWellKnownVerses(): Range[] {
  return readTable(WELL_KNOWN_FILE).flatMap(([code, verses]) =>
    verses.split(' ').map((numbers) => {
      const range = parseRange(`${code} ${numbers}`);
      if (!range) throw new Error(`${WELL_KNOWN_FILE}: there is no passage "${code} ${numbers}"`);
      return range;
    }),
  );
}

/** Each word of today's Bibles, with a word that ours may have in its place. */
export function readOlderWords(): [modern: string, older: string][] {
  return readTable('content/search/older-words.tsv').flatMap(([modern, olderWords]) =>
    olderWords.split(' ').map((older): [string, string] => [modern, older]),
  );
}
