import { chapterLabel } from '@/domain/reference-labels';

import { listMaps, readMap } from '../../maps/map-file';
import { NOT_PLACES } from '../../maps/rules';
import { chaptersOfMap } from '../map-chapters';
import { readTranslation } from '../usfm';

const SEVERAL = 3;

// A tribe's name is as often a person's, so it may justify a map but never calls for one.
const TRIBES = /Dan|Asher|Naphtali|Zebulun|Issachar|Manasseh|Ephraim|Benjamin|Simeon|Gad$|Reuben/;

function namesOn({ panels }) {
  const labels = panels.flatMap(({ places, names, ground }) => [
    ...places.flatMap(({ list }) => list.map(({ name }) => name)),
    ...names.map(({ text }) => text),
    ...(ground.structures ? ['Jerusalem', 'temple'] : []),
  ]);
  const names = labels.map((label) =>
    label.replaceAll('\n', ' ').replace(/^(Mt|Mount) (?!of)|^Pool of | \(.*/, ''),
  );
  return [...new Set(names)].filter((name) => !NOT_PLACES.includes(name));
}

const maps = listMaps().map((file) => {
  const map = readMap(file);
  return {
    file,
    names: new RegExp(`\\b(${namesOn(map).join('|')})\\b`, 'g'),
    served: new Set(chaptersOfMap(map.passages).map(chapterLabel)),
  };
});

const texts = new Map();
for (const verse of readTranslation('WEB'))
  texts.set(chapterLabel(verse), `${texts.get(chapterLabel(verse)) ?? ''} ${verse.text}`);

/** Each chapter, with its own maps and the most of its places that any map shows. */
const chapters = [...texts].map(([label, text]) => {
  const all = maps.map((map) => {
    const named = [...new Set(text.match(map.names))];
    return { ...map, shown: named.length, sure: named.filter((name) => !TRIBES.test(name)).length };
  });
  return {
    label,
    most: Math.max(...all.map(({ sure }) => sure)),
    own: all.filter(({ served }) => served.has(label)),
  };
});
const labelsOf = (some) => some.map(({ label }) => label);

test('a chapter that names several places on one map has a map', () => {
  const without = chapters.filter(({ most, own }) => most >= SEVERAL && own.length === 0);
  expect(labelsOf(without)).toEqual([]);
});

test('every map of a chapter shows a place that it names', () => {
  const idle = chapters.flatMap(({ label, own }) =>
    own.filter(({ shown }) => shown === 0).map(({ file }) => `${label}: ${file}`),
  );
  expect(idle).toEqual([]);
});

test('a chapter’s map shows at least half as many of its places as any other map', () => {
  const poorlyServed = chapters.filter(
    ({ most, own }) => own.length > 0 && own.every(({ shown }) => shown * 2 < most),
  );
  expect(labelsOf(poorlyServed)).toEqual([]);
});

test('no chapter has more than two maps', () => {
  expect(labelsOf(chapters.filter(({ own }) => own.length > 2))).toEqual([]);
});

test.each(['Acts 29', 'Akts 16'])('a map may not list %s', (passage) => {
  expect(() => chaptersOfMap([passage])).toThrow(passage);
});
