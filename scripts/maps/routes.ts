import { Path2D } from '@napi-rs/canvas';

import type { Box, Point } from './boxes';
import { angleOf, distance, smoothLine } from './curves';
import type { Frame } from './frame';
import type { Marker } from './label-spots';
import type { Route } from './map-file';
import { drawAt, fill, pathOf, type Pen, stroke } from './pen';
import type { Track } from './rules';
import { INK, LINE_COLOURS } from './style';

export type RouteTrack = Track & Omit<Route, 'legs'>;

const ARROWHEAD = new Path2D('M10 0L-8 8L-4 0L-8 -8Z');
const ARROWHEAD_BULK = { width: 16, height: 12 };
const ARROW_CLEARANCE = 20;
const POINTS_PER_ARROW = 110;

export function traceRoute(
  frame: Frame,
  { legs, ...route }: Route,
  markers: Marker[],
): RouteTrack[] {
  const pointOf = ({ at, stop }: { at: Point; stop?: string }): Point =>
    markers.find(({ name }) => name === stop)?.point ?? frame.project(at);
  return legs.map(({ by, via }) => ({
    ...route,
    by,
    points: smoothLine(via.map(pointOf)),
    stops: via.filter(({ stop }) => stop).map(pointOf),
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

export function arrowheadsOf({ points, arrows }: RouteTrack, symbols: Point[]): Box[] {
  if (!arrows) return [];
  return clearStretches(points, symbols).flatMap((stretch) => {
    const count = Math.ceil(stretch.length / POINTS_PER_ARROW);
    return Array.from({ length: count }, (_, arrow) => {
      const index = Math.floor(((arrow + 0.5) / count) * stretch.length);
      const [from, to] = [stretch[index - 1], stretch[index]];
      return { ...ARROWHEAD_BULK, centre: to, angle: angleOf(from, to) };
    });
  });
}

export function drawTracks(pen: Pen, tracks: RouteTrack[], symbols: Point[]): void {
  for (const { points, by, arrows } of tracks) {
    if (by !== 'sea') stroke(pen, pathOf(points), { colour: INK.halo, width: arrows ? 6.5 : 5 });
  }
  for (const track of tracks) {
    const colour = LINE_COLOURS[track.colour];
    const dash = track.by === 'sea' ? [8, 7.5] : [];
    stroke(pen, pathOf(track.points), { colour, width: track.arrows ? 3.8 : 2.6, dash });
    for (const { centre, angle } of arrowheadsOf(track, symbols))
      drawAt(pen, centre, angle, () => fill(pen, ARROWHEAD, colour));
  }
}
