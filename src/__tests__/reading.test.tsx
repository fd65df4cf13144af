import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  changeAppState,
  control,
  pressAndroidBack,
  renderApp,
  settle,
  tap,
  tapVerse,
} from '../../test/render-app';

function openLink(url) {
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return settle(() => listener({ url }));
}

/** The verses on the page whose paragraphs were drawn again during the action. */
async function versesRedrawnBy(action) {
  const drawn = () => screen.getAllByTestId(/^verse-/).map(({ props }) => props);
  const before = drawn();
  await action();
  return drawn()
    .filter((props) => !before.includes(props))
    .map(({ testID }) => testID);
}

test('Read opens with only the Bible’s own database', async () => {
  const { openContent } = await renderApp();
  expect(screen.getByText(/In the beginning, God created/)).toBeOnTheScreen();
  expect(openContent.mock.calls).toEqual([['bible']]);
});

test('a link opens its chapter while the app is running', async () => {
  await renderApp();
  await tap('Settings');
  await openLink('lampleaf://read/KJV/JHN/3/16');
  expect(control('John 3, choose a chapter')).toBeOnTheScreen();
});

test('Android’s Back returns from a jump', async () => {
  await renderApp();
  await openLink('lampleaf://read/KJV/JHN/3/16');
  await pressAndroidBack();
  expect(control('Genesis 1, choose a chapter')).toBeOnTheScreen();
});

test('Android’s Back closes a sheet before anything else', async () => {
  await renderApp();
  await openLink('lampleaf://read/KJV/JHN/3');
  await tapVerse(1);
  await pressAndroidBack();
  expect(screen.queryByText('Add note')).toBeNull();
  expect(control('John 3, choose a chapter')).toBeOnTheScreen();
});

test('a link closes the sheet of the chapter that it leaves', async () => {
  await renderApp();
  await tapVerse(2);
  await openLink('lampleaf://read/WEB/JHN/3');
  expect(screen.queryByText('Add note')).toBeNull();
});

test('highlighting a verse redraws only its paragraph', async () => {
  await renderApp();
  const redrawn = await versesRedrawnBy(async () => {
    await tapVerse(4);
    await tap('Highlight pink', 'radio');
  });
  expect(redrawn).toEqual(['verse-3', 'verse-4', 'verse-5']);
});

test('the voice moving on redraws only the paragraph that it is in', async () => {
  await renderApp();
  await tap('Read aloud');
  expect(await versesRedrawnBy(() => tap('Next verse'))).toEqual(['verse-1', 'verse-2']);
});

test('a verse tapped under the study sheet is studied, though the voice is reading', async () => {
  await renderApp();
  await tap('Read aloud');
  await tap('Commentary');
  await tapVerse(3);
  expect(control('Genesis 1:3', 'heading')).toBeOnTheScreen();
});

test('changing the translation stops the voice', async () => {
  const { speaker } = await renderApp();
  await tap('Read aloud');
  expect(speaker.queue).toHaveLength(1);
  await tap(/choose a translation/);
  await tap(/^King James/, 'radio');
  expect(speaker.queue).toEqual([]);
});

test('choosing a default translation switches Read to it', async () => {
  await renderApp();
  await tap('Settings');
  await tap(/^Bible in Basic English/, 'radio');
  await tap('Back');
  expect(screen.getByText(/At the first God made/)).toBeOnTheScreen();
});

describe('while the app is in the background', () => {
  const isSpoken = (verse) => screen.getAllByTestId(`verse-${verse}`)[0].props['aria-selected'];

  async function listenInPocket() {
    const { speaker } = await renderApp();
    await tap('Read aloud');
    await changeAppState('background');
    return versesRedrawnBy(async () => {
      for (const step of ['start', 'finish', 'start', 'finish', 'start'])
        await settle(speaker[step]);
    });
  }

  test('the voice redraws nothing on the page', async () => {
    expect(await listenInPocket()).toEqual([]);
  });

  test('the page catches up on its return', async () => {
    await listenInPocket();
    await changeAppState('active');
    expect(isSpoken(2)).toBe(true);
  });
});
