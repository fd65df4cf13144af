import { fromVerseKey } from '@/db/verse-key';

import type { CrossReferences } from '../cross-references';
import type { Likeness } from './likeness';

const PSALMS = 19;
const GOSPELS = [40, 41, 42, 43];

const ALIKE = 0.3;
/** Two verses that agree word for word, or four or five that are merely alike. */
const LEAST_STRENGTH = 1.6;
/** The Gospels are known to tell one story, so less proves a parallel. */
const LEAST_STRENGTH_IN_GOSPELS = 0.65;

type Pair = [key: number, other: number];

/** How far each of two accounts may move on between verses that match, as one adds a detail. */
const STEPS = [
  [1, 1],
  [1, 2],
  [2, 1],
  [2, 2],
].flatMap(([a, b]) => [
  [a, b],
  [-a, -b],
]);

/** A book, or one psalm. Wording that recurs within one is a refrain, and no second account. */
function workOf(key: number): string {
  const { book, chapter } = fromVerseKey(key);
  return book === PSALMS ? `${book} ${chapter}` : `${book}`;
}

/** The pairs of like verses that can be reached from one, by stepping through both accounts. */
function runThrough(first: Pair, wording: Likeness): Pair[] {
  const run = new Map([[String(first), first]]);
  for (const [key, other] of run.values()) {
    for (const [step, otherStep] of STEPS) {
      const next: Pair = [key + step, other + otherStep];
      if (!run.has(String(next)) && wording(...next) >= ALIKE) run.set(String(next), next);
    }
  }
  return [...run.values()];
}

/** The likeness of a run's pairs, summed, with each verse counted in its best pair alone. */
function strengthOf(run: Pair[], wording: Likeness): number {
  const counted = new Set<number>();
  let strength = 0;
  for (const [key, other] of run.toSorted((a, b) => wording(...b) - wording(...a))) {
    if (counted.has(key) || counted.has(other)) continue;
    counted.add(key).add(other);
    strength += wording(key, other);
  }
  return strength;
}

/** For each verse, its match in each other work that runs beside it, the strongest run first. */
export function findParallels(links: CrossReferences, wording: Likeness): CrossReferences {
  const strengths = new Map<number, Map<number, number>>();
  for (const [key, targets] of links) {
    for (const target of targets) {
      if (workOf(key) === workOf(target) || strengths.get(key)?.has(target)) continue;
      if (wording(key, target) < ALIKE) continue;
      const run = runThrough([key, target], wording);
      const strength = strengthOf(run, wording);
      const inGospels = [key, target].every((each) => GOSPELS.includes(fromVerseKey(each).book));
      if (strength < (inGospels ? LEAST_STRENGTH_IN_GOSPELS : LEAST_STRENGTH)) continue;
      for (const [a, b] of run) {
        strengths.set(a, (strengths.get(a) ?? new Map()).set(b, strength));
        strengths.set(b, (strengths.get(b) ?? new Map()).set(a, strength));
      }
    }
  }

  return new Map(
    [...strengths].map(([key, matches]) => {
      const bestFirst = [...matches.keys()].sort(
        (a, b) => matches.get(b)! - matches.get(a)! || wording(key, b) - wording(key, a),
      );
      const works = bestFirst.map(workOf);
      return [key, bestFirst.filter((_, index) => works.indexOf(works[index]) === index)];
    }),
  );
}
