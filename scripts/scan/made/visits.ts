import { readFileSync, readdirSync } from 'node:fs';

import { TRANSLATION_IDS } from '@/constants/translations';
import { CHAPTERS } from '@/domain/chapters';
import { createBible } from '@/features/bible';
import type { TranslationId, VerseText } from '@/types/bible';

import { openNodeContent } from '../../node-sqlite';
import { fromRoot } from '../../paths';
import type { VisitCase } from '../cases';
import { GROUPS, type PrintedPage, pageFrom, printBiblePage } from './bible-pages';
import { createChance } from './chance';
import { held, misread, slidingIn, swept } from './motions';
import { printOtherPages } from './other-pages';

/** Each round prints one page of every kind. */
const ROUNDS = 25;
/** Enough for the two pages that follow a starting verse. */
const VERSES_TO_SPARE = 100;

async function loadVerses(translationId: TranslationId): Promise<VerseText[]> {
  const bible = createBible(openNodeContent);
  const chapters = await Promise.all(CHAPTERS.map((ref) => bible.loadChapter(translationId, ref)));
  return chapters.flatMap(({ book, chapter, verses }) =>
    verses.map(({ verse, text }) => ({ book, chapter, verse, text })),
  );
}

/** Our own plain sentences: none that quotes the Bible or cites a verse. */
function readSentences(folder: string): string[] {
  return readdirSync(fromRoot(folder))
    .sort()
    .flatMap((name) => readFileSync(fromRoot(folder, name), 'utf8').split(/(?<=\.) |\n/))
    .filter((sentence) => /^[A-Z][A-Za-z,’ ]+\.$/.test(sentence));
}

export async function makeVisits(seed: number, rounds = ROUNDS): Promise<VisitCase[]> {
  const chance = createChance(seed);
  const translations = await Promise.all(TRANSLATION_IDS.map(loadVerses));
  const sentences = ['content/commentary', 'content/devotionals'].flatMap(readSentences);
  const visits: VisitCase[] = [];

  function add(motion: string, { group, chapters }: PrintedPage, frames: string[][]): void {
    const id = `${visits.length + 1}-${group}-${motion}`;
    visits.push({ id, group, motion, chapters, frames: misread(frames, chance) });
  }

  for (let round = 0; round < rounds; round += 1) {
    const verses = translations[round % translations.length];
    const anywhere = (): number => chance.below(verses.length - VERSES_TO_SPARE);
    for (const group of GROUPS) {
      const print = (from: number): PrintedPage =>
        printBiblePage(pageFrom(verses, from), group, chance);
      const start = anywhere();
      const previous = print(start);
      const page = print(start + pageFrom(verses, start).length);
      const { lines } = page;
      add('still', page, held(lines));
      add('enters', page, [...slidingIn(lines, chance), ...held(lines)]);
      add('leaves', page, [...held(lines), ...slidingIn(lines, chance).reverse(), [], []]);
      add('turned', page, [...held(print(anywhere()).lines, 4), [], ...held(lines)]);
      add('leafed', page, [...held(previous.lines, 4), [], ...held(lines)]);
      add('swept', page, swept(lines));
    }
    for (const other of printOtherPages({ verses, sentences, chance })) {
      add('lingers', other, [...slidingIn(other.lines, chance), ...held(other.lines, 16)]);
    }
  }
  return visits;
}
