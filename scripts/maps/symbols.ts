import { Path2D } from '@napi-rs/canvas';

import type { Point } from './boxes';
import type { SymbolName } from './map-file';
import { drawAt, fill, pathOf, type Pen, stroke } from './pen';
import { INK, LINE_COLOURS, TEXT_STYLES, type TextStyle } from './style';

type PlaceSymbol = { shape: Path2D; radius: number; colour: string; rim: string; text: TextStyle };

function disc(radius: number): Path2D {
  const path = new Path2D();
  path.arc(0, 0, radius, 0, 2 * Math.PI);
  return path;
}

function star(tips: number, outer: number, inner: number): Path2D {
  const outline = Array.from({ length: 2 * tips + 1 }, (_, index): Point => {
    const radius = index % 2 === 0 ? outer : inner;
    const angle = (index * Math.PI) / tips;
    return [radius * Math.sin(angle), -radius * Math.cos(angle)];
  });
  return pathOf(outline);
}

const SQUARE = new Path2D('M-7 -7H7V7H-7Z');
const TRIANGLE = new Path2D('M0 -10L10 7H-10Z');
const { city, town, peak, water } = TEXT_STYLES;
const { red, blue } = LINE_COLOURS;

export const SYMBOLS: Record<SymbolName, PlaceSymbol> = {
  capital: { shape: star(5, 15, 7), radius: 11, colour: red, rim: INK.paper, text: city },
  city: { shape: disc(8), radius: 8, colour: INK.text, rim: INK.paper, text: city },
  town: { shape: disc(5.8), radius: 6, colour: INK.text, rim: INK.paper, text: town },
  square: { shape: SQUARE, radius: 8, colour: blue, rim: INK.paper, text: town },
  battle: { shape: star(8, 14, 7), radius: 11, colour: '#ffc933', rim: INK.text, text: city },
  'main-peak': { shape: TRIANGLE, radius: 9, colour: INK.text, rim: INK.paper, text: city },
  peak: { shape: TRIANGLE, radius: 9, colour: peak.colour, rim: INK.paper, text: peak },
  gate: { shape: SQUARE, radius: 8, colour: INK.paper, rim: INK.text, text: town },
  spring: { shape: disc(7), radius: 7, colour: blue, rim: INK.paper, text: water },
  none: { shape: new Path2D(), radius: 0, colour: INK.text, rim: INK.paper, text: town },
};

export function drawSymbol(pen: Pen, name: SymbolName, point: Point): void {
  const { shape, colour, rim } = SYMBOLS[name];
  drawAt(pen, point, 0, () => {
    fill(pen, shape, colour);
    stroke(pen, shape, { colour: rim, width: 1.7 });
  });
}
