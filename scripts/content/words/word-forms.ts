import { noun, verb } from 'wink-lemmatizer';

import type { Rewrite } from '@/domain/rewrite-text';

import { cached } from './collections';

/** Forms that a lemmatiser of modern English does not know. */
const OLD_FORMS = new Map(
  Object.entries({
    be: 'art wast wert',
    bear: 'bare barest',
    beget: 'begat',
    break: 'brake brakest',
    can: 'cannot canst couldest',
    cleave: 'clave',
    dig: 'digged diggedst',
    do: 'dost doth didst doest doeth',
    drive: 'drave',
    forget: 'forgat',
    get: 'gat',
    have: 'hast hath hadst',
    may: 'mayest mightest',
    say: 'saith saidst',
    speak: 'spake spakest',
    swear: 'sware swarest',
    tread: 'trode',
    will: 'wilt wouldest',
    withhold: 'withholden',
  }).flatMap(([base, forms]) => forms.split(' ').map((form) => [form, base])),
);

/** Words in their own right that also look like a form of another. */
const LOOKALIKES = ['lay', 'wound', 'ground', 'bore', 'cannot', 'according', 'concerning'];

function lemmatise(word: string): string[] {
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
  const others = forms.filter((form) => form !== word);
  return LOOKALIKES.includes(word) ? [word, ...others] : [...others, word];
}

/** What the lemmatiser misses: it makes "hat" of "hated", and leaves "horsemen" plural. */
const GUESSES: Rewrite[] = [
  [/(?<=[aeiouy].+)(ed|edst|es|est|eth|ing)$/, ''],
  [/(?<=[aeiouy].+)(ed|edst|es|est|eth|ing)$/, 'e'],
  [/(?<=.{3})s$/, ''],
  [/men$/, 'man'],
];

/** A lower-case word and its possible dictionary forms, the likeliest first. */
export const formsOf = cached((word: string): string[] => {
  const guesses = GUESSES.map(([ending, plain]) => word.replace(ending, plain));
  return [...new Set([...lemmatise(word), ...guesses])];
});
