import { changeAppState, control, renderApp, tap } from '../../test/render-app';

test('midnight passing while the app is suspended shows the new day on return', async () => {
  jest.setSystemTime(new Date(2028, 0, 7, 22));
  await renderApp();
  await tap('Today', 'tab');
  expect(control('Light for one step', 'heading')).toBeOnTheScreen();

  await changeAppState('background');
  // The clock moves on and no timer fires, as in a suspended app.
  jest.setSystemTime(new Date(2028, 0, 8, 7));
  await changeAppState('active');

  expect(control('Hagar gives God a name', 'heading')).toBeOnTheScreen();
});
