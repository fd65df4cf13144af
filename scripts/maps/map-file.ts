import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

export const CONTENT_FOLDER = path.resolve('content/maps');

export function readContent<Value>(file: string, schema: z.ZodType<Value>): Value {
  const text = readFileSync(path.join(CONTENT_FOLDER, file), 'utf8');
  const result = schema.safeParse(JSON.parse(text));
  if (!result.success) throw new Error(`${file}\n${z.prettifyError(result.error)}`);
  return result.data;
}

const position = z.tuple([z.number().min(-180).max(180), z.number().min(-90).max(90)]);
export const lineSchema = z.array(position).min(2);

const gazetteer = readContent(
  'places.json',
  z.record(z.string(), z.strictObject({ at: position, disputed: z.boolean().default(false) })),
);

export const PLACE_NAMES = Object.keys(gazetteer);

/** Brackets in a gazetteer name only tell namesakes apart. */
export function printedName(name: string): string {
  return name.replace(/ \(.*\)$/, '');
}

const placeName = z.string().refine((name) => name in gazetteer, {
  error: (issue) => `“${issue.input}” is not in places.json`,
});

const side = z.enum(['e', 'w', 'ne', 'se', 'nw', 'sw', 'n', 's']);

/** Enough to bring a symbol out from under its neighbour, and no more. */
const shift = z.number().min(-10).max(10);

const place = z
  .preprocess(
    (entry) => (typeof entry === 'string' ? { name: entry } : entry),
    z.strictObject({
      name: placeName,
      label: z.string().optional(),
      side: side.optional(),
      shift: z.tuple([shift, shift]).default([0, 0]),
    }),
  )
  .transform((entry) => ({ ...entry, ...gazetteer[entry.name] }));

const placeGroup = z.strictObject({
  symbol: z.enum([
    'capital',
    'city',
    'town',
    'square',
    'battle',
    'main-peak',
    'peak',
    'gate',
    'spring',
    'none',
  ]),
  legend: z.string().optional(),
  list: z.array(place),
});

const waypoint = z
  .union([placeName, position])
  .transform((entry) =>
    typeof entry === 'string' ? { at: gazetteer[entry].at, stop: entry } : { at: entry },
  );

const route = z.strictObject({
  legend: z.string(),
  colour: z.enum(['red', 'blue', 'purple', 'green', 'brown']),
  arrows: z.boolean().default(true),
  legs: z.array(
    z.strictObject({ by: z.enum(['land', 'sea', 'crossing']), via: z.array(waypoint).min(2) }),
  ),
});

const territory = z.strictObject({
  name: z.string(),
  legend: z.string().optional(),
  tint: z.enum(['gold', 'green', 'rose', 'violet', 'orange', 'teal', 'grey']),
  bank: z.enum(['west', 'east']).optional(),
  holds: z.array(placeName).default([]),
  outline: lineSchema,
});

const areaName = z.strictObject({
  text: z.string(),
  style: z.enum(['realm', 'region', 'terrain', 'sea', 'water']),
  at: position,
  angle: z.number().default(0),
});

const cityPlan = z.strictObject({
  landforms: z.array(
    z.strictObject({
      name: z.string(),
      rise: z.number(),
      spread: z.number().positive(),
      line: lineSchema,
    }),
  ),
  structures: z.array(
    z.strictObject({
      name: z.string(),
      kind: z.enum(['wall', 'uncertain-wall', 'tunnel', 'stream', 'court', 'building', 'pool']),
      legend: z.string().optional(),
      line: lineSchema,
    }),
  ),
});

const geographyName = z.enum(['wide', 'sinai', 'levant', 'asia']);

const panel = z.strictObject({
  heading: z.string(),
  passage: z.string(),
  bounds: z.strictObject({ southWest: position, northEast: position }),
  ground: z.union([geographyName, cityPlan]),
  compass: z.enum(['top-left', 'top-right', 'bottom-left', 'bottom-right']),
  territories: z.array(territory).default([]),
  routes: z.array(route).default([]),
  places: z.array(placeGroup),
  names: z.array(areaName),
});

const mapFile = z.strictObject({
  title: z.string().max(36),
  caption: z.string().refine((text) => {
    const words = text.split(/\s+/).length;
    return words >= 50 && words <= 90;
  }, 'A caption has 50 to 90 words'),
  passages: z.array(z.string()).min(1),
  thumbnail: z.strictObject({ centre: position, width: z.number().positive() }),
  panels: z.array(panel).min(1),
});

export type MapFile = z.infer<typeof mapFile>;
export type Panel = z.infer<typeof panel>;
export type Place = z.infer<typeof place>;
export type Side = z.infer<typeof side>;
export type SymbolName = z.infer<typeof placeGroup>['symbol'];
export type Route = z.infer<typeof route>;
export type Territory = z.infer<typeof territory>;
export type AreaName = z.infer<typeof areaName>;
export type CityPlan = z.infer<typeof cityPlan>;
export type GeographyName = z.infer<typeof geographyName>;

/** File names without their ending, such as `03-exodus`, in order. */
export function listMaps(): string[] {
  return readdirSync(CONTENT_FOLDER)
    .filter((file) => /^\d\d-.+\.json$/.test(file))
    .map((file) => path.basename(file, '.json'))
    .toSorted();
}

export function readMap(name: string): MapFile {
  return readContent(`${name}.json`, mapFile);
}
