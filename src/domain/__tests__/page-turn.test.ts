import { turnOfDrag } from '../page-turn';

test.each([
  ['a long slow drag turns forwards', 0.5, 0, 1],
  ['a short flick turns backwards', -0.1, -2, -1],
  ['a short slow drag stays', 0.1, 0.1, 0],
  ['a drag that is flicked back stays', 0.5, -5, 0],
])('%s', (_, distance, speed, turn) => {
  expect(turnOfDrag(distance, speed)).toBe(turn);
});
