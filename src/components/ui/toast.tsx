import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { SIZES } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

import { Text } from './text';

/** Shows a short confirmation or error for as long as it takes to read. */
export function showToast(message: string): void {
  Toast.show({ type: 'plain', text1: message, visibilityTime: 2000 + 50 * message.length });
  AccessibilityInfo.announceForAccessibility(message);
}

function Bubble({ message }: { message?: string }): ReactElement {
  return (
    <View style={[styles.bubble, { backgroundColor: usePalette().text }]}>
      <Text variant="detail" tone="card">
        {message}
      </Text>
    </View>
  );
}

const CONFIG: ToastConfig = { plain: ({ text1 }) => <Bubble message={text1} /> };

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <Toast type="plain" swipeable={false} config={CONFIG} topOffset={top + SIZES.toolbar + 8} />
  );
}

const styles = StyleSheet.create({
  bubble: {
    pointerEvents: 'none',
    maxWidth: '90%',
    paddingHorizontal: SIZES.padding,
    paddingVertical: 12,
    borderRadius: SIZES.cardRadius,
  },
});
