import { type ReactElement, useEffect } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { createStore } from 'zustand/vanilla';

/** How long after a tap, and how far from it, another is the second half of a double tap. */
const DOUBLE_TAP = { ms: 350, reach: 28 };

type Point = { x: number; y: number };

const lastTap = createStore<{ at: Point | null }>(() => ({ at: null }));

function isOnLastTap({ x, y }: Point): boolean {
  const { at } = lastTap.getState();
  return at !== null && Math.hypot(x - at.x, y - at.y) <= DOUBLE_TAP.reach;
}

/** Wraps a press handler, so that a double tap cannot act on whatever its first tap opened. */
export function singleTap(onPress: () => void): (event?: GestureResponderEvent) => void {
  return (event) => {
    // A screen reader or a keyboard presses without touching any point.
    if (!event?.nativeEvent.pageX) return onPress();
    const at = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
    // Until the first tap's result is drawn there is no shield, and a phone goes on taking touches.
    if (isOnLastTap(at)) return;
    lastTap.setState({ at });
    onPress();
  };
}

/** An unseen patch over the last tap, which takes any touch there for a moment. */
export function TapShield(): ReactElement | null {
  const { at } = useStore(lastTap);

  // Timed from when the tap's result is drawn, which on a slow phone is well after the tap.
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => lastTap.setState({ at: null }), DOUBLE_TAP.ms);
    return () => clearTimeout(timer);
  }, [at]);

  if (!at) return null;
  // On Android, gestures pass through a clear view unless it has one of its own.
  return (
    <GestureDetector gesture={Gesture.Tap()}>
      <View
        testID="tap-shield"
        collapsable={false}
        style={[styles.patch, { left: at.x, top: at.y }]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  patch: {
    position: 'absolute',
    width: 2 * DOUBLE_TAP.reach,
    height: 2 * DOUBLE_TAP.reach,
    margin: -DOUBLE_TAP.reach,
  },
});
