import { linesInReadingOrder } from '../camera/reading-order';

const block = (x, y, width, ...lines) => ({ x, y, width, lines });
const COLUMNS = [
  block(750, 200, 400, 'e', 'f'),
  block(260, 700, 400, 'c', 'd'),
  block(250, 200, 400, 'a', 'b'),
];

test('the left column is read to its foot before the right', () => {
  expect(linesInReadingOrder(COLUMNS).join('')).toBe('abcdef');
});

test('a heading across the page does not merge the columns', () => {
  const lines = linesInReadingOrder([block(500, 40, 900, 'JOHN 3'), ...COLUMNS]);
  expect(lines.filter((line) => line !== 'JOHN 3').join('')).toBe('abcdef');
});
