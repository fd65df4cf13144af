import { Path2D } from '@napi-rs/canvas';

import { type Box, type Point, uprightBox } from './boxes';
import type { Frame } from './frame';
import { drawText } from './lettering';
import type { Panel } from './map-file';
import { drawAt, fill, type Pen, stroke } from './pen';
import { INK, TEXT_STYLES } from './style';

const WIDTH = 216;
const HEIGHT = 72;
const INSET = 14;
const LONGEST_BAR = 150;
const KILOMETRES_PER_MILE = 1.609344;
const ROUND_NUMBERS = [1000, 500, 400, 300, 200, 150, 100, 50, 40, 30, 20, 15, 10, 5, 2, 1];
const NEEDLE = new Path2D('M0 -5L8 26L0 20L-8 26Z');

type Unit = { name: string; kilometres: number };

const COUNTRY_UNITS: Unit[] = [
  { name: 'miles', kilometres: KILOMETRES_PER_MILE },
  { name: 'km', kilometres: 1 },
];
const CITY_UNITS: Unit[] = [
  { name: 'yards', kilometres: KILOMETRES_PER_MILE / 1760 },
  { name: 'metres', kilometres: 0.001 },
];

export function compassBox(frame: Frame, corner: Panel['compass']): Box {
  const x = corner.endsWith('left') ? INSET + WIDTH / 2 : frame.width - INSET - WIDTH / 2;
  const y = corner.startsWith('top') ? INSET + HEIGHT / 2 : frame.height - INSET - HEIGHT / 2;
  return uprightBox([x, y], WIDTH, HEIGHT);
}

/** Meridians lean on a conic map, so north is found where the needle stands. */
function northAt(frame: Frame, point: Point): number {
  const [longitude, latitude] = frame.unproject(point);
  const [x, y] = frame.project([longitude, latitude + 0.01]);
  return Math.atan2(x - point[0], point[1] - y);
}

function drawScaleBars(pen: Pen, { unitsPerKilometre }: Frame): void {
  const units = unitsPerKilometre > LONGEST_BAR ? CITY_UNITS : COUNTRY_UNITS;
  units.forEach(({ name, kilometres }, index) => {
    const side = index === 0 ? -1 : 1;
    const unitLength = kilometres * unitsPerKilometre;
    const count = ROUND_NUMBERS.find((round) => round * unitLength <= LONGEST_BAR) ?? 1;
    const bar = new Path2D(`M0 ${side * 8}V0H${count * unitLength}V${side * 8}`);
    stroke(pen, bar, { colour: INK.text, width: 1.8 });
    drawText(pen, `${count} ${name}`, TEXT_STYLES.scale, 4, side * 20);
  });
}

/** The north arrow and the scale bars, on one plate. */
export function drawCompass(pen: Pen, frame: Frame, { centre: [x, y] }: Box): void {
  const left = x - WIDTH / 2;
  const plate = new Path2D();
  plate.roundRect(left, y - HEIGHT / 2, WIDTH, HEIGHT, 6);
  fill(pen, plate, INK.halo);

  const pivot: Point = [left + 26, y];
  drawAt(pen, pivot, northAt(frame, pivot), () => {
    fill(pen, NEEDLE, INK.text);
    drawText(pen, 'N', TEXT_STYLES.scale, -6.8, -18);
  });
  drawAt(pen, [left + 54, y], 0, () => drawScaleBars(pen, frame));
}
