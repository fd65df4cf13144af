import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** A view's width, and the `onLayout` that measures it. */
export function useMeasuredWidth(
  untilMeasured: number,
): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(untilMeasured);
  return [width, ({ nativeEvent }) => setWidth(nativeEvent.layout.width)];
}
