import { z } from 'zod';

import { firstVerseOf } from '@/domain/passages';
import { resultRows } from '@/domain/search/result-rows';
import { readTypedReference } from '@/domain/typed-reference';
import { isSameVerse, verseIn } from '@/domain/verse-numbering';
import type { Search } from '@/features/search';
import type { VerseRef } from '@/types/bible';

import { readJsonLines } from '../json-lines';

const PHRASE = z.object({
  typed: z.string(),
  book: z.int().optional(),
  chapter: z.int().optional(),
  verse: z.int().optional(),
  group: z.string().optional(),
});

/** What someone typed and, if it is labelled, the verse that they meant. */
export type RecalledPhrase = z.infer<typeof PHRASE>;

/** Reads a file of one JSON phrase a line. */
export function readPhrases(file: string): RecalledPhrase[] {
  return readJsonLines(
    file,
    (line) => PHRASE.parse(JSON.parse(line)),
    () => 'expected JSON such as {"typed":"jesus wept","book":43,"chapter":11,"verse":35}',
  );
}

/** The first five different verses that a reader of the WEB sees. A passage counts as its first. */
export async function firstFive(search: Search, text: string): Promise<VerseRef[]> {
  const typed = readTypedReference(text);
  if (typed.kind === 'missing') return [];
  if (typed.kind === 'passages')
    return typed.choices.slice(0, 5).map(({ passage }) => verseIn('WEB', firstVerseOf(passage)));

  const page = await search.find({ text, translationId: 'WEB' });
  return resultRows([page])
    .filter((row) => row.kind !== 'heading')
    .map((row) => verseIn('WEB', row.kind === 'verse' ? row.ref : row.first))
    .filter((ref, index, refs) => refs.findIndex((other) => isSameVerse(ref, other)) === index)
    .slice(0, 5);
}
