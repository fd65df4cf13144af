import type { EngineVoice, Voice } from '@/types/speech';

// The engines flag none of these, so a voice is known by its identifier.
const NEEDS_NETWORK = /-network$/;
const NOVELTY = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;
const HIGH_QUALITY = /premium|enhanced/;

const ENGLISH = /^en(-|$)/;

function regionOf(languageTag: string): string | null {
  return /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? null;
}

function isOffered({ id, language }: EngineVoice): boolean {
  return ENGLISH.test(language) && !NEEDS_NETWORK.test(id) && !NOVELTY.test(id);
}

/** Android also lists voices that it has not downloaded, so the likeliest regions lead. */
function regionRank({ language }: EngineVoice, locale: string): number {
  const region = regionOf(language);
  if (region === regionOf(locale)) return 0;
  return region === 'US' ? 1 : 2;
}

function qualityRank({ id }: EngineVoice): number {
  return HIGH_QUALITY.test(id) ? 0 : 1;
}

/** The English voices that work offline, grouped by region, with the default first. */
export function offeredVoices(voices: EngineVoice[], locale: string): Voice[] {
  const offered = voices
    .filter(isOffered)
    .sort(
      (a, b) =>
        regionRank(a, locale) - regionRank(b, locale) ||
        a.language.localeCompare(b.language) ||
        qualityRank(a) - qualityRank(b) ||
        a.name.localeCompare(b.name),
    );
  const regions = offered.map(({ language }) => regionOf(language));
  return offered.map(({ id, name }, index) => ({
    id,
    name: name === id ? null : name,
    region: regions[index],
    number: index - regions.indexOf(regions[index]) + 1,
  }));
}

/** The saved voice or, when it has gone or none was saved, the default. */
export function chooseVoice(offered: Voice[], savedId: string | null): Voice | undefined {
  return offered.find(({ id }) => id === savedId) ?? offered[0];
}
