import { screen } from '@testing-library/react-native';

import { control, pressAndroidBack, renderApp, tap, tapVerse } from '../../test/render-app';

const openSheets = () => screen.queryAllByRole('button', { name: 'Close' });
const steps =
  (...all) =>
  async () => {
    for (const step of all)
      await (typeof step === 'number' ? tapVerse(step) : tap(...[step].flat()));
  };

const READ = 'Genesis 1, choose a chapter';
const WORD_STUDY = ['Commentary', ['Words', 'tab'], [/^God:/, 'link']];

test.each([
  ['verse', steps(1), READ],
  ['study', steps('Commentary'), READ],
  ['full-height study', steps('Commentary', 'Full height'), READ],
  ['translation', steps(/choose a translation/), READ],
  ['sleep timer', steps('Read aloud', /^Sleep timer/), READ],
  ['voice', steps('Settings', /^Voice/), /^Voice/],
  ['calendar', steps(['Today', 'tab'], /choose a day/i), /choose a day/i],
  ['note range', steps(1, 'Add note', 'Change verses'), 'Save'],
  [
    'mark options',
    steps(1, [/yellow/i, 'radio'], ['Notes', 'tab'], /^Change or delete/),
    /^Change or delete/,
  ],
])('Android’s Back closes the %s sheet and stays on its screen', async (_, open, staying) => {
  await renderApp();
  await open();
  expect(openSheets()).toHaveLength(1);
  await pressAndroidBack();
  expect(openSheets()).toHaveLength(0);
  expect(control(staying)).toBeOnTheScreen();
});

test('Android’s Back closes the sheet that offers to unlock read-aloud', async () => {
  await renderApp(({ purchases }) => (purchases.state = 'locked'));
  await tap('Read aloud');
  await pressAndroidBack();
  expect(screen.queryByText('Unlock')).toBeNull();
});

test('Android’s Back returns from an introduction to the commentary', async () => {
  await renderApp();
  await steps('Commentary', 'About Genesis')();
  await pressAndroidBack();
  expect(control('About Genesis')).toBeOnTheScreen();
});

test('Android’s Back returns from Word Study to the verse’s words', async () => {
  await renderApp();
  await steps(...WORD_STUDY)();
  await pressAndroidBack();
  expect(screen.queryByText('Word Study')).toBeNull();
  expect(control(/^God:/, 'link')).toBeOnTheScreen();
});

test('Android’s Back returns from a link in a definition to its entry', async () => {
  await renderApp();
  await steps(...WORD_STUDY, ['H433', 'link'])();
  await pressAndroidBack();
  expect(screen.getByText(/gods in the ordinary sense/)).toBeOnTheScreen();
});

test('a screen reader reaches the page above the study sheet', async () => {
  await renderApp();
  await tap('Commentary');
  expect(control(READ)).toBeOnTheScreen();
});

test('a screen reader stays within the study sheet at full height', async () => {
  await renderApp();
  await steps('Commentary', 'Full height')();
  expect(screen.queryByRole('button', { name: READ })).toBeNull();
});

test('a screen reader stays within Word Study when it covers the study sheet', async () => {
  await renderApp();
  await steps(...WORD_STUDY)();
  expect(screen.queryByRole('tab', { name: 'Words' })).toBeNull();
});

test('a sheet waits behind another screen, and leaves Android’s Back to it', async () => {
  await renderApp();
  await steps('Commentary', 'Settings')();
  expect(openSheets()).toHaveLength(0);
  await pressAndroidBack();
  expect(openSheets()).toHaveLength(1);
});
