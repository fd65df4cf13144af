import { findPassageNameFaults } from '../search-lists';

test.each(['MAT 7:12', 'LUK 15:11-32', 'MAT 5:1-7:29'])('%s may be named', (range) => {
  expect(findPassageNameFaults([[range, 'A name']])).toEqual([]);
});

test.each(['LUK 15:11-33', 'LUK 25:1', 'LUK 15:32-11', 'TOB 1:1', 'Luke 15'])(
  '%s is refused',
  (range) => {
    expect(findPassageNameFaults([[range, 'A name']])).toEqual([
      `content/search/passage-names.tsv, line 1: there is no passage "${range}"`,
    ]);
  },
);

test('a passage with no name is refused', () => {
  expect(findPassageNameFaults([['MAT 7:12']])).toEqual([expect.stringContaining('has no name')]);
});
