import type { FlashListRef } from '@shopify/flash-list';
import { type RefObject, useRef } from 'react';
import type { ScrollViewProps } from 'react-native';

import { useNoted } from './use-remembered';

type ListProps<Item> = Pick<ScrollViewProps, 'onScroll'> & {
  ref: RefObject<FlashListRef<Item> | null>;
  onLoad: () => void;
};

/** Props that reopen a FlashList where it was left: by row, since it only estimates offsets. */
export function useRememberedRow<Item>(name: string): ListProps<Item> {
  const list = useRef<FlashListRef<Item>>(null);
  const [leftAt, note] = useNoted<{ index: number; viewOffset: number }>(name);
  return {
    ref: list,
    onLoad() {
      if (leftAt) void list.current?.scrollToIndex({ ...leftAt, animated: false });
    },
    onScroll({ nativeEvent }) {
      if (!list.current?.props.data?.length) return;
      const index = Math.max(0, list.current.getFirstVisibleIndex());
      const rowTop = list.current.getFirstItemOffset() + (list.current.getLayout(index)?.y ?? 0);
      note({ index, viewOffset: nativeEvent.contentOffset.y - rowTop });
    },
  };
}
