import { uprightBox } from '../boxes';
import { chooseSpots } from '../placement';

const east = { box: uprightBox([300, 100], 100, 20), cost: 0 };
const west = { box: uprightBox([100, 100], 100, 20), cost: 5 };

test('a label with room takes its best spot', () => {
  expect(chooseSpots([[west, east]])).toEqual([east]);
});

test('a label gives up its best spot to one that has no other', () => {
  expect(chooseSpots([[east, west], [east]])).toEqual([west, east]);
});

test('a label moves out of the way of another label’s leader', () => {
  const far = {
    box: uprightBox([300, 40], 100, 20),
    leader: uprightBox([300, 90], 1, 70),
    cost: 0,
  };
  expect(chooseSpots([[east, west], [far]])).toEqual([west, far]);
});
