import { type ReactElement, type ReactNode, useState } from 'react';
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
import type { ChapterRef, ReadingPosition, VerseRef } from '@/types/bible';

import type { PageProps } from './chapter-list';
import { ChapterPage } from './chapter-page';

type Props = Omit<PageProps, 'firstVerse' | 'drawsAhead' | 'onShown'> & {
  position: ReadingPosition;
  turnedFrom: VerseRef | null;
  onTurn: (to: ChapterRef) => void;
};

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

/** The open chapter, with the chapters on either side drawn ready for a swipe. */
export function ChapterPager({
  position,
  turnedFrom,
  onTurn,
  selectedVerse,
  isInFront,
  ...page
}: Props): ReactElement {
  const current = chapterIndex(position);
  // The index of the chapter in view, which is fractional during a swipe.
  const shown = useSharedValue(current);
  const width = useSharedValue(useWindowDimensions().width);
  const [isCurrentDrawn, setIsCurrentDrawn] = useState(false);
  const indices = isCurrentDrawn ? [current - 1, current, current + 1] : [current];

  const turnTo = (index: number): void => onTurn(CHAPTERS[index]);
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
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View
        style={styles.pager}
        onLayout={({ nativeEvent }) => width.set(nativeEvent.layout.width)}>
        {indices
          .filter((index) => index in CHAPTERS)
          .map((index) => {
            const isCurrent = index === current;
            return (
              <Leaf key={index} index={index} shown={shown} width={width} isCurrent={isCurrent}>
                <ChapterPage
                  translationId={position.translationId}
                  chapterRef={CHAPTERS[index]}
                  firstVerse={openingVerse(CHAPTERS[index], isCurrent ? position : turnedFrom)}
                  selectedVerse={isCurrent ? selectedVerse : undefined}
                  isInFront={isCurrent && isInFront}
                  drawsAhead={isCurrentDrawn}
                  onShown={() => setIsCurrentDrawn(true)}
                  {...page}
                />
              </Leaf>
            );
          })}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
