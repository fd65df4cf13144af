import { geoConicConformal } from 'd3-geo';

import { type Box, type Point, uprightBox } from './boxes';
import { between, distance } from './curves';
import type { Panel } from './map-file';
import { SHEET_WIDTH } from './style';

const KILOMETRES_PER_DEGREE = 111;

/** The part of the earth that a panel shows. */
export type Frame = Box & {
  unitsPerKilometre: number;
  project: (position: Point) => Point;
  unproject: (point: Point) => Point;
};

export function createFrame({ southWest, northEast }: Panel['bounds']): Frame {
  const [longitude, latitude] = between(southWest, northEast, 0.5);
  const projection = geoConicConformal()
    .parallels([latitude, latitude])
    .rotate([-longitude, 0])
    .center([0, latitude]);
  const project = (position: Point): Point => projection(position)!;
  const span = (from: Point, to: Point): number => distance(project(from), project(to));

  const naturalWidth = span([southWest[0], latitude], [northEast[0], latitude]);
  projection.scale((projection.scale() * SHEET_WIDTH) / naturalWidth);
  // A multiple of five units is a whole number of pixels, which keeps stacked panels sharp.
  const height = 5 * Math.round(span([longitude, southWest[1]], [longitude, northEast[1]]) / 5);
  const centre: Point = [SHEET_WIDTH / 2, height / 2];
  projection.translate(centre);

  const degree = span([longitude, latitude - 0.5], [longitude, latitude + 0.5]);
  return {
    ...uprightBox(centre, SHEET_WIDTH, height),
    unitsPerKilometre: degree / KILOMETRES_PER_DEGREE,
    project,
    unproject: (point) => projection.invert!(point)!,
  };
}
