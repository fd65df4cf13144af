import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  createContext,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import {
  type HostInstance,
  ScrollView,
  type ScrollViewProps,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';

import { SIZES } from '@/constants/theme';
import { useNoted, useRemembered } from '@/hooks/use-remembered';

/** Scrolls just far enough to show a view that has opened out of sight. */
export const RevealContext = createContext<(view: HostInstance) => void>(() => {});

type Props = Pick<ScrollViewProps, 'style' | 'contentContainerStyle' | 'children'> & {
  /** What its scroll is remembered under. */
  name: string;
  /** Where it opens if no scroll is remembered. Null while that is being measured. */
  opensAt?: number | null;
  onNearEnd?: () => void;
  /** Drawn beneath it for as long as its end is out of sight. */
  More?: ComponentType<{ onPress: () => void }>;
};

/** The lines that led to a revealed view stay in sight above it. */
const KEPT_ABOVE = 64;
/** Short of a whole frame, so that a line which was cut in half is not skipped. */
const PAGE_SHARE = 0.75;

/** A scroll view that reopens where it was left. */
export function StudyScroll(props: Props): ReactElement {
  const { name, opensAt = 0, onNearEnd, More, style, contentContainerStyle, children } = props;
  const window = useWindowDimensions();
  const scroller = useRef<ScrollView>(null);
  const offset = useRef(0);
  const heights = useRef({ frame: Infinity, content: 0 });
  const [isCutOff, setIsCutOff] = useState(false);
  // Unlike an offset, a share of the content's height still holds once the text size has changed.
  const [leftAtShare, noteShare] = useNoted<number>(`${name} scroll`);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const isReady = isLaidOut && opensAt !== null;
  const startsAtTop = (leftAtShare ?? opensAt) === 0;

  const goToStart = useEffectEvent(() => {
    const start = leftAtShare === undefined ? opensAt : leftAtShare * heights.current.content;
    offset.current = start ?? 0;
    scroller.current?.scrollTo({ y: offset.current, animated: false });
  });
  useLayoutEffect(() => {
    if (isReady) goToStart();
  }, [isReady]);

  function track(measured: Partial<typeof heights.current>): void {
    heights.current = { ...heights.current, ...measured };
    const { frame, content } = heights.current;
    if (content === 0) return;
    if (isReady) noteShare(offset.current / content);
    const left = content - offset.current;
    if (measured.content !== undefined && left < 1.5 * window.height) onNearEnd?.();
    if (More) setIsCutOff(left > frame + SIZES.padding);
  }

  function scrollOn(): void {
    scroller.current?.scrollTo({ y: offset.current + PAGE_SHARE * heights.current.frame });
  }

  function reveal(view: HostInstance): void {
    scroller.current?.getNativeScrollRef()?.measureInWindow((_x, frameTop, _width, frameHeight) => {
      view.measureInWindow((_viewX, top, _viewWidth, height) => {
        const hidden = top + height + SIZES.padding - (frameTop + frameHeight);
        const distance = Math.min(hidden, top - frameTop - KEPT_ABOVE);
        if (distance > 0) scroller.current?.scrollTo({ y: offset.current + distance });
      });
    });
  }

  return (
    <>
      <ScrollView
        ref={scroller}
        testID={name}
        style={[style, !isReady && !startsAtTop && styles.unseen]}
        contentContainerStyle={contentContainerStyle}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          offset.current = nativeEvent.contentOffset.y;
          track({ content: nativeEvent.contentSize.height });
        }}
        onLayout={({ nativeEvent }) => track({ frame: nativeEvent.layout.height })}
        onContentSizeChange={(_width, height) => {
          setIsLaidOut(true);
          track({ content: height });
        }}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </ScrollView>
      {More && isCutOff && <More onPress={scrollOn} />}
    </>
  );
}

type ListProps<Item> = Pick<Props, 'name' | 'opensAt'> & {
  items: Item[];
  /** How many more are drawn each time that the end nears. */
  batch: number;
  firstBatch?: number;
  renderItem: (item: Item, index: number) => ReactElement;
  footer?: ReactNode;
};

/** Draws a batch at a time, so that a long passage opens as fast as one verse. */
export function StudyList<Item>(props: ListProps<Item>): ReactElement {
  const { name, opensAt, items, batch, firstBatch = batch, renderItem, footer } = props;
  const [count, setCount] = useRemembered(`${name} count`, firstBatch);
  const hasMore = count < items.length;
  return (
    <StudyScroll
      name={name}
      opensAt={opensAt}
      contentContainerStyle={styles.list}
      onNearEnd={hasMore ? () => setCount(count + batch) : undefined}>
      {items.slice(0, count).map(renderItem)}
      {!hasMore && footer}
    </StudyScroll>
  );
}

const styles = StyleSheet.create({
  unseen: { opacity: 0 },
  list: { paddingHorizontal: SIZES.padding, paddingBottom: SIZES.padding },
});
