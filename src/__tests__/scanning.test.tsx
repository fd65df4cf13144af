import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { printedLines } from '../../test/printed-pages';
import { changeAppState, control, renderApp, settle, tap } from '../../test/render-app';

const JOHN_3 = [
  'JOHN 3',
  '16 For God so loved the world, that he gave his only',
  'begotten Son, that whosoever believeth in him should',
  'not perish, but have everlasting life.',
];

async function show(camera, ...frames) {
  for (const lines of frames) {
    camera.recognizer.show(lines);
    await settle(camera.takeFrame);
  }
}

async function scan(camera, lines) {
  await tap('Scan', 'tab');
  await show(camera, lines);
}

async function scanJohn3(arrange?) {
  const services = await renderApp(arrange);
  await scan(services.camera, JOHN_3);
  return services;
}

async function chooseKingJames() {
  await tap(/choose a translation/);
  await tap(/^King James/, 'radio');
}

test('the card shows the first verse found', async () => {
  await scanJohn3();
  expect(screen.getByText(/¹⁶.For God so loved the world/)).toBeOnTheScreen();
});

test('the card waits for a finger to lift before it follows the page', async () => {
  const { camera } = await scanJohn3();
  const ruth = await printedLines('KJV', 8, 1);
  fireEvent(screen.getByTestId('match-card'), 'touchStart');
  await show(camera, ruth, ruth, ruth);
  expect(control('John 3', 'heading')).toBeOnTheScreen();
  fireEvent(screen.getByTestId('match-card'), 'touchEnd');
  await show(camera, ruth, ruth);
  expect(control('Ruth 1', 'heading')).toBeOnTheScreen();
});

test('a refused page that is all there is to see can be offered again', async () => {
  const { camera } = await scanJohn3();
  await tap('Not this');
  await show(camera, JOHN_3);
  await settle(() => jest.advanceTimersByTime(15_000));
  expect(screen.getByText('This still looks like John 3')).toBeOnTheScreen();
  expect(screen.queryByText(/more light/)).toBeNull();
  await tap('Offer it again');
  expect(control('John 3', 'heading')).toBeOnTheScreen();
});

test.each(['Listen', 'Commentary'])('while locked, %s leads to Unlock', async (action) => {
  await scanJohn3(({ purchases }) => (purchases.state = 'locked'));
  await tap(action);
  expect(control('Unlock')).toBeOnTheScreen();
});

test('a King James listener who opens a scanned page keeps both translation and audio', async () => {
  const { camera } = await renderApp();
  await chooseKingJames();
  await tap('Read aloud');
  await scan(camera, JOHN_3);
  await tap('Open');
  expect(
    screen.getByText(/whosoever believeth in him should not perish, but have everlasting/),
  ).toBeOnTheScreen();
  expect(control('Pause')).toBeOnTheScreen();
});

test('the KJV’s Romans 16:25 opens where the WEB has those words', async () => {
  const { camera } = await renderApp();
  await scan(camera, await printedLines('KJV', 45, 16, 25));
  await tap('Open');
  expect(control(/^Romans 14, choose/)).toBeOnTheScreen();
});

test('the WEB’s Romans 14:24 opens where the KJV has those words', async () => {
  const { camera } = await renderApp();
  await chooseKingJames();
  await scan(camera, await printedLines('WEB', 45, 14, 24));
  await tap('Open');
  expect(control(/^Romans 16, choose/)).toBeOnTheScreen();
});

test('the camera stops in the background, and starts again on return', async () => {
  const { camera } = await scanJohn3();
  await changeAppState('background');
  expect(camera.isRunning()).toBe(false);
  await changeAppState('active');
  expect(camera.isRunning()).toBe(true);
});

test('leaving Scan ends its visit, which then reports no failure to match', async () => {
  const { analytics } = await renderApp();
  await tap('Scan', 'tab');
  await tap('Read', 'tab');
  await settle(() => jest.advanceTimersByTime(15_000));
  expect(analytics.events.map(({ name }) => name)).not.toContain('scan_matched');
});

test('a busy camera says so, and scanning goes on when it is free', async () => {
  const Viewfinder = jest.fn(() => null);
  await renderApp(({ camera }) => (camera.Viewfinder = Viewfinder));
  await tap('Scan', 'tab');
  const [{ onProblem }] = Viewfinder.mock.lastCall;
  await settle(() => onProblem('busy'));
  expect(screen.getByText('The camera is busy')).toBeOnTheScreen();
  await settle(() => onProblem(null));
  expect(screen.getByText('Looking')).toBeOnTheScreen();
});

test('a match is announced to screen readers', async () => {
  await scanJohn3();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Match found: John 3');
});

test('reopening Scan never offers the previous page', async () => {
  const { camera } = await scanJohn3();
  await tap('Open');
  await tap('Scan', 'tab');
  await show(camera, [], [], []);
  expect(screen.getByText('Looking')).toBeOnTheScreen();
  expect(screen.queryByText('John 3')).toBeNull();
});

test('the camera runs only while Scan is in front', async () => {
  const { camera } = await renderApp();
  await tap('Scan', 'tab');
  expect(camera.isRunning()).toBe(true);
  await tap('Read', 'tab');
  expect(camera.isRunning()).toBe(false);
});

test('a phone with no camera has no Scan tab', async () => {
  await renderApp(({ camera }) => (camera.find = async () => null));
  expect(screen.getAllByRole('tab').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Read',
    'Study',
    'Today',
    'Notes',
  ]);
});

test('refusing the camera leads to the phone’s settings', async () => {
  const { camera } = await renderApp((services) =>
    Object.assign(services.camera, {
      getPermission: async () => 'askable',
      requestPermission: async () => false,
    }),
  );
  await tap('Scan', 'tab');
  await tap('Continue');
  await tap('Open settings');
  expect(camera.openSettings).toHaveBeenCalled();
});

test('a crash in Scan shows a way out, and Read still works', async () => {
  const reactLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp(({ camera }) => {
    camera.Viewfinder = () => {
      throw new Error('The camera broke');
    };
  });
  await tap('Scan', 'tab');
  expect(screen.getByText('Something went wrong here')).toBeOnTheScreen();
  await tap('Back');
  expect(screen.getByText(/In the beginning, God created/)).toBeOnTheScreen();
  reactLog.mockRestore();
});
