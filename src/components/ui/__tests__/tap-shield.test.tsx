import { act, render } from '@testing-library/react-native';

import { TapShield, singleTap } from '../tap-shield';

const pause = () => act(() => jest.advanceTimersByTime(400));

beforeEach(() => {
  jest.useFakeTimers();
  render(<TapShield />);
  pause();
});

/** A control whose touches get past the shield, as they do before a phone has drawn it. */
function control() {
  const onPress = jest.fn();
  const press = (nativeEvent) => act(() => singleTap(onPress)({ nativeEvent }));
  return { onPress, press };
}

test('a second tap on the same spot does nothing', () => {
  const { onPress, press } = control();
  press({ pageX: 100, pageY: 100 });
  press({ pageX: 108, pageY: 95 });
  expect(onPress).toHaveBeenCalledTimes(1);
});

test('a quick tap elsewhere counts', () => {
  const { onPress, press } = control();
  press({ pageX: 100, pageY: 100 });
  press({ pageX: 100, pageY: 144 });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('a later tap on the same spot counts', () => {
  const { onPress, press } = control();
  press({ pageX: 100, pageY: 100 });
  pause();
  press({ pageX: 100, pageY: 100 });
  expect(onPress).toHaveBeenCalledTimes(2);
});

test('every press by a screen reader counts', () => {
  const { onPress, press } = control();
  press({});
  press({});
  expect(onPress).toHaveBeenCalledTimes(2);
});
