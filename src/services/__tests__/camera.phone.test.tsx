import { act, render } from '@testing-library/react-native';

import { logError } from '@/log';

import { camera } from '../../../test/native/camera';
import { deviceCamera } from '../camera/device-camera';

jest.mock('@/log');

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  logError.mockClear();
});

const settle = (step = () => {}, ms = 0) =>
  act(async () => {
    step();
    await jest.advanceTimersByTimeAsync(ms);
  });

async function showViewfinder({ torchOn = false } = {}) {
  const heard = { onReading: jest.fn(), onProblem: jest.fn() };
  const { unmount } = render(<deviceCamera.Viewfinder torchOn={torchOn} {...heard} />);
  await settle();
  return { ...heard, unmount };
}

async function openViewfinder(props?) {
  const viewfinder = await showViewfinder(props);
  await settle(camera.open);
  return viewfinder;
}

async function filmForASecond() {
  for (let frame = 0; frame < 25; frame += 1) await settle(camera.takeFrame, 40);
}

test('a phone with no back camera has none to find', async () => {
  camera.device = undefined;
  expect(await deviceCamera.find()).toBeNull();
});

test('a camera that parental controls restrict counts as denied', async () => {
  camera.permission = 'restricted';
  expect(await deviceCamera.getPermission()).toBe('denied');
});

test('what the recogniser reads is passed on once, however often it repeats it', async () => {
  const { onReading } = await openViewfinder();
  camera.recognise(['JOHN 3', 'For God so loved']);
  await filmForASecond();
  expect(onReading.mock.calls).toEqual([[['JOHN 3', 'For God so loved']]]);
});

test('the same words read afresh are passed on again', async () => {
  const { onReading } = await openViewfinder();
  for (const x of [500, 501]) {
    camera.recognise(['JOHN 3'], x);
    await filmForASecond();
  }
  expect(onReading).toHaveBeenCalledTimes(2);
});

test('five frames a second are scanned, and every frame is disposed of', async () => {
  await openViewfinder();
  await filmForASecond();
  expect(camera).toMatchObject({ scannedFrames: 5, heldFrames: 0 });
});

test('zoom and torch wait until the camera has started', async () => {
  await openViewfinder({ torchOn: true });
  expect(camera).toMatchObject({ zoom: 1.6, torchMode: 'on' });
  expect(logError).not.toHaveBeenCalled();
});

test('a camera is asked for no more zoom or light than it has', async () => {
  camera.device = { ...camera.device, maxZoom: 1.2, hasTorch: false };
  await openViewfinder({ torchOn: true });
  expect(camera.zoom).toBe(1.2);
  expect(logError).not.toHaveBeenCalled();
});

test('a camera that cannot start has failed', async () => {
  const { onProblem } = await showViewfinder();
  await settle(camera.fail);
  expect(onProblem).toHaveBeenLastCalledWith('failed');
});

test('a camera is busy for as long as another app has it', async () => {
  const { onProblem } = await openViewfinder();
  await settle(camera.interrupt);
  await settle(camera.endInterruption);
  expect(onProblem.mock.calls.flat()).toEqual([null, 'busy', null]);
});

test('the camera stops when the viewfinder goes', async () => {
  const { unmount } = await openViewfinder();
  await settle(unmount);
  expect(camera.isRunning).toBe(false);
});
