import { isSameChapter } from '@/domain/chapters';
import type { PageOffer } from '@/types/scan';

import type { ScanCase } from './cases';

type Label = NonNullable<ScanCase['chapters']>;
export type Outcome = { group: string; chapters: Label; offer: PageOffer | null };

const MAIN_CHAPTER_SHARE = 0.7;
const VERSE_TOLERANCE = 2;

function offeredChapter({ chapters, offer }: Outcome): Label[number] | undefined {
  return chapters.find((chapter) => offer && isSameChapter(chapter, offer));
}

function mainChapter({ chapters }: Outcome): Label[number] | undefined {
  const total = chapters.reduce((sum, { words }) => sum + (words ?? 0), 0);
  return chapters.find(({ words }) => words && words >= total * MAIN_CHAPTER_SHARE);
}

function verseError(outcome: Outcome): number[] {
  const firstVerse = offeredChapter(outcome)?.firstVerse;
  return firstVerse && outcome.offer ? [Math.abs(outcome.offer.verse - firstVerse)] : [];
}

function isWrong(outcome: Outcome): boolean {
  return outcome.offer !== null && !offeredChapter(outcome);
}

function share<Item>(items: Item[], test: (item: Item) => unknown): string {
  if (items.length === 0) return 'no cases';
  const count = items.filter(test).length;
  return `${count} of ${items.length} (${((100 * count) / items.length).toFixed(1)}%)`;
}

function groupRow(group: string, outcomes: Outcome[]): string[] {
  const bible = outcomes.filter(({ chapters }) => chapters.length > 0);
  const wrong = outcomes.filter(isWrong);
  return [
    group,
    bible.length > 0 ? share(bible, offeredChapter) : '-',
    `${wrong.length}`,
    `${wrong.filter(({ offer }) => offer?.confidence === 'high').length}`,
    `${outcomes.filter(({ offer }) => !offer).length}`,
  ];
}

export function formatReport(outcomes: Outcome[]): string {
  const rows = [...new Set(outcomes.map(({ group }) => group))].map((name) =>
    groupRow(
      name,
      outcomes.filter(({ group }) => group === name),
    ),
  );
  const table = [['Group', 'Right', 'Wrong', 'Wrong, High', 'No offer'], ...rows].map(
    ([group, right, ...counts]) =>
      group.padEnd(18) + right.padEnd(22) + counts.map((count) => count.padStart(13)).join(''),
  );
  const bible = outcomes.filter(({ chapters }) => chapters.length > 0);
  const negatives = outcomes.filter(({ chapters }) => chapters.length === 0);
  const withMain = bible.filter(offeredChapter).filter(mainChapter);
  const isMain = (outcome: Outcome): boolean => offeredChapter(outcome) === mainChapter(outcome);
  return [
    ...table,
    '',
    `Wrong offers on Bible frames: ${share(bible, isWrong)}`,
    `Offers on negatives: ${share(negatives, isWrong)}`,
    `Chapter with 70% of the words offered: ${share(withMain, isMain)}`,
    `Verse within two of the first showing: ${share(bible.flatMap(verseError), (error) => error <= VERSE_TOLERANCE)}`,
  ].join('\n');
}
