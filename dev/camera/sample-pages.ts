import { FONTS } from '@/constants/theme';
import { adjacentChapter } from '@/domain/chapters';
import { createBible } from '@/features/bible';
import type { ReadingPosition } from '@/types/bible';

import { openBrowserContent } from '../browser-databases';

export type SamplePage = { name: string; header?: string; from?: ReadingPosition };

export const SAMPLE_PAGES: SamplePage[] = [
  {
    name: 'A Gospel',
    header: 'ST. JOHN, III.',
    from: { translationId: 'KJV', book: 43, chapter: 3, verse: 1 },
  },
  {
    name: 'Two chapters',
    header: 'GENESIS 20',
    from: { translationId: 'WEB', book: 1, chapter: 20, verse: 17 },
  },
  {
    name: 'A prophet',
    header: 'ISAIAH 53',
    from: { translationId: 'ASV', book: 23, chapter: 53, verse: 1 },
  },
  { name: 'A psalm, no header', from: { translationId: 'BBE', book: 19, chapter: 18, verse: 20 } },
  { name: 'A blank page' },
];

const PAGE = {
  width: 960,
  height: 1900,
  left: 90,
  top: 330,
  bottom: 1640,
  column: 372,
  gutter: 36,
  line: 40,
};

async function wordsFrom(from: ReadingPosition): Promise<string[]> {
  const bible = createBible(openBrowserContent);
  const first = await bible.loadChapter(from.translationId, from);
  const second = await bible.loadChapter(from.translationId, adjacentChapter(from, 1)!);
  const verses = [...first.verses.filter(({ verse }) => verse >= from.verse), ...second.verses];
  return verses.flatMap(({ verse, text }) => `${verse} ${text}`.split(' '));
}

function breakIntoLines(pen: CanvasRenderingContext2D, words: string[]): string[] {
  const lines = [''];
  for (const word of words) {
    const longer = `${lines[lines.length - 1]} ${word}`.trim();
    if (pen.measureText(longer).width <= PAGE.column) lines[lines.length - 1] = longer;
    else lines.push(word);
  }
  return lines;
}

/** Typesets a two-column page from the bundled texts. */
export async function paintSamplePage(
  canvas: HTMLCanvasElement,
  { header = '', from }: SamplePage,
): Promise<void> {
  const words = from ? await wordsFrom(from) : [];
  const pen = Object.assign(canvas, { width: PAGE.width, height: PAGE.height }).getContext('2d')!;
  pen.fillStyle = '#f4efe2';
  pen.fillRect(0, 0, PAGE.width, PAGE.height);
  pen.fillStyle = '#1f1b16';
  pen.font = `32px ${FONTS.bookStrong}`;
  pen.fillText(header, PAGE.left, PAGE.top - 80);
  pen.font = `27px ${FONTS.book}`;
  const linesInColumn = Math.floor((PAGE.bottom - PAGE.top) / PAGE.line) + 1;
  breakIntoLines(pen, words)
    .slice(0, 2 * linesInColumn)
    .forEach((line, index) => {
      const column = Math.floor(index / linesInColumn);
      pen.fillText(
        line,
        PAGE.left + column * (PAGE.column + PAGE.gutter),
        PAGE.top + (index % linesInColumn) * PAGE.line,
      );
    });
}
