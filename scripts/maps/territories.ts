import type { Point } from './boxes';
import type { Frame } from './frame';
import { lineSchema, readContent, type Territory } from './map-file';
import { createPen, fill, pathOf, type Pen, stroke } from './pen';
import { TINTS } from './style';

const TINT_STRENGTH = 0.34;
export const BORDER = { colour: '#4f4033', width: 1.6, dash: [5, 5] };

/** Everything on one side of the Jordan and the Arabah. */
function bankOutline(frame: Frame, bank: 'west' | 'east'): Point[] {
  const rift = readContent('geography/rift.json', lineSchema).map(frame.project);
  const farSide = bank === 'west' ? -frame.width : 2 * frame.width;
  return [...rift, [farSide, rift.at(-1)![1]], [farSide, rift[0][1]]];
}

/** Names the territory that shows at a point. `shapeOutline` is the one they are drawn with. */
export function createTerritoryTest(
  frame: Frame,
  territories: Territory[],
  shapeOutline: (points: Point[]) => Point[] = (points) => points,
): (point: Point) => string | undefined {
  const pen = createPen(1, 1, 1);
  const shapes = territories.map(({ name, outline, bank }) => ({
    name,
    limits: [
      shapeOutline(outline.map(frame.project)),
      ...(bank ? [bankOutline(frame, bank)] : []),
    ].map((ring) => pathOf(ring)),
  }));
  return (point) =>
    shapes.findLast(({ limits }) => limits.every((path) => pen.isPointInPath(path, ...point)))
      ?.name;
}

/** A later territory covers an earlier one, so a shared border is written only once. */
export function drawTerritories(
  pen: Pen,
  frame: Frame,
  territories: Territory[],
  shapeOutline: (points: Point[]) => Point[] = (points) => points,
): void {
  const layer = createPen(frame.width, frame.height);
  for (const { outline, tint, bank } of territories) {
    const ring = shapeOutline(outline.map(frame.project));
    const path = pathOf([...ring, ring[0]]);
    layer.save();
    if (bank) layer.clip(pathOf(bankOutline(frame, bank)));
    const patch = createPen(frame.width, frame.height);
    patch.clip(path);
    fill(patch, path, 'white');
    patch.globalAlpha = TINT_STRENGTH;
    fill(patch, path, TINTS[tint]);
    stroke(patch, path, { colour: TINTS[tint], width: 11 });
    layer.drawImage(patch.canvas, 0, 0, frame.width, frame.height);
    stroke(layer, path, BORDER);
    layer.restore();
  }

  // The first pass replaces the relief's own greens and browns, which would muddy the tints.
  pen.save();
  for (const blend of ['color', 'multiply'] as const) {
    pen.globalCompositeOperation = blend;
    pen.globalAlpha = 0.62;
    pen.drawImage(layer.canvas, 0, 0, frame.width, frame.height);
  }
  pen.restore();
}
