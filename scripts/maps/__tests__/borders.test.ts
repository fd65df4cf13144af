import { smoothRing } from '../curves';
import { readMap } from '../map-file';
import { createTerritoryTest } from '../territories';

// So small a land is flat enough to need no projection.
const frame = {
  width: 1000,
  project: ([longitude, latitude]) => [(longitude - 34) * 425, (34 - latitude) * 500],
};

test.each([
  ['the Jordan above Jericho (Joshua 16:7)', 'Ephraim', [35.52, 31.95]],
  ['Gezer (Joshua 16:3)', 'Ephraim', [34.92, 31.86]],
  ['Tappuah (Joshua 17:8)', 'Ephraim', [35.23, 32.104]],
  ['Shunem (Joshua 19:18)', 'Issachar', [35.334, 32.606]],
  ['Aijalon (Joshua 19:42)', 'Dan', [35.024, 31.841]],
  ['Laish (Judges 18:29)', 'Dan, north', [35.652, 33.249]],
  ['the Jordan’s east bank (Joshua 13:27)', 'Gad', [35.58, 31.95]],
])('%s lies in %s', (_place, tribe, position) => {
  const [{ territories }] = readMap('05-tribes').panels;
  const territoryAt = createTerritoryTest(frame, territories, smoothRing);
  expect(territoryAt(frame.project(position))).toBe(tribe);
});

test('every gate but the Corner Gate, which Nehemiah 3 lacks, is on the wall that he rebuilt', () => {
  const [{ ground, places }] = readMap('10-old-testament-jerusalem').panels;
  const wall = ground.structures.find(({ name }) => name === 'Wall of the eastern hill');
  const gates = places
    .find(({ symbol }) => symbol === 'gate')
    .list.filter(({ name }) => name !== 'Corner Gate');
  expect(wall.line).toEqual(expect.arrayContaining(gates.map(({ at }) => at)));
});
