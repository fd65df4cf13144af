import { type Box, covers, encloses, overlap, type Point } from './boxes';
import { distance } from './curves';
import { type MapFile, printedName } from './map-file';

export type Footprint = { text: string; box: Box };
export type Track = {
  legend: string;
  by: 'land' | 'sea' | 'crossing';
  points: Point[];
  stops: Point[];
};
type Dot = { name: string; point: Point; radius: number };
type Holding = { name: string; holds: string[] };

/** A port's dot covers both land and water, and hides the line this far from its centre. */
const HARBOUR_RADIUS = 9;

/** Names on the maps that in prose are as often a people or a common word. */
export const NOT_PLACES = ['On', 'Wilderness', 'Israel', 'Judah'];

/** `marks` are the symbols, the leaders and the compass, which no label may cover. */
export function findLabelFaults(labels: Footprint[], marks: Footprint[], edge: Box): string[] {
  return labels.flatMap((label, index) => {
    const faults = [...labels.slice(index + 1), ...marks]
      .filter((other) => overlap(label.box, other.box))
      .map((other) => `“${label.text}” overlaps “${other.text}”`);
    if (!encloses(edge, label.box)) faults.push(`“${label.text}” runs off the edge`);
    return faults;
  });
}

export function runsThrough({ points }: Track, box: Box): boolean {
  return points.some((point) => covers(box, point));
}

export function findStruckLabels(labels: Footprint[], tracks: Track[]): string[] {
  return labels.flatMap(({ text, box }) =>
    tracks
      .filter((track) => runsThrough(track, box))
      .map(({ legend }) => `“${legend}” runs through “${text}”`),
  );
}

export function findHiddenSymbols(dots: Dot[]): string[] {
  return dots.flatMap((dot, index) =>
    dots
      .slice(index + 1)
      .filter((other) => distance(dot.point, other.point) < dot.radius + other.radius)
      .map((other) => `${dot.name} hides ${other.name}`),
  );
}

/** Each place lies in the territory that holds it, and a place that none holds lies in none. */
export function findMisplaced(
  dots: Dot[],
  territories: Holding[],
  territoryAt: (point: Point) => string | undefined,
): string[] {
  return dots.flatMap(({ name, point }) => {
    const meant = territories.find(({ holds }) => holds.includes(name))?.name;
    const drawn = territoryAt(point);
    if (drawn === meant) return [];
    return [`${name} lies in ${drawn ?? 'no territory'}, but belongs to ${meant ?? 'none'}`];
  });
}

/** Everything that a map calls a place, land or water by. */
export function namesOn({ panels }: MapFile): string[] {
  const labels = panels.flatMap(({ places, names }) => [
    ...places.flatMap(({ list }) => list.map(({ name, label }) => label ?? printedName(name))),
    ...names.map(({ text }) => text),
  ]);
  return labels.map((label) => label.replaceAll('\n', ' '));
}

/** The `known` names that a caption uses and that the reader would look for in vain. */
export function findUndrawnNames(map: MapFile, known: string[]): string[] {
  const shown = [...namesOn(map), ...map.panels.map(({ heading }) => heading)].join('\n');
  return [...new Set(known.map((name) => name.replace(/^Mt /, '')))]
    .filter((name) => {
      const word = new RegExp(`\\b${name}\\b`);
      return word.test(map.caption) && !word.test(shown) && !NOT_PLACES.includes(name);
    })
    .map((name) => `The caption names ${name}, which is not drawn`);
}

/**
 * The first point of each stretch where a voyage is on land or a road is in water,
 * or of a crossing that does not go from shore to shore.
 */
export function findStrayPoints(track: Track, isWater: (point: Point) => boolean): Point[] {
  if (track.by === 'crossing') {
    const wet = track.points.map(isWater);
    return wet.includes(true) && !wet[0] && !wet.at(-1) ? [] : [track.points[0]];
  }
  const astray = track.points.map(
    (point) =>
      isWater(point) !== (track.by === 'sea') &&
      track.stops.every((stop) => distance(point, stop) > HARBOUR_RADIUS),
  );
  return track.points.filter((_, index) => astray[index] && !astray[index - 1]);
}
