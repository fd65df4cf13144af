import type { Book } from '@/types/bible';

import type { WrittenChapter } from '../writings';
import { lengthFaults } from './word-count';

/** The chapters that people read most, by their book's code. */
const MUCH_READ: Record<string, number[] | 'all'> = {
  GEN: [1, 2, 3, 4, 12, 15, 22],
  EXO: [3, 12, 14, 20],
  DEU: [6],
  JOS: [1],
  PSA: [
    1, 2, 8, 16, 19, 22, 23, 27, 32, 34, 37, 42, 46, 51, 63, 84, 90, 91, 100, 103, 110, 118, 121,
    139, 145,
  ],
  PRO: [3, 31],
  ECC: [3],
  ISA: [6, 7, 9, 11, 40, 41, 43, 53, 55, 61],
  JER: [29, 31],
  LAM: [3],
  MIC: [6],
  MAT: 'all',
  MRK: 'all',
  LUK: 'all',
  JHN: 'all',
  ACT: [1, 2],
  ROM: 'all',
  '1CO': [13, 15],
  '2CO': [4, 5, 12],
  GAL: 'all',
  EPH: 'all',
  PHP: 'all',
  COL: 'all',
  HEB: [11, 12],
  JAS: 'all',
  '1PE': 'all',
  '1JN': 'all',
  REV: [1, 2, 3, 21, 22],
};
const LEAST_WORDS = 500;
const LEAST_WORDS_A_VERSE = 35;

/** Matthew 1:2-16 and Luke 3:24-38 are lists of names, and do not count towards the floor. */
const GENEALOGIES = [
  { code: 'MAT', chapter: 1, verses: 15 },
  { code: 'LUK', chapter: 3, verses: 15 },
];

/** Each verse of these chapters is a saying of its own, and needs a word of its own. */
const SAYINGS = { code: 'PRO', from: 10, to: 29, mostInASection: 4, leastWordsEach: 25 };

/** The fewest words that a much-read chapter may have, or 0 for any other chapter. */
export function leastWordsIfMuchRead({ code }: Book, chapter: number, verseCount: number): number {
  const chapters = MUCH_READ[code] ?? [];
  if (chapters !== 'all' && !chapters.includes(chapter)) return 0;
  const names = GENEALOGIES.find((list) => list.code === code && list.chapter === chapter);
  return Math.max(LEAST_WORDS, LEAST_WORDS_A_VERSE * (verseCount - (names?.verses ?? 0)));
}

export function sayingFaults({ code }: Book, { chapter, sections }: WrittenChapter): string[] {
  if (code !== SAYINGS.code || chapter < SAYINGS.from || chapter > SAYINGS.to) return [];
  return sections.flatMap(({ heading, verseStart, verseEnd, body }) => {
    const verses = verseEnd - verseStart + 1;
    const faults = lengthFaults(body, SAYINGS.leastWordsEach * verses);
    if (verses > SAYINGS.mostInASection) faults.push(`may span ${SAYINGS.mostInASection} verses`);
    return faults.map((fault) => `"${heading}" ${fault}`);
  });
}
