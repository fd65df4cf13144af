import path from 'node:path';
import { parseArgs } from 'node:util';

import { selectPostings } from '@/db/scan-index';
import { matchPage } from '@/domain/scan/match-page';
import type { PageOffer } from '@/types/scan';

import { openNodeContent } from '../node-sqlite';
import { type ScanCase, readCases } from './cases';
import { type Outcome, formatReport } from './report';

const CONFIDENCE_LABELS = { high: 'High', likely: 'Likely' };

function toJsonLine(id: ScanCase['id'], offer: PageOffer | null): string {
  if (!offer) return JSON.stringify({ id });
  const { book, chapter, verse, confidence } = offer;
  return JSON.stringify({ id, book, chapter, verse, confidence: CONFIDENCE_LABELS[confidence] });
}

async function evaluate(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (files.length === 0) throw new Error('Usage: npm run scan:eval -- [--json] FILE...');

  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const cases = files.flatMap((file) => readCases(path.resolve(process.env.INIT_CWD ?? '', file)));
  const unlabelled = cases.find(({ chapters }) => !chapters);
  if (unlabelled && !values.json) {
    throw new Error(`Case ${unlabelled.id} has no "chapters" to judge it by. Use --json.`);
  }

  const db = await openNodeContent('scan');
  const outcomes: Outcome[] = [];
  for (const { id, lines, group, chapters = [] } of cases) {
    const offer = await matchPage(lines, (hashes) => selectPostings(db, hashes));
    if (values.json) console.log(toJsonLine(id, offer));
    outcomes.push({ group, chapters, offer });
  }
  if (!values.json) console.log(formatReport(outcomes));
}

evaluate().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
