import { AccessibilityInfo } from 'react-native';

import type { ScreenReader } from '@/types/screen-reader';

export const deviceScreenReader: ScreenReader = {
  watch(listener) {
    void AccessibilityInfo.isScreenReaderEnabled().then(listener);
    const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener);
    return () => subscription.remove();
  },
  focus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};
