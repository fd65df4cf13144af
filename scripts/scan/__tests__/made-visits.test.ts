import { makeVisits } from '../made/visits';
import { playVisit } from '../play-visit';
import { reportVisits } from '../report';

test('the same seed makes the same visits', async () => {
  expect(await makeVisits(7, 1)).toEqual(await makeVisits(7, 1));
});

test('a round of English visits ends on the right cards', async () => {
  const visits = (await makeVisits(7, 1)).filter(
    ({ chapters, group }) => chapters.length > 0 && group !== 'other-language',
  );
  const outcomes = [];
  for (const visit of visits) outcomes.push({ ...visit, ...(await playVisit(visit.frames)) });
  expect(reportVisits(outcomes).match(/^English, \w+ +3 of 3/gm)).toHaveLength(6);
});
