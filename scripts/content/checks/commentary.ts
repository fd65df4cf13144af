import type { Book, ChapterRef } from '@/types/bible';

import type { WrittenBook, WrittenChapter } from '../writings';
import { leastWordsIfMuchRead, sayingFaults } from './depth';
import { lengthFaults } from './word-count';

/** The first row that a chapter has enough verses for applies. */
const LEAST = [
  { verses: 15, words: 300, sections: 3 },
  { verses: 7, words: 180, sections: 2 },
  { verses: 0, words: 120, sections: 1 },
];

export function chapterProse({ sections }: WrittenChapter): string {
  return sections.map(({ body }) => body).join('\n\n');
}

function coverageFaults({ sections }: WrittenChapter, verseCount: number): string[] {
  const faults: string[] = [];
  let next = 1;
  for (const { heading, verseStart, verseEnd, body } of sections) {
    if (verseStart !== next) faults.push(`"${heading}" should start at verse ${next}`);
    if (verseEnd < verseStart) faults.push(`"${heading}" runs backwards`);
    if (!body) faults.push(`"${heading}" is empty`);
    next = verseEnd + 1;
  }
  if (next !== verseCount + 1)
    faults.push(`the sections end at verse ${next - 1} of ${verseCount}`);
  return faults;
}

function chapterFaults(book: Book, chapter: WrittenChapter, verseCount: number): string[] {
  const least = LEAST.find(({ verses }) => verseCount >= verses)!;
  const leastWords = Math.max(least.words, leastWordsIfMuchRead(book, chapter.chapter, verseCount));
  const faults = [
    ...coverageFaults(chapter, verseCount),
    ...lengthFaults(chapterProse(chapter), leastWords),
    ...sayingFaults(book, chapter),
  ];
  if (chapter.sections.length < least.sections) faults.push(`needs ${least.sections} sections`);
  if (chapter.beforeSections) faults.push('has text outside any section');
  return faults;
}

/** Checks that a book's commentary covers each verse once, in order, at enough length. */
export function findBookFaults(
  book: Book,
  written: WrittenBook | undefined,
  verseCountOf: (chapter: ChapterRef) => number,
): string[] {
  if (!written) return [`content/commentary: ${book.name} is missing`];
  const faults = lengthFaults(written.introduction, 200, 350).map(
    (fault) => `introduction: ${fault}`,
  );
  for (let chapter = 1; chapter <= book.chapterCount; chapter += 1) {
    const found = written.chapters.find((candidate) => candidate.chapter === chapter);
    const verseCount = verseCountOf({ book: book.number, chapter });
    const ofChapter = found ? chapterFaults(book, found, verseCount) : ['is missing'];
    faults.push(...ofChapter.map((fault) => `## ${chapter}: ${fault}`));
  }
  if (written.chapters.length > book.chapterCount)
    faults.push(`has more than ${book.chapterCount} chapters`);
  return faults.map((fault) => `${written.file}, ${fault}`);
}
