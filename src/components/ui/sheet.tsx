import {
  BottomSheetScrollView,
  useBottomSheet,
  useBottomSheetGestureHandlers,
} from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES } from '@/constants/theme';
import { t } from '@/locales';

import { CrashGuard } from './crash-guard';
import { IconButton } from './icon-button';
import { GRIP_HEIGHT, SheetFrame, type SheetProps } from './sheet-frame';
import { useSheetHeights } from './sheet-host';

type Props = SheetProps & { children: ReactNode };

type OverPage = {
  /** Hears how much the sheet covers, from the foot of the window, and 0 once it has gone. */
  onCover?: (height: number) => void;
};

type ContentProps = { header: ReactNode; children: ReactNode };

// A finger that moves less than this is tapping one of the header's buttons.
const DRAG_SLOP = 8;

function useReportedCover(height: number, onCover: OverPage['onCover']): void {
  const report = useEffectEvent((covered: number) => onCover?.(covered));
  useEffect(() => {
    report(height);
  }, [height]);
  useEffect(() => () => report(0), []);
}

function FittedContent({
  header,
  onLayout,
  children,
}: ContentProps & Pick<ViewProps, 'onLayout'>): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <BottomSheetScrollView>
      <View style={{ paddingBottom: bottom }} onLayout={onLayout}>
        {header}
        <CrashGuard>
          <View style={styles.body}>{children}</View>
        </CrashGuard>
      </View>
    </BottomSheetScrollView>
  );
}

/** Ends at the foot of the window at either height, so that a list in it can scroll to its end. */
function FillingContent({
  header,
  heights: [lower, upper],
  isCovered,
  children,
}: ContentProps & { heights: [number, number]; isCovered?: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { animatedIndex } = useBottomSheet();
  const { handlePanGestureHandler: grip } = useBottomSheetGestureHandlers();
  const visiblePart = useAnimatedStyle(() => ({
    height: interpolate(animatedIndex.value, [0, 1], [lower, upper], 'clamp') - GRIP_HEIGHT,
  }));
  const drag = Gesture.Pan()
    .activeOffsetY([-DRAG_SLOP, DRAG_SLOP])
    .onStart(grip.handleOnStart)
    .onChange(grip.handleOnChange)
    .onEnd(grip.handleOnEnd)
    .onFinalize(grip.handleOnFinalize);

  return (
    <Animated.View aria-hidden={isCovered} style={[{ paddingBottom: bottom }, visiblePart]}>
      <GestureDetector gesture={drag}>
        <View collapsable={false}>{header}</View>
      </GestureDetector>
      <CrashGuard>{children}</CrashGuard>
    </Animated.View>
  );
}

/**
 * A sheet that dims the app until it is closed. It is as high as its content, unless it is tall,
 * when the content does its own scrolling.
 */
export function Sheet({ isTall, children, ...frame }: Props & { isTall?: boolean }): ReactElement {
  const { full } = useSheetHeights();
  return (
    <SheetFrame {...frame} dimsApp coversApp sizing={isTall ? { snapPoints: [full] } : {}}>
      {(header) =>
        isTall ? (
          <FillingContent header={header} heights={[full, full]}>
            {children}
          </FillingContent>
        ) : (
          <FittedContent header={header}>{children}</FittedContent>
        )
      }
    </SheetFrame>
  );
}

/** Leaves the page above it in use. It is as high as its content, up to about half the screen. */
export function ShortSheet({ onCover, children, ...frame }: Props & OverPage): ReactElement {
  const { half } = useSheetHeights();
  const [height, setHeight] = useState(0);
  useReportedCover(Math.min(height, half), onCover);

  return (
    <SheetFrame {...frame} coversApp={false} sizing={{ maxDynamicContentSize: half }}>
      {(header) => (
        <FittedContent
          header={header}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height + GRIP_HEIGHT)}>
          {children}
        </FittedContent>
      )}
    </SheetFrame>
  );
}

type HalfProps = Props &
  OverPage & {
    isFull: boolean;
    /** Another sheet lies over it, so screen readers pass it by. */
    isCovered: boolean;
    onResize: (isFull: boolean) => void;
    /** Stays under the title, and drags the sheet as the title does. */
    tabs?: ReactNode;
  };

/** Leaves the page above it in use, and drags to full height. Its content does its own scrolling. */
export function HalfSheet(props: HalfProps): ReactElement {
  const { isFull, isCovered, onResize, onCover, tabs, children, ...frame } = props;
  const { half, full } = useSheetHeights();
  // At full height no page shows, so it stays as it was for the half.
  useReportedCover(half, onCover);

  return (
    <SheetFrame
      {...frame}
      coversApp={isFull}
      sizing={{ snapPoints: [half, full], index: isFull ? 1 : 0 }}
      onSnap={(index) => onResize(index === 1)}
      action={
        <IconButton
          icon={isFull ? 'chevron-down' : 'chevron-up'}
          tone="quiet"
          label={t(isFull ? 'common.halfHeight' : 'common.fullHeight')}
          onPress={() => onResize(!isFull)}
        />
      }>
      {(header) => (
        <FillingContent
          heights={[half, full]}
          isCovered={isCovered}
          header={
            <>
              {header}
              {tabs}
            </>
          }>
          {children}
        </FillingContent>
      )}
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: SIZES.padding, paddingBottom: 12 },
});
