import { foldText } from '../fold-text';
import { type Rewrite, rewriteText } from '../rewrite-text';

/** Words that translations swap for one another, under the one that stands for them all. */
const SAME_WORDS: Record<string, string> = {
  you: 'thou|thee|ye',
  your: 'thy|thine',
  to: 'unto|vnto',
  on: 'upon|vpon',
  a: 'an',
  are: 'art',
  has: 'hath',
  have: 'hast',
  does: 'doth',
  will: 'shall|shalt|shal|wilt',
  says: 'saith',
  spoke: 'spake',
  brothers: 'brethren',
  lord: 'yahweh|jehovah|yhwh',
};

/** Applied in order. The result need not be English, only the same for page and index. */
const REWRITES: Rewrite[] = [
  // A hyphen joins, whether it breaks a word at the line's end or divides a name like Beth-el.
  [/[-‐¬\u00ad](?: *\n *)?(?=[a-z])|'/g, ''],
  [/([a-z])0(?=[a-z])/g, '$1o'],
  [/\|/g, ' i '],
  [/[^a-z]+/g, ' '],
  ...Object.entries(SAME_WORDS).map(([word, others]): Rewrite => [
    new RegExp(`\\b(?:${others})\\b`, 'g'),
    word,
  ]),
  // Endings: loveth, loved, loves and love; sonnes and sons.
  [/([a-z]{3})(?:eth|est|ings?|ed|es|e|s)\b/g, '$1'],
  // Old printings swap u with v and i with j or y, and recognisers take a capital I for l.
  [/v/g, 'u'],
  [/[jy]|\bl/g, 'i'],
  [/([a-z])\1+/g, '$1'],
];

/** The words of a text, without the differences that printers and translators make. */
export function toWords(text: string): string[] {
  const plain = rewriteText(foldText(text), REWRITES);
  return plain.match(/[a-z]+/g) ?? [];
}
