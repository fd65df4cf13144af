import { foldText } from '../fold-text';
import { type Rewrite, rewriteText } from '../rewrite-text';

/** Strong writes a long vowel with its silent letter, as in ʼĕlôhîym and shâlôwm, and one s as ç. */
const STRONGS_HABITS: Rewrite[] = [
  [/([îê])y|([ôû])w/gi, '$1$2'],
  [/ç/gi, 's'],
];

const HEBREW_FINALS = 'ךםןףץ';
const HEBREW_MEDIALS = 'כמנפצ';

/** Letters that transliterations disagree on, each brought to one spelling. Order matters. */
const SOUND_RULES: Rewrite[] = [
  [/(?!^)[וי]/g, ''],
  [/(e)[iy]|(i)y|([ou])w/g, '$1$2$3'],
  [/ph|f/g, 'p'],
  [/([tr])h/g, '$1'],
  [/t[sz]/g, 'z'],
  [/[cq]/g, 'k'],
  [/v|(?!^)w/g, 'b'],
  [/g(?=[gk])/g, 'n'],
  [/([^aeiou])y(?![aeou])/g, '$1u'],
  [/[jy]/g, 'i'],
  [/(sh|.)\1/g, '$1'],
  [/([aeiou])h$/, '$1'],
];

/** A text's words as people type them: no case, points, accents, breathings or final forms. */
export function plainWords(text: string): string[] {
  const plain = foldText(rewriteText(text.normalize('NFC'), STRONGS_HABITS))
    .replace(/['ʻʾʿ]/g, '')
    .replace(/[ךםןףץ]/g, (final) => HEBREW_MEDIALS[HEBREW_FINALS.indexOf(final)]);
  return plain.match(/[\p{L}\d]+/gu) ?? [];
}

/** A name is spelt the same with or without its hyphens and spaces. */
export function plainSpelling(name: string): string {
  // The build asks this of every word in the KJV, and nearly all are plain already.
  return /^[a-z]+$/i.test(name) ? name.toLowerCase() : plainWords(name).join('');
}

/**
 * Keys that rival spellings of one word share, such as hesed, chesed and kheçed. They start with a
 * tilde to keep them apart from real words. The first reads "ch" as Strong does; others use it for k.
 */
export function soundKeys(plain: string): string[] {
  if (!/^[a-zא-ת]+$/.test(plain)) return [];
  const readings = new Set(['h', 'k'].map((sound) => plain.replace(/[ck]h/g, sound)));
  return [...readings].map((reading) => `~${rewriteText(reading, SOUND_RULES)}`);
}
