import type { StrongsId } from '@/types/words';

import { readInput } from '../inputs';
import { type SourceEntry, readStrongsXml } from './strongs-xml';

export type Dictionary = Map<StrongsId, SourceEntry>;

const CORRECTIONS_FILE = 'content/dictionary/corrections.tsv';

function tidy(text: string): string {
  return text
    .replace(/[{}]/g, '')
    .replace(/\.{3}/g, '…')
    .replace(/\s+/g, ' ')
    .replace(/ (?=[,;.)])|(?<=\() /g, '')
    .replace(/[,;:.]+\./g, '.')
    .replace(/,?;[,;]*/g, ';')
    .replace(/^[,; ]+/, '')
    .trim();
}

function applyCorrections(dictionary: Dictionary): void {
  const lines = readInput(CORRECTIONS_FILE).trimEnd().split('\n').slice(1);
  for (const [id, wrong, right] of lines.map((line) => line.split('\t'))) {
    const entry = dictionary.get(id);
    const field = (['kjvUsage', 'definition'] as const).find((name) =>
      entry?.[name].includes(wrong),
    );
    if (!entry || !field || !right) {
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

/** Strong put X before a rendering that comes from an idiom, and + before one that takes in other words. */
function spellOutSigns(usage: string): string {
  return usage.replace(/(\bX\b|\[idiom\]|\+|\[phrase\]) ?/g, (whole, sign: string, at: number) => {
    const meaning = /X|idiom/.test(sign) ? 'by idiom' : 'in a phrase';
    if (usage[at + whole.length] === ')') return meaning;
    const isInBrackets = usage.lastIndexOf('(', at) > usage.lastIndexOf(')', at);
    return isInBrackets ? `${meaning}: ` : `(${meaning}) `;
  });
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
