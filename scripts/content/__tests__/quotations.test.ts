import { passageLabel } from '@/domain/reference-labels';

import { parseSources } from '../related/quotations';

test.each([
  ['Isaiah 61:2; 66:10,13', ['Isaiah 61:2', 'Isaiah 66:10', 'Isaiah 66:13']],
  ['2 Samuel 7:14; 1 Chronicles 17:13', ['2 Samuel 7:14', '1 Chronicles 17:13']],
  ['Deuteronomy 32:43 LXX', ['Deuteronomy 32:43']],
  ['Daniel 2:44; See Isaiah 53:8', ['Daniel 2:44']],
  ['See Job 9:8', []],
])('the sources in "%s" are %j', (note, labels) => {
  expect(parseSources(note).map(passageLabel)).toEqual(labels);
});

test('a source that cannot be read stops the build', () => {
  expect(() => parseSources('Enoch 1:9')).toThrow('Enoch 1:9');
});
