import { readFileSync } from 'node:fs';

/** Reads a file of one JSON value a line. A line that cannot be parsed is refused by its number. */
export function readJsonLines<Value>(
  file: string,
  parse: (line: string) => Value,
  describe: (error: unknown) => string,
): Value[] {
  return readFileSync(file, 'utf8')
    .split('\n')
    .flatMap((line, index) => {
      try {
        return line.trim() ? [parse(line)] : [];
      } catch (error) {
        throw new Error(`${file}, line ${index + 1}: ${describe(error)}`, { cause: error });
      }
    });
}
