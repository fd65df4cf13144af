import { type Box, grow, type Point, uprightBox } from './boxes';
import { angleOf, between, distance } from './curves';
import type { Frame } from './frame';
import { measure } from './lettering';
import { type AreaName, type Place, printedName, type Side, type SymbolName } from './map-file';
import type { Spot } from './placement';
import { TEXT_STYLES, type TextStyle } from './style';
import { SYMBOLS } from './symbols';

export type Marker = Place & { symbol: SymbolName; point: Point };

/** A label, and every spot where it could go. */
type Request = { text: string; style: TextStyle; spots: Spot[]; marker?: Marker };

/** Clockwise from east in degrees, in the order that map makers prefer. */
const BEARINGS: Record<Side, number> = {
  e: 0,
  w: 180,
  ne: -40,
  se: 40,
  nw: 220,
  sw: 140,
  n: -90,
  s: 90,
};
const NEAR_GAP = 4;
const LEADER_GAPS = [24, 42, 60];
const NUDGES = [0, -7, 7, -14, 14];

function boxBeside(
  marker: Marker,
  size: Pick<Box, 'width' | 'height'>,
  bearing: number,
  gap: number,
): Box {
  const away = SYMBOLS[marker.symbol].radius + gap;
  const cos = Math.cos((bearing * Math.PI) / 180);
  const sin = Math.sin((bearing * Math.PI) / 180);
  const longer = Math.max(Math.abs(cos), Math.abs(sin));
  const x = marker.point[0] + (cos / longer) * (away + size.width / 2);
  const y = marker.point[1] + (sin / longer) * (away - 2 + size.height / 2);
  return uprightBox([x, y], size.width, size.height);
}

function leaderTo(box: Box, { point, symbol }: Marker): Box {
  const { centre, width, height } = grow(box, 2);
  const end: Point = [
    Math.min(Math.max(point[0], centre[0] - width / 2), centre[0] + width / 2),
    Math.min(Math.max(point[1], centre[1] - height / 2), centre[1] + height / 2),
  ];
  const start = between(point, end, SYMBOLS[symbol].radius / distance(point, end));
  return {
    centre: between(start, end, 0.5),
    width: distance(start, end),
    height: 1.2,
    angle: angleOf(start, end),
  };
}

export function requestForPlace(marker: Marker): Request {
  const name = marker.label ?? printedName(marker.name);
  const text = marker.disputed ? `${name}?` : name;
  const style = SYMBOLS[marker.symbol].text;
  const size = measure(text, style);
  const bearings = marker.side ? [BEARINGS[marker.side]] : Object.values(BEARINGS);
  // A place with no symbol is a building on a plan, and only a leader can point to it.
  const gaps = marker.symbol === 'none' ? LEADER_GAPS : [NEAR_GAP, ...LEADER_GAPS];
  const gapCost = marker.symbol === 'none' ? 0.1 : 0.5;
  const spots = bearings.flatMap((bearing, rank) =>
    [0, -18, 18].flatMap((swing) =>
      gaps.map((gap): Spot => {
        const box = boxBeside(marker, size, bearing + swing, gap);
        const leader = gap === NEAR_GAP ? undefined : leaderTo(box, marker);
        return { box, leader, cost: rank * 0.3 + Math.abs(swing) * 0.04 + gap * gapCost };
      }),
    ),
  );
  return { text, style, spots, marker };
}

export function requestForArea(
  frame: Frame,
  { text, style: styleName, at, angle }: AreaName,
): Request {
  const style = TEXT_STYLES[styleName];
  const shape = { ...measure(text, style), angle: (angle * Math.PI) / 180 };
  const [x, y] = frame.project(at);
  const spots = NUDGES.flatMap((dx) =>
    NUDGES.map((dy): Spot => ({
      box: { ...shape, centre: [x + dx, y + dy] },
      cost: Math.hypot(dx, dy) * 0.3,
    })),
  );
  return { text, style, spots };
}
