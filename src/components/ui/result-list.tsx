import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { Keyboard } from 'react-native';

type Props<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Names what is listed. When it changes, the list returns to its top. */
  subject: string;
  paging?: { hasNextPage: boolean; fetchNextPage(options: { cancelRefetch: boolean }): unknown };
};

// Otherwise a new first item would be added above the top of the screen.
const NO_ANCHOR = { disabled: true };

/** A long list under a search field or filter, which loads more as its end nears. */
export function ResultList<Item>({ subject, paging, ...list }: Props<Item>): ReactElement {
  return (
    <FlashList
      key={subject}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={NO_ANCHOR}
      onEndReachedThreshold={1}
      onEndReached={() => paging?.hasNextPage && paging.fetchNextPage({ cancelRefetch: false })}
      {...list}
    />
  );
}
