import { Path2D } from '@napi-rs/canvas';

import type { Point } from './boxes';
import { drawStructure } from './city-plan';
import { smoothLine } from './curves';
import { drawText, measure } from './lettering';
import type { Panel, Route, Territory } from './map-file';
import { createPen, drawAt, fill, pathOf, type Pen, stroke } from './pen';
import { drawTracks } from './routes';
import { SHEET_WIDTH, TEXT_MARGIN, TEXT_STYLES, TINTS } from './style';
import { drawSymbol } from './symbols';
import { BORDER } from './territories';

/** `draw` puts a sample of the given width around the origin. */
type Sample = { width: number; draw: (pen: Pen) => void };
type Entry = Sample & { text: string | undefined };

const ROW_HEIGHT = 35;
const PADDING = 15;
const SAMPLE_GAP = 10;
const ENTRY_GAP = 30;
const LINE_WIDTH = 54;
const LINE = smoothLine([
  [-LINE_WIDTH / 2, 0],
  [LINE_WIDTH / 2, 0],
]);

function tintSample({ tint }: Territory): Sample {
  const swatch = new Path2D('M-16 -11H16V11H-16Z');
  const draw = (pen: Pen): void => {
    pen.globalAlpha = 0.6;
    fill(pen, swatch, TINTS[tint]);
    stroke(pen, swatch, { colour: BORDER.colour, width: BORDER.width });
  };
  return { width: 32, draw };
}

function routeSample(route: Route, by: 'land' | 'sea'): Sample {
  const track = { ...route, by, arrows: route.arrows && by === 'land', points: LINE, stops: [] };
  return { width: LINE_WIDTH, draw: (pen) => drawTracks(pen, [track], []) };
}

function listEntries({ territories, routes, places, ground }: Panel): Entry[] {
  const structures = typeof ground === 'string' ? [] : ground.structures;
  const voyage = routes.find(({ legs }) => legs.some(({ by }) => by === 'sea'));
  const hasDoubt = places.some(({ list }) => list.some(({ disputed }) => disputed));
  const doubt: Entry = {
    text: 'Site uncertain',
    width: 12,
    draw: (pen) => drawText(pen, '?', TEXT_STYLES.city, -7, 0),
  };
  return [
    ...territories.map((territory) => ({ text: territory.legend, ...tintSample(territory) })),
    ...routes.map((route) => ({ text: route.legend, ...routeSample(route, 'land') })),
    ...(voyage ? [{ text: 'By sea', ...routeSample(voyage, 'sea') }] : []),
    ...structures.map(({ legend, kind }): Entry => ({
      text: legend,
      width: LINE_WIDTH,
      draw: (pen) => drawStructure(pen, pathOf(LINE), kind),
    })),
    ...places.map(({ legend, symbol }): Entry => ({
      text: legend,
      width: 22,
      draw: (pen) => drawSymbol(pen, symbol, [0, 0]),
    })),
    ...(hasDoubt ? [doubt] : []),
  ];
}

/** The legend is a strip below the map, where it hides no ground. */
export function drawLegend(panel: Panel): Pen {
  const laidOut: (Sample & { text: string; start: Point })[] = [];
  let [x, y] = [TEXT_MARGIN, PADDING + ROW_HEIGHT / 2];
  for (const { text, ...sample } of listEntries(panel)) {
    if (!text) continue;
    const width = sample.width + SAMPLE_GAP + measure(text, TEXT_STYLES.legend).width;
    if (x + width > SHEET_WIDTH - TEXT_MARGIN) [x, y] = [TEXT_MARGIN, y + ROW_HEIGHT];
    laidOut.push({ ...sample, text, start: [x, y] });
    x += width + ENTRY_GAP;
  }

  const pen = createPen(SHEET_WIDTH, y + ROW_HEIGHT / 2 + PADDING);
  for (const { text, width, draw, start } of laidOut) {
    const [left, middle] = start;
    drawAt(pen, [left + width / 2, middle], 0, () => draw(pen));
    drawText(pen, text, TEXT_STYLES.legend, left + width + SAMPLE_GAP, middle);
  }
  return pen;
}
