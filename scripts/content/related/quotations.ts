import { toVerseKey } from '@/db/verse-key';
import { citedPassage, findCitations } from '@/domain/prose';
import { verseIn, versesOf } from '@/domain/verse-numbering';
import type { Passage } from '@/types/bible';

import { readTranslation } from '../usfm';
import type { Likeness } from './likeness';

const ALIKE = 0.15;

/** A verse that quotes a source. `quoted` has the keys of the source's verses whose words it has. */
export type Quotation = { key: number; source: Passage; quoted: number[] };

/** Reads a note such as "Isaiah 61:2; 66:10,13", where a book or chapter holds until the next. */
export function parseSources(note: string): Passage[] {
  let book = '';
  // What follows "See" is a likeness, and no source.
  const parts = note
    .split(/(?:; )?See /)[0]
    .split('; ')
    .filter(Boolean);
  return parts.flatMap((part) => {
    const [, named, chapter, verses] = /^(?:(.+) )?(\d+):(.+)$/.exec(part) ?? [];
    book = named ?? book;
    const cited = verses?.split(',').flatMap((some) => findCitations(`${book} ${chapter}:${some}`));
    if (!cited?.length) throw new Error(`The source “${note}” cannot be read.`);
    return cited.map(citedPassage);
  });
}

/** The WEB notes a source at a quotation's end, so the verses before that share its words count too. */
export function findQuotations(wording: Likeness): Quotation[] {
  function quotationAt(key: number, source: Passage): Quotation {
    const keys = versesOf(source).map(toVerseKey);
    return { key, source, quoted: keys.filter((other) => wording(key, other) >= ALIKE) };
  }

  return readTranslation('WEB').flatMap((verse) =>
    verse.sources.flatMap(parseSources).flatMap((source) => {
      const run = [quotationAt(toVerseKey(verseIn('KJV', verse)), source)];
      let before = quotationAt(run[0].key - 1, source);
      while (before.quoted.length > 0) {
        run.unshift(before);
        before = quotationAt(before.key - 1, source);
      }
      return run;
    }),
  );
}
