import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

// Timers stop in the background and the time zone can change there, so coming back also checks.
function subscribe(onChange: () => void): () => void {
  let midnight: ReturnType<typeof setTimeout> | undefined;
  function check(): void {
    clearTimeout(midnight);
    midnight = setTimeout(check, startOfTomorrow().getTime() - Date.now());
    onChange();
  }
  check();
  const subscription = AppState.addEventListener('change', check);
  return () => {
    clearTimeout(midnight);
    subscription.remove();
  };
}

/** The start of the local day. */
export function useToday(): Date {
  return new Date(useSyncExternalStore(subscribe, () => startOfToday().getTime()));
}
