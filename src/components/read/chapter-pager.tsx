import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  type SharedValue,
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CHAPTERS, chapterIndex } from '@/domain/chapters';
import { turnOfDrag } from '@/domain/page-turn';
import { openingVerse } from '@/domain/verse-numbering';
import type { VerseRef } from '@/types/bible';

import { ChapterPage, type PageProps } from './chapter-page';

type Props = PageProps & { turnedFrom: VerseRef | null };

type LeafProps = {
  index: number;
  shown: SharedValue<number>;
  width: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
};

const LAST_INDEX = CHAPTERS.length - 1;

function Leaf({ index, shown, width, isCurrent, children }: LeafProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - shown.get()) * width.get() }],
  }));
  return (
    <Animated.View
      testID={isCurrent ? 'page' : undefined}
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, slide]}>
      {children}
    </Animated.View>
  );
}

function Leaves({ position, turnedFrom, isInFront, ...page }: Props): ReactElement {
  const current = chapterIndex(position);
  // The index of the chapter in view, which is fractional during a swipe.
  const shown = useSharedValue(current);
  const width = useSharedValue(useWindowDimensions().width);
  const [isPainted, setIsPainted] = useState(false);
  const indices = isPainted ? [current - 1, current, current + 1] : [current];

  // The chapters on either side wait, so that drawing them does not hold up the open one.
  useEffect(() => {
    if (!isInFront) return;
    const frame = requestAnimationFrame(() => startTransition(() => setIsPainted(true)));
    return () => cancelAnimationFrame(frame);
  }, [isInFront]);

  const { actions } = page;
  const turnTo = (index: number): void => actions.turnTo(CHAPTERS[index]);
  const swipe = Gesture.Pan()
    .activeOffsetX([-16, 16])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => {
      shown.set(clamp(current - translationX / width.get(), 0, LAST_INDEX));
    })
    .onEnd(({ translationX, velocityX }, isComplete) => {
      const turn = isComplete
        ? turnOfDrag(-translationX / width.get(), -velocityX / width.get())
        : 0;
      const target = clamp(current + turn, 0, LAST_INDEX);
      shown.set(withTiming(target, { duration: 200 }));
      if (target !== current) scheduleOnRN(turnTo, target);
    });

  return (
    <GestureDetector gesture={swipe}>
      <View
        style={styles.pager}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}>
        {indices
          .filter((index) => index in CHAPTERS)
          .map((index) => {
            const isCurrent = index === current;
            const chapter = CHAPTERS[index];
            const verse = openingVerse(chapter, isCurrent ? position : turnedFrom);
            return (
              <Leaf key={index} index={index} shown={shown} width={width} isCurrent={isCurrent}>
                <ChapterPage
                  position={{ translationId: position.translationId, ...chapter, verse }}
                  isInFront={isCurrent && isInFront}
                  {...page}
                />
              </Leaf>
            );
          })}
      </View>
    </GestureDetector>
  );
}

/** The open chapter, with those on either side ready for a swipe. Each arrival sets them afresh. */
export function ChapterPager({ arrivals, ...props }: Props & { arrivals: number }): ReactElement {
  return <Leaves key={arrivals} {...props} />;
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
