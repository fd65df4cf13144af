import { isSameChapter } from '@/domain/chapters';
import type { PageOffer } from '@/types/scan';

import type { ShownChapter } from './cases';
import type { PlayedVisit } from './play-visit';

export type Outcome = { group: string; chapters: ShownChapter[]; offer: PageOffer | null };
export type VisitOutcome = Outcome & PlayedVisit & { motion: string };

const MAIN_CHAPTER_SHARE = 0.7;
const VERSE_TOLERANCE = 2;
/** These begin on a page that the labels leave out, so only their last card can be judged. */
const TWO_PAGE_MOTIONS = ['turned', 'leafed'];

function offeredChapter({ chapters, offer }: Outcome): ShownChapter | undefined {
  return chapters.find((chapter) => offer && isSameChapter(chapter, offer));
}

function mainChapter({ chapters }: Outcome): ShownChapter | undefined {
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

const isBible = ({ chapters }: Outcome): boolean => chapters.length > 0;
const isNegative = (outcome: Outcome): boolean => !isBible(outcome);

function mainChapterShare(outcomes: Outcome[]): string {
  const withMain = outcomes.filter(offeredChapter).filter(mainChapter);
  return share(withMain, (outcome) => offeredChapter(outcome) === mainChapter(outcome));
}

/** A row for each name that the items go by. */
function table<Item>(
  headings: string[],
  items: Item[],
  nameOf: (item: Item) => string,
  cellsOf: (named: Item[]) => (string | number)[],
): string {
  const names = [...new Set(items.map(nameOf))].sort();
  const rows = names.map((name) => [
    name,
    ...cellsOf(items.filter((item) => nameOf(item) === name)).map(String),
  ]);
  const widths = headings.map((heading, at) =>
    Math.max(heading.length, ...rows.map((row) => row[at].length)),
  );
  return [headings, ...rows]
    .map((row) =>
      row
        .map((cell, at) => cell.padEnd(widths[at]))
        .join('   ')
        .trimEnd(),
    )
    .join('\n');
}

export function reportFrames(outcomes: Outcome[]): string {
  const bible = outcomes.filter(isBible);
  return [
    table(
      ['Group', 'Right', 'Wrong', 'Wrong, High', 'No offer'],
      outcomes,
      ({ group }) => group,
      (group) => [
        share(group.filter(isBible), offeredChapter),
        group.filter(isWrong).length,
        group.filter(isWrong).filter(({ offer }) => offer?.confidence === 'high').length,
        group.filter(({ offer }) => !offer).length,
      ],
    ),
    '',
    `Wrong offers on Bible frames: ${share(bible, isWrong)}`,
    `Offers on negatives: ${share(outcomes.filter(isNegative), isWrong)}`,
    `Chapter with 70% of the words offered: ${mainChapterShare(bible)}`,
    `Verse within two of the first showing: ${share(bible.flatMap(verseError), (error) => error <= VERSE_TOLERANCE)}`,
  ].join('\n');
}

function wrongCards(visit: VisitOutcome): PageOffer[] {
  return visit.cards.filter((offer) => isWrong({ ...visit, offer }));
}

export function reportVisits(visits: VisitOutcome[]): string {
  const bible = visits.filter(isBible);
  const ofOnePage = bible.filter(({ motion }) => !TWO_PAGE_MOTIONS.includes(motion));
  const flickers = ({ cards }: VisitOutcome): boolean => cards.length >= 3;
  return [
    table(
      ['Visits', 'Last card right', 'Is the 70% chapter', 'Three cards or more'],
      bible,
      ({ group, motion }) => `${group === 'other-language' ? 'Other' : 'English'}, ${motion}`,
      (named) => [
        share(named, offeredChapter),
        mainChapterShare(named),
        named.filter(flickers).length,
      ],
    ),
    '',
    `A wrong card at any time, over one page: ${share(ofOnePage, (visit) => wrongCards(visit).length)}`,
    `Wrong cards that were High: ${ofOnePage.flatMap(wrongCards).filter(({ confidence }) => confidence === 'high').length}`,
    `Three cards or more: ${share(bible, flickers)}`,
    `Any card over something else: ${share(visits.filter(isNegative), ({ cards }) => cards.length)}`,
  ].join('\n');
}
