import { Path2D } from '@napi-rs/canvas';

import type { Point } from './boxes';
import { angleOf, distance, smoothLine } from './curves';
import type { Frame } from './frame';
import type { Route } from './map-file';
import { drawAt, fill, pathOf, type Pen, stroke } from './pen';
import type { Track } from './rules';
import { INK, LINE_COLOURS } from './style';

export type RouteTrack = Track & Omit<Route, 'legs'>;

const ARROWHEAD = new Path2D('M10 0L-8 8L-4 0L-8 -8Z');
const ARROW_CLEARANCE = 20;
const POINTS_PER_ARROW = 110;

export function traceRoute(frame: Frame, { legs, ...route }: Route): RouteTrack[] {
  return legs.map(({ by, via }) => ({
    ...route,
    by,
    points: smoothLine(via.map(({ at }) => frame.project(at))),
    stops: via.filter(({ isStop }) => isStop).map(({ at }) => frame.project(at)),
  }));
}

/** The stretches of a line where an arrowhead would not touch a place's symbol. */
function clearStretches(points: Point[], symbols: Point[]): Point[][] {
  const stretches: Point[][] = [[]];
  for (const point of points) {
    if (symbols.some((symbol) => distance(point, symbol) < ARROW_CLEARANCE)) stretches.push([]);
    else stretches.at(-1)!.push(point);
  }
  return stretches.filter((stretch) => stretch.length > 3);
}

function drawArrows(pen: Pen, stretch: Point[], colour: string): void {
  const count = Math.ceil(stretch.length / POINTS_PER_ARROW);
  for (let arrow = 0; arrow < count; arrow++) {
    const index = Math.floor(((arrow + 0.5) / count) * stretch.length);
    const [from, to] = [stretch[index - 1], stretch[index]];
    drawAt(pen, to, angleOf(from, to), () => fill(pen, ARROWHEAD, colour));
  }
}

export function drawTracks(pen: Pen, tracks: RouteTrack[], symbols: Point[]): void {
  for (const { points, by, arrows } of tracks) {
    if (by === 'land') stroke(pen, pathOf(points), { colour: INK.halo, width: arrows ? 6.5 : 5 });
  }
  for (const { points, by, arrows, colour: name } of tracks) {
    const colour = LINE_COLOURS[name];
    const dash = by === 'sea' ? [8, 7.5] : [];
    stroke(pen, pathOf(points), { colour, width: arrows ? 3.8 : 2.6, dash });
    if (!arrows) continue;
    for (const stretch of clearStretches(points, symbols)) drawArrows(pen, stretch, colour);
  }
}
