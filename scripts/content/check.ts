import { BOOKS } from '@/constants/books';
import { TRANSLATION_IDS } from '@/constants/translations';
import { chapterIndex } from '@/domain/chapters';

import { chapterProse, findBookFaults } from './checks/commentary';
import { findDayFaults, findYearFaults } from './checks/devotionals';
import {
  type ProseUnit,
  findQuotationFaults,
  findReferenceFaults,
  findRepeatedRuns,
  findUnnamedTranslations,
} from './checks/prose';
import { findTagFaults } from './checks/strongs-tags';
import { lengthFaults, wordCount } from './checks/word-count';
import { findPassageNameFaults } from './search-lists';
import { readTranslation } from './usfm';
import { readCommentary, readDevotionals } from './writings';

const LEAST_COMMENTARY_WORDS = 500_000;

function allText(units: ProseUnit[]): string {
  return units.map(({ text }) => text).join(' ');
}

const books = readCommentary();
const days = readDevotionals();
const commentary = books.flatMap(({ file, introduction, chapters }) => [
  { place: `${file}, introduction`, text: introduction },
  ...chapters.map((chapter) => ({
    place: `${file}, ## ${chapter.chapter}`,
    text: chapterProse(chapter),
  })),
]);
const devotionals = days.map(({ file, day, reference, body, prayer }) => ({
  place: `${file}, ## ${day}`,
  text: [reference, body, prayer].join('\n\n'),
}));
const units = [...commentary, ...devotionals];

const kjvVerseCounts = new Map(readTranslation('KJV').map((ref) => [chapterIndex(ref), ref.verse]));
const scripture = TRANSLATION_IDS.map((id) =>
  readTranslation(id)
    .map(({ heading, text }) => `${heading?.text ?? ''} ${text}`)
    .join(' '),
);

const faults = [
  ...BOOKS.flatMap((book) =>
    findBookFaults(
      book,
      books.find((written) => written.book === book.number),
      (chapter) => kjvVerseCounts.get(chapterIndex(chapter))!,
    ),
  ),
  ...lengthFaults(allText(commentary), LEAST_COMMENTARY_WORDS).map(
    (fault) => `content/commentary: ${fault}`,
  ),
  ...findDayFaults(days),
  ...findYearFaults(days),
  ...units.flatMap(findReferenceFaults),
  ...units.flatMap(findUnnamedTranslations),
  ...findQuotationFaults(units, scripture),
  ...findRepeatedRuns(units),
  ...findTagFaults(),
  ...findPassageNameFaults(),
];

for (const fault of faults) console.error(fault);
console.log(`Commentary: ${books.length} books, ${wordCount(allText(commentary))} words.`);
console.log(`Devotionals: ${days.length} days, ${wordCount(allText(devotionals))} words.`);
console.log(`Faults: ${faults.length}.`);
process.exitCode = faults.length > 0 ? 1 : 0;
