import type { ReadingPosition } from '@/types/bible';

import { verseLabel } from './reference-labels';

export function copiedVerse(position: ReadingPosition, text: string): string {
  return `${text.replace(/\s+/g, ' ')}\n${verseLabel(position)} (${position.translationId})`;
}
