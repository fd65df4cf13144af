import path from 'node:path';
import { parseArgs } from 'node:util';

import { selectPostings } from '@/db/scan-index';
import { matchPage } from '@/domain/scan/match-page';
import type { PageOffer } from '@/types/scan';

import { openNodeContent } from '../node-sqlite';
import { type ScanCase, readCases } from './cases';
import { makeVisits } from './made/visits';
import { playVisit } from './play-visit';
import { type Outcome, type VisitOutcome, reportFrames, reportVisits } from './report';

const CONFIDENCE_LABELS = { high: 'High', likely: 'Likely' };

function printable({ book, chapter, verse, confidence }: PageOffer): object {
  return { book, chapter, verse, confidence: CONFIDENCE_LABELS[confidence] };
}

async function loadCases(files: string[], seed: string): Promise<ScanCase[]> {
  if (!/^[1-9]\d{0,8}$/.test(seed))
    throw new Error('--seed takes a whole number, from 1 to 999999999.');
  if (files.length === 0) return makeVisits(Number(seed));
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  return files.flatMap((file) => readCases(path.resolve(process.env.INIT_CWD ?? '', file)));
}

async function evaluate(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' }, seed: { type: 'string', default: '1' } },
    allowPositionals: true,
  });
  const cases = await loadCases(files, values.seed);
  const unlabelled = cases.find(({ chapters }) => !chapters);
  if (unlabelled && !values.json) {
    throw new Error(`Case ${unlabelled.id} has no "chapters" to judge it by. Use --json.`);
  }

  const db = await openNodeContent('scan');
  const frames: Outcome[] = [];
  const visits: VisitOutcome[] = [];
  for (const scanCase of cases) {
    const { id, group, chapters = [] } = scanCase;
    if ('frames' in scanCase) {
      const played = await playVisit(scanCase.frames);
      const cards = played.cards.map((card) => ({ frame: card.frame, ...printable(card) }));
      if (values.json) console.log(JSON.stringify({ id, cards }));
      visits.push({ group, chapters, motion: scanCase.motion, ...played });
    } else {
      const offer = await matchPage(scanCase.lines, (hashes) => selectPostings(db, hashes));
      if (values.json) console.log(JSON.stringify({ id, ...(offer && printable(offer)) }));
      frames.push({ group, chapters, offer });
    }
  }
  if (values.json) return;
  if (frames.length > 0) console.log(reportFrames(frames));
  if (visits.length > 0) console.log(reportVisits(visits));
}

evaluate().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
