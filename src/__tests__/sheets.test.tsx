import { screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import {
  control,
  pressAndroidBack,
  renderApp,
  settle,
  tap,
  tapVerse,
  type,
} from '../../test/render-app';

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
  [
    'Word Study',
    steps(
      /choose a translation/,
      [/^King James/, 'radio'],
      ['Strong’s numbers', 'switch'],
      /H7225/,
    ),
    READ,
  ],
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
  expect(screen.getByText('Unlock')).toBeOnTheScreen();
  await pressAndroidBack();
  expect(screen.queryByText('Unlock')).toBeNull();
});

test('Android’s Back closes Word Study and stays in the dictionary', async () => {
  await renderApp();
  await steps(['Study', 'tab'], /^Dictionary/)();
  await type('Word or Strong’s number', 'G26');
  await tap(/^G26 /, 'link');
  await pressAndroidBack();
  expect(openSheets()).toHaveLength(0);
  expect(control(/^G26 /, 'link')).toBeOnTheScreen();
});

test('Android’s Back closes the sheet that offers to set damaged notes aside', async () => {
  await renderApp((services) => {
    services.openUserDatabase = () => Promise.reject(new Error('file is not a database'));
  });
  await steps(['Notes', 'tab'], 'Set the damaged file aside')();
  await pressAndroidBack();
  expect(openSheets()).toHaveLength(0);
  expect(control('Set the damaged file aside')).toBeOnTheScreen();
});

test('Android’s Back cancels a deletion', async () => {
  await renderApp();
  await steps(1, [/yellow/i, 'radio'], ['Notes', 'tab'], /^Change or delete/, 'Delete highlight')();
  // A modal takes Back itself, and reports it as this event.
  await settle(screen.UNSAFE_getByType(Modal).props.onRequestClose);
  expect(screen.queryByText('Delete this highlight?')).toBeNull();
  expect(control(/^Change or delete/)).toBeOnTheScreen();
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
