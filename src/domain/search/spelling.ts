import { distance } from 'fastest-levenshtein';

/** A shorter word is one letter away from too many others. */
const SHORTEST_TO_RESPELL = 5;
const SHORTEST_TO_FINISH = 3;

/** What a slip such as "shepard" or "recieve" leaves alone. */
function consonantsOf(word: string): string {
  return [...new Set(word.replace(/[aeiouyh]/g, ''))].sort().join('');
}

function isSlipFor(typed: string, word: string): boolean {
  const edits = distance(typed, word);
  return edits === 1 || (edits === 2 && consonantsOf(word) === consonantsOf(typed));
}

/** The word that was probably meant. `known` has the commonest first. */
export function likeliestWord(typed: string, known: string[], isLast: boolean): string | undefined {
  const mayBeUnfinished = isLast && typed.length >= SHORTEST_TO_FINISH;
  const finished = mayBeUnfinished ? known.find((word) => word.startsWith(typed)) : undefined;
  if (finished || typed.length < SHORTEST_TO_RESPELL) return finished;
  return known.find((word) => isSlipFor(typed, word));
}
