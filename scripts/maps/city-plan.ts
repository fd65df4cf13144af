import type { Path2D } from '@napi-rs/canvas';

import { smoothLine } from './curves';
import type { Frame } from './frame';
import type { CityPlan, Territory } from './map-file';
import { fill, paintRaster, pathOf, type Pen, type Stroke, stroke } from './pen';
import { INK } from './style';
import { drawTerritories } from './territories';

export type StructureKind = CityPlan['structures'][number]['kind'];

const STRUCTURES: Record<StructureKind, Stroke & { inside?: string }> = {
  wall: { colour: INK.stone, width: 6 },
  'uncertain-wall': { colour: INK.stone, width: 5, dash: [11, 10] },
  tunnel: { colour: '#1f6fb2', width: 3.5, dash: [1, 6] },
  stream: { colour: INK.river, width: 2.2 },
  court: { colour: INK.stone, width: 2, inside: '#fbf4df' },
  building: { colour: INK.stone, width: 1.5, inside: '#b98a5a' },
  pool: { colour: '#1f6fb2', width: 1.5, inside: '#8fc3e8' },
};

const FORM_LINE_METRES = 12;
const VALLEY_COLOUR = [196, 217, 174];
const HILLTOP_COLOUR = [246, 234, 207];

/** Heights in metres, one for each square unit, with a spare row and column for slopes. */
function modelGround(frame: Frame, landforms: CityPlan['landforms']): Float32Array {
  const columns = frame.width + 1;
  const heights = new Float32Array(columns * (frame.height + 1));
  for (const { line, rise, spread } of landforms) {
    const radius = (spread / 1000) * frame.unitsPerKilometre;
    const spine = smoothLine(line.map(frame.project)).filter((_, index) => index % 10 === 0);
    // Mounds 20 units apart merge into a ridge or trough as high as `rise`.
    const mound = (rise * 20) / (radius * Math.sqrt(Math.PI));
    const bell = (offset: number): number => Math.exp(-((offset / radius) ** 2));
    for (const [centreX, centreY] of spine) {
      const across = Float32Array.from({ length: columns }, (_, x) => bell(x - centreX));
      for (let y = 0; y <= frame.height; y++) {
        const lift = mound * bell(y - centreY);
        if (Math.abs(lift) < 0.0001) continue;
        for (let x = 0; x < columns; x++) heights[y * columns + x] += lift * across[x];
      }
    }
  }
  return heights;
}

/** From 0 to 1, how much of a square unit a form line covers. */
function formLine(height: number, steepness: number): number {
  const steps = height / FORM_LINE_METRES + 0.5;
  const unitsAway = (Math.abs(steps - Math.round(steps)) * FORM_LINE_METRES) / steepness;
  return unitsAway < 1.1 ? 1 - unitsAway / 1.1 : 0;
}

function drawGround(pen: Pen, frame: Frame, landforms: CityPlan['landforms']): void {
  const heights = modelGround(frame, landforms);
  const heightAt = (x: number, y: number): number =>
    heights[Math.floor(y) * (frame.width + 1) + Math.floor(x)];
  paintRaster(pen, frame, ([x, y]) => {
    const height = heightAt(x, y);
    const slopeFromNorthWest = heightAt(x + 1, y + 1) - height;
    const steepness = Math.hypot(heightAt(x + 1, y) - height, heightAt(x, y + 1) - height);
    const light = 0.99 + 0.05 * Math.tanh(slopeFromNorthWest) - 0.13 * formLine(height, steepness);
    const share = (1 + Math.tanh((height + 28) / 30)) / 2;
    return VALLEY_COLOUR.map((low, index) => (low + (HILLTOP_COLOUR[index] - low) * share) * light);
  });
}

export function drawStructure(pen: Pen, path: Path2D, kind: StructureKind): void {
  const look = STRUCTURES[kind];
  if (look.inside) {
    path.closePath();
    fill(pen, path, look.inside);
  }
  stroke(pen, path, look);
}

export function drawCityPlan(pen: Pen, frame: Frame, plan: CityPlan, quarters: Territory[]): void {
  drawGround(pen, frame, plan.landforms);
  drawTerritories(pen, frame, quarters);
  for (const { kind, line } of plan.structures) {
    drawStructure(pen, pathOf(line.map(frame.project)), kind);
  }
}
