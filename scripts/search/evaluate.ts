import path from 'node:path';
import { parseArgs } from 'node:util';

import { createBible } from '@/features/bible';
import { createSearch } from '@/features/search';
import type { VerseRef } from '@/types/bible';

import { openNodeContent } from '../node-sqlite';
import { type RecalledPhrase, firstFive, readPhrases } from './phrases';

type Outcome = RecalledPhrase & { verses: VerseRef[] };

function rankOf({ book, chapter, verse, verses }: Outcome): number {
  return verses.findIndex(
    (ref) => ref.book === book && ref.chapter === chapter && ref.verse === verse,
  );
}

function reportRow(group: string, outcomes: Outcome[]): string {
  const rate = (counts: (outcome: Outcome) => boolean): string =>
    `${((100 * outcomes.filter(counts).length) / outcomes.length).toFixed(1)}%`;
  const rates = [
    rate((outcome) => rankOf(outcome) >= 0),
    rate((outcome) => rankOf(outcome) === 0),
    rate(({ verses }) => verses.length === 0),
  ];
  return `| ${[group, outcomes.length, ...rates].join(' | ')} |`;
}

function report(outcomes: Outcome[]): string {
  const groups = new Set(outcomes.flatMap(({ group }) => group ?? []));
  return [
    '| Group | Phrases | In the first five | First | Nothing found |',
    `${'| --- '.repeat(5)}|`,
    ...[...groups].map((group) =>
      reportRow(
        group,
        outcomes.filter((outcome) => outcome.group === group),
      ),
    ),
    reportRow('All', outcomes),
  ].join('\n');
}

async function evaluate(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { json: { type: 'boolean' } },
    allowPositionals: true,
  });
  // npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
  const phrases = files.flatMap((file) =>
    readPhrases(path.resolve(process.env.INIT_CWD ?? '', file)),
  );
  if (phrases.length === 0)
    throw new Error('No phrases. Usage: npm run search:eval -- [--json] FILE...');
  const unlabelled = phrases.find(({ book, chapter, verse }) => !book || !chapter || !verse);
  if (unlabelled && !values.json) {
    throw new Error(
      `"${unlabelled.typed}" has no book, chapter and verse to judge it by. Use --json.`,
    );
  }

  const search = createSearch(openNodeContent, createBible(openNodeContent));
  const outcomes: Outcome[] = [];
  for (const phrase of phrases) {
    const verses = await firstFive(search, phrase.typed);
    if (values.json) console.log(JSON.stringify({ typed: phrase.typed, verses }));
    outcomes.push({ ...phrase, verses });
  }
  if (!values.json) console.log(report(outcomes));
}

evaluate().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
