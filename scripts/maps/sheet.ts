import { drawLegend } from './legend';
import { drawText, measure } from './lettering';
import type { Panel } from './map-file';
import type { DrawnPanel } from './panel';
import { createPen, type Pen } from './pen';
import { INK, PIXELS_PER_UNIT, SHEET_WIDTH, TEXT_MARGIN, TEXT_STYLES } from './style';

const HEADING_HEIGHT = 65;
const RULE_PIXELS = 3;

function drawHeading({ heading, passage }: Panel): Pen {
  const pen = createPen(SHEET_WIDTH, HEADING_HEIGHT);
  const passageLeft = SHEET_WIDTH - TEXT_MARGIN - measure(passage, TEXT_STYLES.legend).width;
  if (2 * TEXT_MARGIN + measure(heading, TEXT_STYLES.heading).width > passageLeft) {
    throw new Error(`“${heading}” overlaps “${passage}”`);
  }
  drawText(pen, heading, TEXT_STYLES.heading, TEXT_MARGIN, HEADING_HEIGHT / 2 + 1);
  drawText(pen, passage, TEXT_STYLES.legend, passageLeft, HEADING_HEIGHT / 2 + 4.5);
  return pen;
}

/** Stacks each panel between its heading and its legend, with a rule at every join. */
export function drawSheet(panels: DrawnPanel[]): Pen {
  const strips = panels.flatMap(({ panel, finished }) => [
    drawHeading(panel),
    finished,
    drawLegend(panel),
  ]);
  const width = SHEET_WIDTH * PIXELS_PER_UNIT;
  const height = strips.reduce((sum, { canvas }) => sum + canvas.height, 0);
  const sheet = createPen(width, height, 1);
  sheet.fillStyle = INK.paper;
  sheet.fillRect(0, 0, width, height);

  sheet.fillStyle = INK.quiet;
  let top = 0;
  for (const { canvas } of strips) {
    sheet.drawImage(canvas, 0, top);
    if (top > 0) sheet.fillRect(0, top, width, RULE_PIXELS);
    top += canvas.height;
  }
  return sheet;
}
