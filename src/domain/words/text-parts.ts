import type { TextPart } from '@/types/words';

// U+034F is an invisible joiner between two vowel points. A name of several words is one run.
const LINK_OR_HEBREW = /(\b[HG]\d+\b|[\u05d0-\u05ea](?: ?[\u0591-\u05f4]|\u034f)*)/;

function kindOf(text: string, index: number): TextPart['kind'] {
  if (index % 2 === 0) return 'plain';
  return /^[HG]/.test(text) ? 'link' : 'hebrew';
}

/** Cuts dictionary text at its Strong's numbers, and at its Hebrew, which needs its own font. */
export function toTextParts(text: string): TextPart[] {
  return text
    .split(LINK_OR_HEBREW)
    .map((piece, index) => ({ kind: kindOf(piece, index), text: piece }))
    .filter((part) => part.text !== '');
}
