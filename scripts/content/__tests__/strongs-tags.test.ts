import { findTagFaults } from '../checks/strongs-tags';
import { readDictionary } from '../words/dictionary';

const dictionary = readDictionary();

function tagged(...strongsIds) {
  return [{ key: 43_003_016, tags: [{ start: 0, end: 3, strongsIds }] }];
}

test('tags that have entries are no fault', () => {
  expect(findTagFaults(tagged('G3588', 'G2316'), dictionary)).toEqual([]);
});

test.each(['G9999', 'G2717'])('a tag on %s is reported with its verse', (id) => {
  expect(findTagFaults(tagged(id), dictionary)).toEqual([
    `KJV John 3:16: ${id} has no dictionary entry`,
  ]);
});

test('a dictionary that has lost a row is reported', () => {
  expect(findTagFaults([], new Map([...dictionary].slice(1)))).toEqual([
    'The dictionary has 14297 rows, not 14298',
  ]);
});
