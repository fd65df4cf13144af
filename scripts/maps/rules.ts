import { type Box, encloses, overlap, type Point } from './boxes';
import { distance } from './curves';

export type Footprint = { text: string; box: Box };
export type Track = { by: 'land' | 'sea'; points: Point[]; stops: Point[] };

/** A port's dot covers both land and water, and hides the line this far from its centre. */
const HARBOUR_RADIUS = 9;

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

/** The first point of each stretch where a voyage is on land or a road is in water. */
export function findStrayPoints(track: Track, isWater: (point: Point) => boolean): Point[] {
  const astray = track.points.map(
    (point) =>
      isWater(point) !== (track.by === 'sea') &&
      track.stops.every((stop) => distance(point, stop) > HARBOUR_RADIUS),
  );
  return track.points.filter((_, index) => astray[index] && !astray[index - 1]);
}
