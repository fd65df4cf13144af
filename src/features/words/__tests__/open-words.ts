import { createBible } from '@/features/bible';

import { createWords } from '..';
import { openNodeContent } from '../../../../scripts/node-sqlite';

export const bible = createBible(openNodeContent);
export const words = createWords({ openContent: openNodeContent, bible });

export function textAt(text, { start, end }) {
  return text.slice(start, end);
}
