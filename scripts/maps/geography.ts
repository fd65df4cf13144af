import type { Path2D } from '@napi-rs/canvas';
import { readFileSync } from 'node:fs';
import { feature } from 'topojson-client';
import { z } from 'zod';

import type { Point } from './boxes';
import { smoothRing } from './curves';
import type { Frame } from './frame';
import { type GeographyName, lineSchema, readContent, type Territory } from './map-file';
import { createPen, fill, pathOf, type Pen, stroke } from './pen';
import { drawRelief, type ReliefName } from './relief';
import { INK } from './style';
import { drawTerritories } from './territories';

const SOURCES: Record<GeographyName, { water: string; relief: ReliefName }> = {
  wide: { water: 'wide', relief: 'wide' },
  sinai: { water: 'wide', relief: 'levant' },
  levant: { water: 'levant', relief: 'levant' },
  asia: { water: 'asia', relief: 'asia' },
};

const lines = z.array(lineSchema);
const geographyFile = z.strictObject({ land: lines.optional(), lakes: lines, rivers: lines });
const worldLand = z.object({
  features: z.array(z.object({ geometry: z.object({ coordinates: z.array(lines) }) })),
});

/** Far coasts are pressed flat outside every frame, since a cone cannot show the whole globe. */
function confine([longitude, latitude]: Point): Point {
  return [Math.min(Math.max(longitude, 0), 85), Math.min(Math.max(latitude, 10), 55)];
}

function readWorldLand(): Point[][] {
  const world = JSON.parse(readFileSync(require.resolve('world-atlas/land-10m.json'), 'utf8'));
  const { features } = worldLand.parse(feature(world, 'land'));
  const rings = features.flatMap(({ geometry }) => geometry.coordinates.flat());
  return rings.map((ring) => ring.map(confine));
}

function createWaterTest(frame: Frame, land: Path2D, lakes: Path2D): (point: Point) => boolean {
  const mask = createPen(frame.width, frame.height, 1);
  fill(mask, land, 'white');
  fill(mask, lakes, 'black');
  const { data } = mask.getImageData(0, 0, frame.width, frame.height);
  return ([x, y]) => {
    // A route that leaves the map is judged by the edge where it left.
    const column = Math.min(Math.max(Math.floor(x), 0), frame.width - 1);
    const row = Math.min(Math.max(Math.floor(y), 0), frame.height - 1);
    return data[(row * frame.width + column) * 4] < 128;
  };
}

/** Draws sea, relief, territories and inland water, and returns a test for water. */
export async function drawGeography(
  pen: Pen,
  frame: Frame,
  name: GeographyName,
  territories: Territory[],
): Promise<(point: Point) => boolean> {
  const file = readContent(`geography/${SOURCES[name].water}.json`, geographyFile);
  const project = (all: Point[][]): Path2D => pathOf(...all.map((line) => line.map(frame.project)));
  const land = project(file.land ?? readWorldLand());
  const lakes = project(file.lakes);
  const lineWeight = name === 'wide' ? 1 : 1.4;

  pen.fillStyle = INK.sea;
  pen.fillRect(0, 0, frame.width, frame.height);
  for (const width of [18, 11, 5]) {
    stroke(pen, land, { colour: INK.shallows, width: width * lineWeight });
  }

  const ground = createPen(frame.width, frame.height);
  await drawRelief(ground, frame, SOURCES[name].relief);
  drawTerritories(ground, frame, territories, smoothRing);
  stroke(ground, project(file.rivers), { colour: INK.river, width: 1.4 * lineWeight });
  pen.save();
  pen.clip(land, 'evenodd');
  pen.drawImage(ground.canvas, 0, 0, frame.width, frame.height);
  pen.restore();

  fill(pen, lakes, INK.sea);
  for (const shore of [land, lakes]) stroke(pen, shore, { colour: INK.shore, width: lineWeight });
  return createWaterTest(frame, land, lakes);
}
