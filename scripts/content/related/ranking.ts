import { type CrossReferences, countCitations } from '../cross-references';
import { type Likeness, likenessOfLinks } from './likeness';

/** Fitted to the verses that the commentary cites: see docs/study.md. */
const WEIGHTS = {
  wording: 3,
  sharedLinks: 1.8,
  linksBack: 1,
  citations: 0.2,
  // A link to a passage names only its first verse, so the verse after it has a say.
  nextWording: 0.5,
  nextLinksBack: 0.4,
};

/** Each verse's links, the best first. */
export function rankLinks(links: CrossReferences, wording: Likeness): CrossReferences {
  const citations = countCitations(links);
  const sharedLinks = likenessOfLinks(links);
  const linksTo = (from: number, to: number): number => (links.get(from)?.includes(to) ? 1 : 0);

  const scoreOf = (key: number, target: number): number =>
    WEIGHTS.wording * Math.sqrt(wording(key, target)) +
    WEIGHTS.sharedLinks * Math.sqrt(sharedLinks(key, target)) +
    WEIGHTS.linksBack * linksTo(target, key) +
    WEIGHTS.citations * Math.log(citations.get(target)!) +
    WEIGHTS.nextWording * Math.sqrt(wording(key, target + 1)) +
    WEIGHTS.nextLinksBack * linksTo(target + 1, key);

  return new Map(
    [...links].map(([key, targets]) => {
      const scored = targets.map((target) => ({ target, score: scoreOf(key, target) }));
      return [key, scored.sort((a, b) => b.score - a.score).map(({ target }) => target)];
    }),
  );
}
