import { type RefObject, useEffect, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

/** Opens a scroll view at one of its children. Returns that child's `onLayout`. */
export function useOpeningOffset(
  scroller: RefObject<ScrollView | null>,
): (event: LayoutChangeEvent) => void {
  const [y, setY] = useState(0);
  useEffect(() => {
    scroller.current?.scrollTo({ y, animated: false });
  }, [scroller, y]);
  return ({ nativeEvent }) => setY(nativeEvent.layout.y);
}
