import { Path2D } from '@napi-rs/canvas';

import { type Box, corners, covers, encloses, grow, overlap, type Point } from './boxes';
import type { Frame } from './frame';
import { type Marker, requestForArea, requestForPlace } from './label-spots';
import { drawCentredText } from './lettering';
import type { AreaName } from './map-file';
import { drawAt, type Pen, stroke } from './pen';
import { chooseSpots } from './placement';
import { type Footprint, runsThrough, type Track } from './rules';
import { INK, type TextStyle } from './style';

export type Label = Footprint & { style: TextStyle; halo: string; leader?: Box; anchor?: Point };

/** What is on the map already, for labels to keep clear of. */
export type Surroundings = {
  frame: Frame;
  marks: Footprint[];
  tracks: Track[];
  wallPoints: Point[];
  isWater: (point: Point) => boolean;
};

function clutterCost(
  box: Box,
  { frame, marks, tracks, wallPoints, isWater }: Surroundings,
): number {
  const isTaken =
    marks.some((mark) => overlap(box, mark.box)) || tracks.some((track) => runsThrough(track, box));
  if (isTaken || !encloses(grow(frame, -6), box)) return 10_000;
  const crossed = wallPoints.filter((point) => covers(box, point)).length;
  const straddlesShore = new Set(corners(box).map(isWater)).size > 1;
  return (crossed > 0 ? 8 + crossed * 0.6 : 0) + (straddlesShore ? 1.5 : 0);
}

/** A name that sits close to another place's symbol could be taken for that place's. */
function confusionCost(box: Box, own: Marker | undefined, markers: Marker[]): number {
  const around = grow(box, 15);
  return own
    ? 5 * markers.filter((other) => other !== own && covers(around, other.point)).length
    : 0;
}

export function placeLabels(
  markers: Marker[],
  names: AreaName[],
  surroundings: Surroundings,
): Label[] {
  const requests = [
    ...names.map((name) => requestForArea(surroundings.frame, name)),
    ...markers.map(requestForPlace),
  ];
  const chosen = chooseSpots(
    requests.map(({ spots, marker }) =>
      spots.map((spot) => ({
        ...spot,
        cost:
          spot.cost +
          clutterCost(spot.box, surroundings) +
          confusionCost(spot.box, marker, markers),
      })),
    ),
  );
  return requests.map(({ text, style, marker }, index) => {
    const { box, leader } = chosen[index];
    const isAfloat = [box.centre, ...corners(box)].filter(surroundings.isWater).length > 3;
    return {
      text,
      style,
      box,
      leader,
      anchor: marker?.point,
      halo: isAfloat ? INK.seaHalo : INK.halo,
    };
  });
}

export function drawLabel(pen: Pen, label: Label): void {
  const { leader } = label;
  if (leader) {
    const line = new Path2D(`M${-leader.width / 2} 0h${leader.width}`);
    drawAt(pen, leader.centre, leader.angle, () =>
      stroke(pen, line, { colour: INK.text, width: leader.height }),
    );
  }
  drawCentredText(pen, label, label.halo);
}
