import type { HostInstance } from 'react-native';

export type ScreenReader = {
  /** Reports whether one is on, now and at each change, until the returned function is called. */
  watch(listener: (isOn: boolean) => void): () => void;
  /** Moves its cursor to a view, if one is on. */
  focus(view: HostInstance): void;
};
