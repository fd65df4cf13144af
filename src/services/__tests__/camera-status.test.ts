import { STARTING, problemOf, statusAfter } from '../camera/camera-status';

test.each([
  ['a camera that is starting', [], null],
  ['one that will not start', ['erred'], 'failed'],
  ['one that breaks on Android', ['started', 'stopped', 'erred'], 'failed'],
  ['a refused torch', ['started', 'erred'], null],
  ['a stop after a refused torch', ['started', 'erred', 'stopped'], 'busy'],
  ['one that another app already has', ['interrupted'], 'busy'],
  ['one that is still waiting for its turn', ['interrupted', 'resumed'], 'busy'],
  ['one that another app takes', ['started', 'interrupted'], 'busy'],
  ['one that is given back', ['started', 'stopped', 'interrupted', 'started', 'resumed'], null],
])('%s, after %j, has the problem %s', (_, events, problem) => {
  expect(problemOf(events.reduce(statusAfter, STARTING))).toBe(problem);
});
