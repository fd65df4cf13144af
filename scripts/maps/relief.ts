import path from 'node:path';
import sharp from 'sharp';

import type { Frame } from './frame';
import { CONTENT_FOLDER } from './map-file';
import { paintRaster, type Pen } from './pen';

/** Each picture is in plain longitude and latitude. */
const RELIEFS = {
  wide: { west: 8, north: 48, pixelsPerDegree: 45 },
  levant: { west: 30, north: 37.5, pixelsPerDegree: 180 },
  asia: { west: 25, north: 41, pixelsPerDegree: 150 },
};

export type ReliefName = keyof typeof RELIEFS;

export async function drawRelief(pen: Pen, frame: Frame, name: ReliefName): Promise<void> {
  const { west, north, pixelsPerDegree } = RELIEFS[name];
  const file = path.join(CONTENT_FOLDER, 'geography', `${name}-relief.webp`);
  const { data, info } = await sharp(file).raw().toBuffer({ resolveWithObject: true });

  paintRaster(pen, frame, (point) => {
    const [longitude, latitude] = frame.unproject(point);
    const x = (longitude - west) * pixelsPerDegree - 0.5;
    const y = (north - latitude) * pixelsPerDegree - 0.5;
    if (x < 0 || y < 0 || x >= info.width - 1 || y >= info.height - 1) {
      throw new Error(`The bounds reach beyond the “${name}” relief`);
    }
    const first = (Math.floor(y) * info.width + Math.floor(x)) * info.channels;
    const alongRow = (at: number): number =>
      data[at] * (1 - (x % 1)) + data[at + info.channels] * (x % 1);
    return [first, first + 1, first + 2].map(
      (at) => alongRow(at) * (1 - (y % 1)) + alongRow(at + info.width * info.channels) * (y % 1),
    );
  });
}
