import stem from 'wink-porter2-stemmer';

import type { Span } from '@/types/bible';

import { foldText } from '../fold-text';
import { type Rewrite, rewriteText } from '../rewrite-text';

/** A word as it is printed, in lower case, and the stem that it shares with its other forms. */
export type StemmedWord = Span & { word: string; stem: string };

/** Forms that no rule of endings joins. The first of each group stands for the rest. */
const SAME_WORDS = `
  lord yahweh jehovah yhwh, you thou thee ye, your thy thine, yourself thyself yourselves, to unto,
  on upon, a an, oh o, until till, whoever whosoever whoso, whatever whatsoever, toward towards,
  are art, was wast, have has hath hast had, do does doth dost did didst done, can canst,
  will shall shalt wilt, say said saith, see seeth saw seen, flee fleeth fled, show shew shewed shown,
  speak spoke spake spoken, give gave given, forgive forgave forgiven, take took taken, make made,
  come came, become became, overcome overcame, go went gone, know knew known, keep kept, send sent,
  seek sought, find found, bring brought, buy bought, teach taught, fight fought, catch caught,
  hear heard, hold held, tell told, sell sold, stand stood, understand understood, sit sat, lead led,
  feed fed, eat ate eaten, drink drank, fall fell fallen, rise rose risen arise arose, run ran,
  write wrote written, choose chose chosen, break broke broken, shake shook shaken, hide hid hidden,
  forsake forsook forsaken, forget forgot forgotten, throw threw thrown, draw drew drawn, sing sang,
  grow grew grown, drive drove driven, build built, dwell dwelt, weep wept, sleep slept, pay paid,
  sow sown, bind bound, lay laid, slay slew slain, lose lost, leave left, begin began begun, get got,
  strike struck stricken, bear bore borne, wear wore worn, win won, meet met, spend spent, burn burnt,
  fly flew, blow blew blown, ride rode, tread trod trodden, dig dug, hang hung, withhold withheld,
  steal stole stolen, swear swore sware sworn, shine shone, man men, woman women, child children,
  foot feet, tooth teeth, wife wives, thief thieves, wolf wolves, loaf loaves, brother brethren,
  ax axe, plow plough, judgment judgement, counselor counsellor, offense offence, defense defence,
  scepter sceptre, gray grey`;

const USUAL_FORMS = new Map(
  SAME_WORDS.split(',').flatMap((group) => {
    const [usual, ...others] = group.trim().split(' ');
    return others.map((other) => [other, usual]);
  }),
);

/** Contractions are spelled out, and British spellings become American. */
const SPELLINGS: Rewrite[] = [
  [/^can(?:'?t|not)$/, 'can not'],
  [/^won'?t$/, 'will not'],
  [/^(do|does|did|is|are|was|were|has|have|had|would|could|should)n'?t$/, '$1 not'],
  [/^(i|you|we|they)'?ve$/, '$1 have'],
  [/^(you|they|we(?='))'?re$/, '$1 are'],
  [/^(it|he|she|that|there|what|who)'s$/, '$1 is'],
  [/^i'?m$/, 'i am'],
  [/^nothing$/, 'not anything'],
  [/^let's$/, 'let us'],
  [/'ll$/, ' will'],
  [/[',]/g, ''],
  [/(arm|behavi|col|fav|hon|lab|neighb|od|rum|savi?|splend|val|vap|vig)our/, '$1or'],
  [/^(bapt|evangel|real|recogn|sympath)is(?=[ei])/, '$1iz'],
];

const UNDER_TWENTY = `zero one two three four five six seven eight nine ten eleven twelve thirteen
  fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const TENS = 'zero ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');

function inWords(number: number): string[] {
  if (number === 0) return [];
  if (number < 20) return [UNDER_TWENTY[number]];
  if (number < 100) return [TENS[Math.floor(number / 10)], ...inWords(number % 10)];
  const [size, name] = number < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  return [...inWords(Math.floor(number / size)), name, ...inWords(number % size)];
}

const WORD = /\d+(?:,\d{3})+|[\p{L}\p{M}\d]+(?:['‘’ʼ]\p{L}+)?/gu;

type Folded = { word: string; stems: string[] };

// Ranking reads thousands of words for each key typed, and nearly all have been seen before.
const folded = new Map<string, Folded>();

function fold(printed: string): Folded {
  const word = foldText(printed);
  const stems = rewriteText(word, SPELLINGS)
    .split(' ')
    .flatMap((part) => (/^[1-9]\d{0,5}$/.test(part) ? inWords(Number(part)) : part))
    // The stemmer knows "loved", but not "loveth".
    .map((part) => stem(USUAL_FORMS.get(part) ?? part.replace(/(..)eth$/, '$1ed')));
  const result = { word, stems };
  folded.set(printed, result);
  return result;
}

/** A text's words in order. A contraction or a number may give several, which share its span. */
export function stemWords(text: string): StemmedWord[] {
  const words: StemmedWord[] = [];
  for (const { 0: printed, index: start } of text.matchAll(WORD)) {
    const { word, stems } = folded.get(printed) ?? fold(printed);
    for (const each of stems) words.push({ start, end: start + printed.length, word, stem: each });
  }
  return words;
}
