import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

type Props<Item> = FlashListProps<Item> & {
  ref?: Ref<FlashListRef<Item>>;
  /** Names what is listed. When it changes, the list returns to its top. */
  subject: string;
  paging?: { hasNextPage: boolean; fetchNextPage(options: { cancelRefetch: boolean }): unknown };
};

// Otherwise a new first item would be added above the top of the screen.
const NO_ANCHOR = { disabled: true };

/** A row's size may be reported after the list has dropped the row, and FlashList would throw. */
function Cell({ onLayout, ...view }: ViewProps): ReactElement {
  const reportSize = useRef(onLayout);
  useLayoutEffect(() => {
    reportSize.current = onLayout;
    return () => {
      reportSize.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => reportSize.current?.(event)} />;
}

/** A long list under a search field or filter, which loads more as its end nears. */
export function ResultList<Item>({ subject, paging, ...list }: Props<Item>): ReactElement {
  return (
    <FlashList
      key={subject}
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={() => Keyboard.dismiss()}
      maintainVisibleContentPosition={NO_ANCHOR}
      onEndReachedThreshold={1}
      onEndReached={() => paging?.hasNextPage && paging.fetchNextPage({ cancelRefetch: false })}
      {...list}
    />
  );
}
