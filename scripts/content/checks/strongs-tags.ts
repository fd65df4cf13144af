import { fromVerseKey } from '@/db/verse-key';
import { verseLabel } from '@/domain/reference-labels';

import { type Dictionary, readDictionary } from '../words/dictionary';
import { type TaggedText, readTaggedTexts } from '../words/phrases';

const DICTIONARY_ROWS = 14_298;

/** A tag on a number that Strong skipped is a fault too: it would open an empty entry. */
export function findTagFaults(
  texts: TaggedText[] = readTaggedTexts(),
  dictionary: Dictionary = readDictionary(),
): string[] {
  const faults = texts.flatMap(({ key, tags }) =>
    tags
      .flatMap(({ strongsIds }) => strongsIds)
      .filter((id) => !dictionary.get(id)?.lemma)
      .map((id) => `KJV ${verseLabel(fromVerseKey(key))}: ${id} has no dictionary entry`),
  );
  if (dictionary.size !== DICTIONARY_ROWS) {
    faults.push(`The dictionary has ${dictionary.size} rows, not ${DICTIONARY_ROWS}`);
  }
  return faults;
}
