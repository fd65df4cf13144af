import { type Point, uprightBox } from './boxes';
import { drawCityPlan } from './city-plan';
import { compassBox, drawCompass } from './compass';
import { smoothLine, smoothRing } from './curves';
import { createFrame, type Frame } from './frame';
import { drawGeography } from './geography';
import type { Marker } from './label-spots';
import { drawLabel, type Label, placeLabels } from './labels';
import type { Panel } from './map-file';
import { createPen, type Pen } from './pen';
import { arrowheadsOf, drawTracks, type RouteTrack, traceRoute } from './routes';
import {
  findHiddenSymbols,
  findLabelFaults,
  findMisplaced,
  findStrayPoints,
  findStruckLabels,
  type Footprint,
} from './rules';
import { drawSymbol, SYMBOLS } from './symbols';
import { createTerritoryTest } from './territories';

export type DrawnPanel = {
  panel: Panel;
  frame: Frame;
  /** Ground, routes and symbols, so that a thumbnail can leave out the labels it would cut. */
  unlabelled: Pen;
  finished: Pen;
  labels: Label[];
  faults: string[];
};

type WaterTest = (point: Point) => boolean;

const STRAYING = { land: 'walks over water', sea: 'sails over land', crossing: 'crosses no sea' };

async function drawGround(
  pen: Pen,
  frame: Frame,
  { ground, territories }: Panel,
): Promise<WaterTest> {
  if (typeof ground === 'string') return drawGeography(pen, frame, ground, territories);
  drawCityPlan(pen, frame, ground, territories);
  return () => false;
}

function structurePoints(frame: Frame, { ground }: Panel): Point[] {
  if (typeof ground === 'string') return [];
  const built = ground.structures.filter(({ kind }) => kind !== 'stream');
  return built.flatMap(({ line }) => {
    const points = line.map(frame.project);
    return points.slice(1).flatMap((point, index) => smoothLine([points[index], point]));
  });
}

function footprintOf({ name, symbol, point }: Marker): Footprint {
  const size = 2 * SYMBOLS[symbol].radius;
  return { text: `the symbol of ${name}`, box: uprightBox(point, size, size) };
}

function findRouteFaults(frame: Frame, track: RouteTrack, isWater: WaterTest): string[] {
  return findStrayPoints(track, isWater).map((point) => {
    const position = frame.unproject(point).map((degrees) => degrees.toFixed(2));
    return `“${track.legend}” ${STRAYING[track.by]} at [${position.join(', ')}]`;
  });
}

function findPlaceFaults(
  frame: Frame,
  { ground, territories }: Panel,
  markers: Marker[],
): string[] {
  const dots = markers.map((marker) => ({ ...marker, radius: SYMBOLS[marker.symbol].radius }));
  const shapeOutline = typeof ground === 'string' ? smoothRing : undefined;
  const territoryAt = createTerritoryTest(frame, territories, shapeOutline);
  // A gate stands on the border itself.
  const inland = dots.filter(({ symbol }) => symbol !== 'gate');
  return [...findHiddenSymbols(dots), ...findMisplaced(inland, territories, territoryAt)];
}

export async function drawPanel(panel: Panel): Promise<DrawnPanel> {
  const frame = createFrame(panel.bounds);
  const markers = panel.places.flatMap(({ symbol, list }) =>
    list.map((place): Marker => {
      const [x, y] = frame.project(place.at);
      return { ...place, symbol, point: [x + place.shift[0], y + place.shift[1]] };
    }),
  );
  const symbols = markers.map(({ point }) => point);
  const tracks = panel.routes.flatMap((route) => traceRoute(frame, route, markers));

  const unlabelled = createPen(frame.width, frame.height);
  const isWater = await drawGround(unlabelled, frame, panel);
  drawTracks(unlabelled, tracks, symbols);
  for (const { symbol, point } of markers.toReversed()) drawSymbol(unlabelled, symbol, point);

  const compass = compassBox(frame, panel.compass);
  const arrowheads = tracks.flatMap((track) => arrowheadsOf(track, symbols));
  const marks = [
    ...markers.map(footprintOf),
    ...arrowheads.map((box) => ({ text: 'an arrowhead', box })),
    { text: 'the compass', box: compass },
  ];
  const wallPoints = structurePoints(frame, panel);
  const labels = placeLabels(markers, panel.names, { frame, marks, tracks, wallPoints, isWater });

  const finished = createPen(frame.width, frame.height);
  finished.drawImage(unlabelled.canvas, 0, 0, frame.width, frame.height);
  for (const label of labels) drawLabel(finished, label);
  drawCompass(finished, frame, compass);

  const leaders = labels.flatMap(({ text, leader }) =>
    leader ? [{ text: `the leader of ${text}`, box: leader }] : [],
  );
  const faults = [
    ...findLabelFaults(labels, [...marks, ...leaders], frame),
    ...findStruckLabels(labels, tracks),
    ...findPlaceFaults(frame, panel, markers),
    ...tracks.flatMap((track) => findRouteFaults(frame, track, isWater)),
  ];
  return { panel, frame, unlabelled, finished, labels, faults };
}
