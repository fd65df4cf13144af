import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';
import { Platform } from 'react-native';

let hasMounted = false;

/**
 * Android can make a new activity in the old process, as it does when the system's text size
 * changes. expo-speech has shut its engine down by then, and only a reload starts another.
 */
export function useFreshRuntime(): void {
  useEffect(() => {
    if (hasMounted && Platform.OS === 'android') void reloadAppAsync('The activity was recreated');
    hasMounted = true;
  }, []);
}
