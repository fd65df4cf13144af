import { noun, verb } from 'wink-lemmatizer';

import { foldText } from '@/domain/fold-text';

/** A KJV word's dictionary form, and whether Strong lists it among an entry's renderings. */
export type UsageWord = { base: string; isListed: boolean };
export type UsageReader = (foldedWord: string) => UsageWord;

/** Forms that a lemmatiser of modern English does not know. */
const OLD_FORMS = new Map(
  Object.entries({
    be: 'art wast wert',
    bear: 'bare barest',
    beget: 'begat',
    break: 'brake brakest',
    can: 'canst couldest',
    cleave: 'clave',
    do: 'dost doth didst doest doeth',
    drive: 'drave',
    forget: 'forgat',
    get: 'gat',
    have: 'hast hath hadst',
    may: 'mayest mightest',
    say: 'saith saidst',
    speak: 'spake spakest',
    swear: 'sware swarest',
    will: 'wilt wouldest',
  }).flatMap(([base, forms]) => forms.split(' ').map((form) => [form, base])),
);

/** Words in their own right that also look like a form of another. */
const LOOKALIKES = ['lay', 'wound', 'ground', 'bore'];

/** A word's possible dictionary forms, the likeliest first. The last is the word itself. */
function baseForms(word: string): string[] {
  const singular = noun(word).replace(/nesses$/, 'ness');
  const forms = [
    OLD_FORMS.get(word) ?? word,
    verb(singular),
    singular,
    verb(word.replace(/(?<=ed)st$/, '')),
  ];
  const [, stem] = /^(.{2,})e(?:th|st)$/.exec(word) ?? [];
  // "Sitteth" and "loveth" inflect as "sitting" and "loving" do; "gavest" is built on "gave".
  for (const modern of stem ? [`${stem}ing`, `${stem}e`, stem, `${stem}ed`] : []) {
    if (verb(modern) !== modern) forms.push(verb(modern));
  }
  return [...forms.filter((form) => form !== word), word];
}

/**
 * Adds forms to accept only if Strong lists them. The lemmatiser alone makes "hat" of "hated",
 * and leaves "Kenites" plural.
 */
function withGuesses(word: string, forms: string[]): string[] {
  const withSilentE = forms.flatMap((form) =>
    /^(ed|edst|es|est|eth|ing)$/.test(word.slice(form.length)) ? [form, `${form}e`] : [form],
  );
  return [...withSilentE, word.replace(/(?<=.{4})s$/, '')];
}

/**
 * Reads KJV words in the light of one entry's usage, which tells "left" the verb from "left" the
 * hand. Strong abbreviates, as in "(be-) love(-d, -r)", so any two of his pieces may make a word.
 */
export function createUsageReader(kjvUsage: string): UsageReader {
  const pieces = new Set(foldText(kjvUsage).match(/[a-z]+/g));
  const isTwoPieces = (word: string): boolean =>
    [...pieces].some((piece) => word.startsWith(piece) && pieces.has(word.slice(piece.length)));

  const known = new Map<string, UsageWord>();
  return (word) => {
    if (!known.has(word)) {
      const forms = LOOKALIKES.includes(word) && pieces.has(word) ? [word] : baseForms(word);
      const listed = withGuesses(word, forms).find((form) => pieces.has(form) || isTwoPieces(form));
      known.set(word, { base: listed ?? forms[0], isListed: listed !== undefined });
    }
    return known.get(word)!;
  };
}
