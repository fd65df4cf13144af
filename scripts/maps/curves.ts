import type { Point } from './boxes';

/** The distance between neighbouring points of a smoothed line, roughly. */
const STEP = 2;

export function distance(a: Point, b: Point): number {
  return Math.hypot(b[0] - a[0], b[1] - a[1]);
}

export function angleOf(from: Point, to: Point): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}

export function between(a: Point, b: Point, share: number): Point {
  return [a[0] + (b[0] - a[0]) * share, a[1] + (b[1] - a[1]) * share];
}

function heading(from: Point, to: Point): Point {
  const length = distance(from, to) || 1;
  return [(to[0] - from[0]) / length, (to[1] - from[1]) / length];
}

/** A Bézier handle. It shortens as the turn sharpens, so a line never loops at a stop. */
function handle(before: Point, at: Point, next: Point): Point {
  const [dx, dy] = between(heading(before, at), heading(at, next), 0.5);
  const length = distance(at, next) / 3;
  return [at[0] + dx * length, at[1] + dy * length];
}

function bezier(controls: Point[], share: number): Point {
  if (controls.length === 1) return controls[0];
  const fewer = controls.slice(1).map((point, index) => between(controls[index], point, share));
  return bezier(fewer, share);
}

function arc(before: Point, from: Point, to: Point, after: Point): Point[] {
  const controls = [from, handle(before, from, to), handle(after, to, from), to];
  const steps = Math.ceil(distance(from, to) / STEP);
  return Array.from({ length: steps }, (_, step) => bezier(controls, step / steps));
}

/** A curve through every one of the points. */
export function smoothLine(points: Point[]): Point[] {
  return points.flatMap((from, index) => {
    const to = points[index + 1];
    return to ? arc(points[index - 1] ?? from, from, to, points[index + 2] ?? to) : [from];
  });
}

export function smoothRing(points: Point[]): Point[] {
  const at = (index: number): Point => points.at(index % points.length)!;
  return points.flatMap((from, index) => arc(at(index - 1), from, at(index + 1), at(index + 2)));
}
