import type { StrongsId } from '@/types/words';

import { readTable } from '../inputs';
import { type SourceEntry, readStrongsXml } from './strongs-xml';
import { spellOutSigns } from './usage-list';

export type Dictionary = Map<StrongsId, SourceEntry>;

const CORRECTIONS_FILE = 'content/dictionary/corrections.tsv';
const PARTLY_TAGGED_FILE = 'content/dictionary/partly-tagged.tsv';
const TEXT_FIELDS = [
  'lemma',
  'transliteration',
  'pronunciation',
  'definition',
  'kjvUsage',
] as const;

function tidy(text: string): string {
  return text
    .replace(/[{}]/g, '')
    .replace(/\.{3}/g, '…')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;.)])|(?<=\() /g, '')
    .replace(/[,;:.]+\./g, '.')
    .replace(/ ?\?\.?/g, '?')
    .replace(/\bi\.e(\.(?=\w)| )/g, 'i.e. ')
    .replace(/,?;[,;]*/g, ';')
    .replace(/^[,; ]+/, '')
    .trim();
}

function applyCorrections(dictionary: Dictionary): void {
  for (const [id, fieldName, wrong, right] of readTable(CORRECTIONS_FILE).slice(1)) {
    const entry = dictionary.get(id);
    const field = TEXT_FIELDS.find((name) => name === fieldName);
    if (!entry || !field || !entry[field].includes(wrong) || !right) {
      throw new Error(`${CORRECTIONS_FILE}: cannot correct "${wrong}" in ${id}.`);
    }
    entry[field] = entry[field].replaceAll(wrong, right);
  }
}

/** Every entry in Strong's own words, with the slips of the electronic text mended. */
export function readDictionary(): Dictionary {
  const dictionary: Dictionary = new Map(
    readStrongsXml().map((entry) => [
      entry.id,
      { ...entry, definition: tidy(entry.definition), kjvUsage: tidy(entry.kjvUsage) },
    ]),
  );
  applyCorrections(dictionary);
  return dictionary;
}

/**
 * The small words that the KJV's tags mostly skip, each with a gloss drawn from its definition.
 * The tagged uses are the odd ones, so they give neither a count nor the usual renderings.
 */
export function readPartlyTagged(): Map<StrongsId, string> {
  return new Map(
    readTable(PARTLY_TAGGED_FILE)
      .slice(1)
      .map(([id, gloss]) => [id, gloss]),
  );
}

function withFullStop(text: string): string {
  return /^$|[.!?][)"]?$/.test(text) ? text : `${text.replace(/[,;:]+$/, '')}.`;
}

function nameReferences(text: string, dictionary: Dictionary): string {
  return text.replace(/\b[HG]\d+\b/g, (id) => {
    const lemma = dictionary.get(id)?.lemma;
    if (!lemma) throw new Error(`No entry for ${id}, which is cited in "${text}".`);
    return `${id} ${lemma}`;
  });
}

/** An entry's prose as the app shows it. Every id in it leads to an entry. */
export function readableProse(
  { definition, kjvUsage }: SourceEntry,
  dictionary: Dictionary,
): Pick<SourceEntry, 'definition' | 'kjvUsage'> {
  return {
    definition: nameReferences(withFullStop(definition), dictionary),
    kjvUsage: nameReferences(spellOutSigns(kjvUsage), dictionary),
  };
}
