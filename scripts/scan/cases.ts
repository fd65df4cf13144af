import { z } from 'zod';

import { readJsonLines } from '../json-lines';

const shownChapter = z.object({
  book: z.number(),
  chapter: z.number(),
  firstVerse: z.number().nullish(),
  words: z.number().nullish(),
});

const labels = z.object({
  id: z.union([z.string(), z.number()]),
  group: z.string().default('ungrouped'),
  /** Every chapter on the last page. It is empty for a negative, and absent when unlabelled. */
  chapters: z.array(shownChapter).optional(),
});

const lines = z.array(z.string());
const frameCase = labels.extend({ lines });
const visitCase = labels.extend({ frames: z.array(lines), motion: z.string().default('any') });

export type ShownChapter = z.infer<typeof shownChapter>;
export type VisitCase = z.infer<typeof visitCase>;
export type ScanCase = z.infer<typeof frameCase> | VisitCase;

function parseCase(line: string): ScanCase {
  const json = JSON.parse(line);
  return (json?.frames ? visitCase : frameCase).parse(json);
}

function describe(error: unknown): string {
  if (!(error instanceof z.ZodError)) return 'not valid JSON';
  const [{ path, message }] = error.issues;
  return `${path.join('.') || 'case'}: ${message}`;
}

/** Reads a file of one JSON case a line. */
export function readCases(file: string): ScanCase[] {
  return readJsonLines(file, parseCase, describe);
}
