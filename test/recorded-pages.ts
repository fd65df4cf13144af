import { fromRoot } from '../scripts/paths';
import { readCases } from '../scripts/scan/cases';

/** The lines that a recogniser read from one of the pages in `fixtures/pages`. */
export function recordedLines(name: string): string[] {
  return readCases(fromRoot('test/fixtures/pages', `${name}.json`))[0].lines;
}
