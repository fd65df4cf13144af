import { readFileSync } from 'node:fs';
import { z } from 'zod';

const shownChapter = z.object({
  book: z.number(),
  chapter: z.number(),
  firstVerse: z.number().nullish(),
  words: z.number().nullish(),
});

const scanCase = z.object({
  id: z.union([z.string(), z.number()]),
  lines: z.array(z.string()),
  group: z.string().default('ungrouped'),
  /** Every chapter showing. It is empty for a negative, and absent from an unlabelled case. */
  chapters: z.array(shownChapter).optional(),
});

export type ScanCase = z.infer<typeof scanCase>;

function describe(error: unknown): string {
  if (!(error instanceof z.ZodError)) return 'not valid JSON';
  const [{ path, message }] = error.issues;
  return `${path.join('.') || 'case'}: ${message}`;
}

/** Reads a file of one JSON case a line. */
export function readCases(file: string): ScanCase[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() ? [scanCase.parse(JSON.parse(line))] : [];
      } catch (error) {
        throw new Error(`${file}, line ${index + 1}: ${describe(error)}`, { cause: error });
      }
    });
}
