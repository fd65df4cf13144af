import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp, settle, tap } from '../../test/render-app';

const JOHN_3 = [
  'JOHN 3',
  '16 For God so loved the world, that he gave his only',
  'begotten Son, that whosoever believeth in him should',
  'not perish, but have everlasting life.',
];

async function takeFrames(camera, count) {
  for (let frame = 0; frame < count; frame += 1) await settle(camera.takeFrame);
}

async function scanJohn3() {
  const services = await renderApp();
  await tap('Scan', 'tab');
  services.camera.recognizer.show(JOHN_3);
  await takeFrames(services.camera, 2);
  return services;
}

test('a match is announced to screen readers', async () => {
  await scanJohn3();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Match found: John 3');
});

test('reopening Scan never offers the previous page', async () => {
  const { camera } = await scanJohn3();
  await tap('Open');
  await tap('Scan', 'tab');
  await takeFrames(camera, 3);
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
