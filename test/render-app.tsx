import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, DeviceEventEmitter } from 'react-native';

import { App } from '@/app';

import { createTestServices } from './test-services';

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  AppState.currentState = 'active';
});

/** Does something, then lets the reads, timers and redraws that it set off finish. */
export async function settle(action = () => {}) {
  await act(async () => void action());
  for (let round = 0; round < 4; round += 1) await act(() => jest.advanceTimersByTimeAsync(50));
}

/** Starts the whole app as on an Android phone. `arrange` may change its services first. */
export async function renderApp(arrange = (_services) => {}) {
  const services = createTestServices();
  await arrange(services);
  render(<App services={services} />);
  await settle();
  return services;
}

export const control = (name, role = 'button') => screen.getByRole(role, { name });
const press = (element) => settle(() => fireEvent.press(element));
export const tap = (name, role?) => press(control(name, role));
export const tapVerse = (verse) => press(screen.getAllByTestId(`verse-${verse}`)[0]);
export const type = (label, text) =>
  settle(() => fireEvent.changeText(screen.getByLabelText(label), text));
export const pressAndroidBack = () => settle(() => DeviceEventEmitter.emit('hardwareBackPress'));

export function changeAppState(state) {
  AppState.currentState = state;
  return settle(() => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear(state)));
}
