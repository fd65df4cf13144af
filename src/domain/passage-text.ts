import type { Chapter, Passage } from '@/types/bible';

import { versesInPassage } from './passages';
import { passageLabel } from './reference-labels';

/** A passage as it is copied or shared: its words, then its reference and translation. */
export function passageText({ translationId, verses }: Chapter, passage: Passage): string {
  const words = versesInPassage(verses, passage)
    .map(({ text }) => text)
    .join(' ');
  return `${words.replace(/\s+/g, ' ')}\n${passageLabel(passage)} (${translationId})`;
}
