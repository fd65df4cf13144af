import { GlobalFonts } from '@napi-rs/canvas';

import type { Box } from './boxes';
import { createPen, drawAt, type Pen } from './pen';
import { TEXT_STYLES, type TextStyle } from './style';

const LINE_HEIGHT = 1.12;

for (const face of new Set(Object.values(TEXT_STYLES).map((style) => style.face))) {
  const [family = '', ...weight] = face.split('_');
  const file = `@expo-google-fonts/${family.toLowerCase()}/${weight.join('_')}/${face}.ttf`;
  GlobalFonts.registerFromPath(require.resolve(file), face);
}

const ruler = createPen(1, 1);

function setType(pen: Pen, text: string, style: TextStyle): string[] {
  pen.font = `${style.size}px ${style.face}`;
  pen.letterSpacing = `${style.spacing ?? 0}px`;
  return (style.capitals ? text.toUpperCase() : text).split('\n');
}

export function measure(text: string, style: TextStyle): { width: number; height: number } {
  const lines = setType(ruler, text, style);
  return {
    width: Math.max(...lines.map((line) => ruler.measureText(line).width)),
    height: style.size * (1 + (lines.length - 1) * LINE_HEIGHT),
  };
}

export function drawCentredText(
  pen: Pen,
  { text, style, box }: { text: string; style: TextStyle; box: Pick<Box, 'centre' | 'angle'> },
  halo?: string,
): void {
  drawAt(pen, box.centre, box.angle, () => {
    const lines = setType(pen, text, style).map((line, index, all) => ({
      line,
      x: -pen.measureText(line).width / 2,
      y: style.size * (0.33 + (index - (all.length - 1) / 2) * LINE_HEIGHT),
    }));
    if (halo) {
      pen.strokeStyle = halo;
      pen.lineWidth = 4.5;
      for (const { line, x, y } of lines) pen.strokeText(line, x, y);
    }
    pen.fillStyle = style.colour;
    for (const { line, x, y } of lines) pen.fillText(line, x, y);
  });
}

/** One level line that starts at `left` and is centred on `middle`. */
export function drawText(
  pen: Pen,
  text: string,
  style: TextStyle,
  left: number,
  middle: number,
): void {
  const { width } = measure(text, style);
  drawCentredText(pen, { text, style, box: { centre: [left + width / 2, middle], angle: 0 } });
}
