import { writeFileSync } from 'node:fs';
import sharp from 'sharp';

const INDEX_FILE = 'src/constants/map-images.ts';

export function imageFile(name: string): string {
  return `assets/maps/${name}.webp`;
}

export function thumbnailFile(name: string): string {
  return `assets/maps/thumbnails/${name}.webp`;
}

async function entryFor(name: string): Promise<string> {
  const { width, height } = await sharp(imageFile(name)).metadata();
  return `  ${Number.parseInt(name, 10)}: {
    image: require('../../${imageFile(name)}'),
    thumbnail: require('../../${thumbnailFile(name)}'),
    width: ${width},
    height: ${height},
  },`;
}

/** The bundler needs a literal path for each picture, and the viewer needs its size. */
export async function writeImageIndex(names: string[]): Promise<void> {
  const entries = await Promise.all(names.map(entryFor));
  writeFileSync(
    INDEX_FILE,
    `// Written by \`npm run maps\`.

type MapImage = { image: number; thumbnail: number; width: number; height: number };

export const MAP_IMAGES: Record<number, MapImage> = {
${entries.join('\n')}
};
`,
  );
}
