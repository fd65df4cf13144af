import { render } from '@testing-library/react-native';
import { useFrameOutput } from 'react-native-vision-camera';
import { useTextRecognition } from 'react-native-vision-camera-ocr-plus';

import { DeviceViewfinder } from '../camera/device-viewfinder';

jest.mock('react-native-vision-camera', () => ({
  CommonResolutions: {},
  useCameraDevice: jest.fn(),
  useFrameOutput: jest.fn(),
}));
jest.mock('react-native-vision-camera-ocr-plus', () => ({ useTextRecognition: jest.fn() }));
jest.mock('react-native-worklets', () => ({
  scheduleOnRN: (run, argument) => run(argument),
  createSynchronizable(first) {
    const held = { value: first };
    return { getBlocking: () => held.value, setBlocking: (value) => (held.value = value) };
  },
}));

const resultAt = (x) => ({
  blocks: [
    { blockText: 'JOHN 3', blockFrame: { boundingCenterX: x, boundingCenterY: 0, width: 90 } },
  ],
});

/** Runs the camera for a second, at 25 frames. */
function film(scanText) {
  jest.useFakeTimers();
  useTextRecognition.mockReturnValue({ scanText });
  const onReading = jest.fn();
  const dispose = jest.fn();
  render(<DeviceViewfinder torchOn={false} onReading={onReading} onProblem={() => {}} />);
  const [{ onFrame }] = useFrameOutput.mock.lastCall;
  for (let frame = 0; frame < 25; frame += 1) {
    onFrame({ dispose });
    jest.advanceTimersByTime(40);
  }
  return { onReading, dispose };
}

test('five frames a second are scanned, and every frame is disposed of', () => {
  const scanText = jest.fn(() => resultAt(50));
  expect(film(scanText).dispose).toHaveBeenCalledTimes(25);
  expect(scanText).toHaveBeenCalledTimes(5);
});

test('a repeated result is passed on once, and the same words read afresh again', () => {
  const scanText = jest.fn(() => resultAt(51)).mockReturnValueOnce(resultAt(50));
  expect(film(scanText).onReading.mock.calls).toEqual([[['JOHN 3']], [['JOHN 3']]]);
});
