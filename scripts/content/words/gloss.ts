import type { CountedRendering } from './renderings';
import type { SourceEntry } from './strongs-xml';
import { readUsage } from './usage-list';

const MOST_RENDERINGS = 3;

/** A rendering this much rarer than the commonest is no guide to the meaning. */
const RAREST_SHARE = 1 / 10;

function chiefLabels(renderings: CountedRendering[]): string {
  return renderings
    .slice(0, MOST_RENDERINGS)
    .filter(({ verseCount }) => verseCount >= renderings[0].verseCount * RAREST_SHARE)
    .map(({ label }) => label)
    .join(', ');
}

/** A word's meaning in brief. What belongs to an idiom or a phrase is used only if there is no more. */
export function glossOf({ kjvUsage }: SourceEntry, renderings: CountedRendering[]): string {
  const items = readUsage(kjvUsage);
  return (
    chiefLabels(renderings.filter(({ sign }) => !sign)) ||
    items.find(({ sign }) => !sign)?.text ||
    chiefLabels(renderings) ||
    (items[0]?.text ?? '')
  );
}
