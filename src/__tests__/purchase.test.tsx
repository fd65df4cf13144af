import { screen } from '@testing-library/react-native';

import { control, renderApp, tap, type } from '../../test/render-app';

const renderWithStore = (state) => renderApp(({ purchases }) => (purchases.state = state));

test.each([
  ['read-aloud', [['Read aloud']]],
  ['the commentary sheet', [['Commentary']]],
  ['the commentary by book', [['Study', 'tab'], [/^Commentary,/]]],
  ['the dictionary', [['Study', 'tab'], [/^Dictionary,/]]],
  [
    'word study',
    [
      [/choose a translation/],
      [/^King James/, 'radio'],
      ['Strong’s numbers', 'switch'],
      ['In the beginning H7225'],
    ],
  ],
  ['the maps', [['Study', 'tab']]],
  ['the devotional', [['Today', 'tab']]],
])('while locked, the card stands in for %s', async (_, taps) => {
  await renderWithStore('locked');
  for (const [name, role] of taps) await tap(name, role);
  expect(control('Unlock')).toBeOnTheScreen();
});

test('search is never locked', async () => {
  await renderWithStore('locked');
  await tap('Study', 'tab');
  await tap(/^Search,/);
  await type('Search the Bible', 'Eubulus');
  expect(screen.getByText('2 Timothy 4:21')).toBeOnTheScreen();
});

test('Unlock replaces the card with what it stood for', async () => {
  await renderWithStore('locked');
  await tap('Today', 'tab');
  await tap('Unlock');
  expect(control('Read passage')).toBeOnTheScreen();
});

test('a refused purchase shows a toast and stays locked', async () => {
  await renderWithStore('failed');
  await tap('Today', 'tab');
  await tap('Unlock');
  expect(screen.getByText(/The store could not complete that/)).toBeOnTheScreen();
  expect(control('Unlock')).toBeOnTheScreen();
});
