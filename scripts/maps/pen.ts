import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';

import type { Point } from './boxes';
import { PIXELS_PER_UNIT } from './style';

/** A drawing context that measures in sheet units. */
export type Pen = SKRSContext2D;

export type Stroke = { colour: string; width: number; dash?: number[] };

export function createPen(width: number, height: number, scale = PIXELS_PER_UNIT): Pen {
  const pen = createCanvas(Math.round(width * scale), Math.round(height * scale)).getContext('2d');
  pen.scale(scale, scale);
  pen.lineJoin = 'round';
  pen.lineCap = 'round';
  pen.imageSmoothingQuality = 'high';
  return pen;
}

export function pathOf(...lines: Point[][]): Path2D {
  const path = new Path2D();
  for (const line of lines) {
    line.forEach(([x, y], index) => (index === 0 ? path.moveTo(x, y) : path.lineTo(x, y)));
  }
  return path;
}

export function stroke(pen: Pen, path: Path2D, { colour, width, dash = [] }: Stroke): void {
  pen.strokeStyle = colour;
  pen.lineWidth = width;
  pen.setLineDash(dash);
  pen.stroke(path);
  pen.setLineDash([]);
}

export function fill(pen: Pen, path: Path2D, colour: string): void {
  pen.fillStyle = colour;
  pen.fill(path, 'evenodd');
}

/** Runs `draw` with the origin moved to `point` and turned by `angle` radians. */
export function drawAt(pen: Pen, point: Point, angle: number, draw: () => void): void {
  pen.save();
  pen.translate(...point);
  pen.rotate(angle);
  draw();
  pen.restore();
}

/** Fills the area from a function that gives red, green and blue for each square unit. */
export function paintRaster(
  pen: Pen,
  { width, height }: { width: number; height: number },
  colourAt: (point: Point) => number[],
): void {
  const raster = createPen(width, height, 1);
  const image = raster.createImageData(width, height);
  image.data.fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      image.data.set(colourAt([x + 0.5, y + 0.5]), (y * width + x) * 4);
    }
  }
  raster.putImageData(image, 0, 0);
  pen.drawImage(raster.canvas, 0, 0, width, height);
}
