import { readFileSync } from 'node:fs';

import { selectRelated } from '@/db/related';
import { overlaps, passageOf } from '@/domain/passages';
import { mergeRelated } from '@/domain/related';

import { openNodeContent } from './node-sqlite';

const CUTS = [1, 5, 10];

/** The file is tab-separated, with a header: a verse's book, chapter and number, then its best link's. */
async function evaluate(file: string): Promise<void> {
  const db = await openNodeContent('related');
  const ranks: number[] = [];
  for (const line of readFileSync(file, 'utf8').trim().split('\n').slice(1)) {
    const [book, chapter, verse, toBook, toChapter, toVerse] = line.split('\t').map(Number);
    const best = passageOf({ book: toBook, chapter: toChapter, verse: toVerse });
    const studied = [{ book, chapter, verse }];
    const list = mergeRelated(await selectRelated(db, studied), studied);
    ranks.push(list.findIndex((passage) => overlaps(passage, best)));
  }
  console.log(`Of ${ranks.length} verses, the best link is among the first`);
  for (const cut of CUTS) {
    const found = ranks.filter((rank) => rank >= 0 && rank < cut).length;
    console.log(`  ${cut}: ${((100 * found) / ranks.length).toFixed(1)}%`);
  }
}

const [file] = process.argv.slice(2);
if (!file) throw new Error('Usage: npm run related:eval -- FILE.tsv');
void evaluate(file);
