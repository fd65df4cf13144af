import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';

import { imageFile, thumbnailFile, writeImageIndex } from './image-index';
import { listMaps, PLACE_NAMES, printedName, readMap } from './map-file';
import { drawPanel } from './panel';
import type { Pen } from './pen';
import { findUndrawnNames, namesOn } from './rules';
import { drawSheet } from './sheet';
import { drawThumbnail } from './thumbnail';

const THUMBNAIL_PIXELS = 560;

async function save(pen: Pen, file: string, savedWidth = pen.canvas.width): Promise<void> {
  const { width, height } = pen.canvas;
  mkdirSync(path.dirname(file), { recursive: true });
  await sharp(pen.getImageData(0, 0, width, height).data, { raw: { width, height, channels: 4 } })
    .removeAlpha()
    .resize(savedWidth)
    .webp({ quality: 88, smartSubsample: true })
    .toFile(file);
}

async function drawMap(name: string, knownNames: string[]): Promise<void> {
  const map = readMap(name);
  const panels = await Promise.all(map.panels.map(drawPanel));
  // A faulty map is saved too, since the picture is the quickest way to see what to move.
  await save(drawSheet(panels), imageFile(name));
  const faults = [...panels.flatMap((panel) => panel.faults), ...findUndrawnNames(map, knownNames)];
  if (faults.length > 0) throw new Error(faults.join('\n'));
  await save(drawThumbnail(panels[0], map.thumbnail), thumbnailFile(name), THUMBNAIL_PIXELS);
}

function chooseMaps(names: string[], numbers: string[]): string[] {
  if (numbers.length === 0) return names;
  return numbers.map((number) => {
    const name = names.find((candidate) => Number.parseInt(candidate, 10) === Number(number));
    if (!name)
      throw new Error(`There is no map ${number}. Give numbers from 1 to ${names.length}.`);
    return name;
  });
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function main(): Promise<void> {
  const names = listMaps();
  const knownNames = [...PLACE_NAMES.map(printedName), ...names.map(readMap).flatMap(namesOn)];
  for (const name of chooseMaps(names, process.argv.slice(2))) {
    await drawMap(name, knownNames).then(
      () => console.log(`Drew ${name}`),
      (error: Error) => fail(`${name} failed:\n${error.message}`),
    );
  }
  await writeImageIndex(names.filter((name) => existsSync(thumbnailFile(name))));
}

main().catch((error: Error) => fail(error.message));
