import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp, settle, tap } from '../../test/render-app';

async function doAllThatIsCounted() {
  await tap('Read aloud');
  await tap(/choose a translation/);
  await tap(/^King James/, 'radio');
  await tap('Scan', 'tab');
  await settle(() => jest.advanceTimersByTime(15_000));
}

test('the four events carry no text and no identifier', async () => {
  const { analytics } = await renderApp();
  await doAllThatIsCounted();
  expect(analytics.events).toStrictEqual([
    { name: 'screen_viewed' },
    { name: 'audio_played' },
    { name: 'translation_switched' },
    { name: 'screen_viewed' },
    { name: 'scan_matched', matched: false },
  ]);
});

test('nothing is recorded once the toggle is off', async () => {
  const { analytics } = await renderApp();
  await tap('Settings');
  await settle(() => fireEvent(screen.getByLabelText('Usage data'), 'valueChange', false));
  analytics.events.length = 0;
  await tap('Back');
  await doAllThatIsCounted();
  expect(analytics.events).toEqual([]);
});
