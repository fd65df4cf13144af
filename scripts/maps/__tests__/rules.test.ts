import { type Point, uprightBox } from '../boxes';
import { smoothLine } from '../curves';
import { readMap } from '../map-file';
import {
  findHiddenSymbols,
  findLabelFaults,
  findMisplaced,
  findStrayPoints,
  findStruckLabels,
  findUndrawnNames,
  type Footprint,
  type Track,
} from '../rules';

const EDGE = uprightBox([500, 500], 1000, 1000);

function label(text: string, centre: Point, angle = 0): Footprint {
  return { text, box: { centre, width: 100, height: 20, angle } };
}

function track(by: Track['by'], fromX: number, toX: number, stops: Point[] = []): Track {
  return {
    legend: 'Joseph',
    by,
    stops,
    points: smoothLine([
      [fromX, 0],
      [toX, 0],
    ]),
  };
}

function town(name: string, x: number) {
  return { name, point: [x, 0] as Point, radius: 6 };
}

function isOffTheIsland([x]: Point): boolean {
  return x < 100 || x > 200;
}

test('two labels that overlap are reported once, by name', () => {
  const labels = [label('Tyre', [200, 200]), label('Sidon', [290, 210])];
  expect(findLabelFaults(labels, [], EDGE)).toEqual(['“Tyre” overlaps “Sidon”']);
});

test('slanted labels may lie side by side', () => {
  const labels = [
    label('Tigris', [200, 200], Math.PI / 4),
    label('Euphrates', [220, 180], Math.PI / 4),
  ];
  expect(findLabelFaults(labels, [], EDGE)).toEqual([]);
});

test('a turned label may not cross a level one', () => {
  const labels = [label('Jordan', [200, 200], Math.PI / 2), label('Jericho', [200, 250])];
  expect(findLabelFaults(labels, [], EDGE)).toEqual(['“Jordan” overlaps “Jericho”']);
});

test('a label may not cover a symbol', () => {
  const dot = { text: 'the symbol of Ai', box: uprightBox([240, 200], 12, 12) };
  expect(findLabelFaults([label('Bethel', [200, 200])], [dot], EDGE)).toEqual([
    '“Bethel” overlaps “the symbol of Ai”',
  ]);
});

test('a label that is partly off the map is reported', () => {
  expect(findLabelFaults([label('Susa', [960, 200])], [], EDGE)).toEqual([
    '“Susa” runs off the edge',
  ]);
});

test('a voyage across an island is reported where it meets the shore', () => {
  const strays = findStrayPoints(track('sea', 0, 300), isOffTheIsland);
  expect(strays).toEqual([[expect.closeTo(100, -1), 0]]);
});

test('a road that runs into the sea is reported where it leaves the land', () => {
  const strays = findStrayPoints(track('land', 150, 300), isOffTheIsland);
  expect(strays).toEqual([[expect.closeTo(200, -1), 0]]);
});

test('a voyage may end at a port just inside the coast', () => {
  expect(findStrayPoints(track('sea', 0, 105, [[105, 0]]), isOffTheIsland)).toEqual([]);
});

test('a sea crossing that keeps to dry land is reported', () => {
  expect(findStrayPoints(track('crossing', 110, 190), isOffTheIsland)).toEqual([[110, 0]]);
});

test('a sea crossing goes from shore to shore', () => {
  const isInTheStrait = (point) => !isOffTheIsland(point);
  expect(findStrayPoints(track('crossing', 90, 210), isInTheStrait)).toEqual([]);
  expect(findStrayPoints(track('crossing', 90, 150), isInTheStrait)).toEqual([[90, 0]]);
});

test('a route may pass beside a label but not through it', () => {
  const labels = [label('Shechem', [100, 5]), label('Dothan', [250, 13])];
  expect(findStruckLabels(labels, [track('land', 0, 300)])).toEqual([
    '“Joseph” runs through “Shechem”',
  ]);
});

test('two symbols may touch but not overlap', () => {
  const towns = [town('Amphipolis', 88), town('Philippi', 100), town('Neapolis', 108)];
  expect(findHiddenSymbols(towns)).toEqual(['Philippi hides Neapolis']);
});

test.each([
  ['Dan', 150, ['Dan lies in Manasseh, but belongs to none']],
  ['Golan', 50, ['Golan lies in no territory, but belongs to Manasseh']],
  ['Golan', 150, []],
])('a town lies in the territory that holds it: %s at %i', (name, x, faults) => {
  const territories = [{ name: 'Manasseh', holds: ['Golan'] }];
  const found = findMisplaced([town(name, x)], territories, (point) =>
    isOffTheIsland(point) ? undefined : 'Manasseh',
  );
  expect(found).toEqual(faults);
});

test('a caption may name only the places that its map shows', () => {
  const map = {
    ...readMap('12-galilee'),
    caption: 'On from Cana, by Tabor and Gilboa to Jericho.',
  };
  expect(findUndrawnNames(map, ['On', 'Cana', 'Mt Tabor', 'Mt Gilboa', 'Jericho', 'Ur'])).toEqual([
    'The caption names Gilboa, which is not drawn',
    'The caption names Jericho, which is not drawn',
  ]);
});
