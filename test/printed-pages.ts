import { createBible } from '@/features/bible';
import type { TranslationId } from '@/types/bible';

import { openNodeContent } from '../scripts/node-sqlite';

const LINE = /\S.{0,41}(?= |$)/g;

/** Part of a chapter as a faultless recogniser would read it, verse numbers and all. */
export async function printedLines(
  translationId: TranslationId,
  book: number,
  chapter: number,
  from = 1,
  to = Infinity,
): Promise<string[]> {
  const bible = createBible(openNodeContent);
  const { verses } = await bible.loadChapter(translationId, { book, chapter });
  const showing = verses.filter(({ verse }) => verse >= from && verse <= to);
  const printed = showing.map(({ verse, text }) => `${verse} ${text}`).join(' ');
  return printed.match(LINE) ?? [];
}
