import { useIsFocused } from '@react-navigation/native';

import { useIsForeground } from './use-is-foreground';

/** Whether this screen is in front, in an app that is in front. */
export function useIsSeen(): boolean {
  const isFocused = useIsFocused();
  return useIsForeground() && isFocused;
}
