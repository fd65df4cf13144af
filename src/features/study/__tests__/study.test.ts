import { citedPassage, findCitations } from '@/domain/prose';
import { passageLabel, verseLabel } from '@/domain/reference-labels';
import { createBible } from '@/features/bible';
import { createWords } from '@/features/words';

import { createStudy } from '..';
import { openNodeContent } from '../../../../scripts/node-sqlite';

const bible = createBible(openNodeContent);
const study = createStudy(openNodeContent, bible);
const words = createWords({ openContent: openNodeContent, bible });

const at = (reference) => citedPassage(findCitations(reference)[0]);

describe('related passages', () => {
  async function related(reference, count, translationId = 'WEB') {
    const { best } = await study.loadRelated(translationId, at(reference), count);
    return best.map(({ passage }) => passageLabel(passage));
  }

  test('a quotation’s source leads, and a parallel account follows', async () => {
    expect(await related('Matthew 4:4', 2)).toEqual(['Deuteronomy 8:3', 'Luke 4:4']);
  });

  test('the first verse of a long quotation has its source too', async () => {
    expect(await related('Acts 2:17', 1)).toEqual(['Joel 2:28–32']);
  });

  test('a verse that is quoted leads to where', async () => {
    expect(await related('Deuteronomy 8:3', 2)).toEqual(['Matthew 4:4', 'Luke 4:4']);
  });

  test('the parallels of the five thousand are not those of the four thousand', async () => {
    expect((await related('Mark 6:38', 3)).sort()).toEqual([
      'John 6:9',
      'Luke 9:13',
      'Matthew 14:17',
    ]);
  });

  test('a range’s parallel account is one passage', async () => {
    expect(await related('2 Kings 19:14-19', 1)).toEqual(['Isaiah 37:14–20']);
  });

  test('a range lists nothing twice', async () => {
    const all = await related('Romans 8:1-39', Infinity);
    expect(all).toEqual([...new Set(all)]);
  });

  test('a range does not list its own verses', async () => {
    expect(await related('Romans 8:28', Infinity)).toContain('Romans 8:30');
    expect(await related('Romans 8:28-30', Infinity)).not.toContain('Romans 8:30');
  });

  test('the doxology of Romans has one list under either of its numbers', async () => {
    expect(await related('Romans 14:24', 5)).toEqual(await related('Romans 16:25', 5, 'KJV'));
  });

  test('a link to the doxology is named as the translation numbers it', async () => {
    expect(await related('Colossians 1:26', Infinity)).toContain('Romans 14:24');
  });

  test('a verse that the translation omits is not offered', async () => {
    expect(await related('Luke 19:10', Infinity, 'KJV')).toContain('Matthew 18:11');
    expect(await related('Luke 19:10', Infinity, 'ASV')).not.toContain('Matthew 18:11');
  });
});

describe('comparing', () => {
  async function printedAt(reference) {
    const [{ wordings }] = await study.loadComparison(at(reference));
    return wordings.map(({ verse }) => verse && verseLabel(verse));
  }

  test('only the KJV has Acts 8:37', async () => {
    expect(await printedAt('Acts 8:37')).toEqual([undefined, 'Acts 8:37', undefined, undefined]);
  });

  test.each(['Romans 14:24', 'Romans 16:25'])('%s follows its words', async (reference) => {
    expect(await printedAt(reference)).toEqual([
      'Romans 14:24',
      'Romans 16:25',
      'Romans 16:25',
      'Romans 16:25',
    ]);
  });
});

describe('the words of a passage', () => {
  async function tagged(reference) {
    const found = await words.loadPassageWords(at(reference));
    return found.map(({ phrase, word }) => `${phrase} ${word.id}`);
  }

  test('each has its phrase, without the article that rides on it', async () => {
    expect((await tagged('John 3:16')).slice(0, 4)).toEqual([
      'For G1063',
      'God G2316',
      'so G3779',
      'loved G25',
    ]);
  });

  test('the WEB’s Romans 14:24 has the words of the KJV’s 16:25', async () => {
    expect(await tagged('Romans 14:24')).toContain('of the mystery G3466');
  });
});

test.each([
  ['Acts 16', ['Paul’s first and second journeys']],
  ['Romans 8', []],
])('the maps of %s are %j', async (reference, titles) => {
  const { maps } = await study.loadCommentary(at(reference));
  expect(maps.map(({ title }) => title)).toEqual(titles);
});
