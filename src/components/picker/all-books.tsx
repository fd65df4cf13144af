import { type ReactElement, useEffect, useRef, useState } from 'react';
import { Keyboard, type NativeScrollEvent, ScrollView } from 'react-native';

import { layout } from '@/components/ui/layout';
import { TabStrip } from '@/components/ui/tab-strip';
import { BOOKS } from '@/constants/books';
import { bookOf } from '@/domain/chapters';
import { t } from '@/locales';
import type { BookGroup, Testament } from '@/types/bible';

import { BookGrid } from './book-grid';

type Props = { current: number; opensAt: number; onChoose: (book: number) => void };

const TESTAMENTS: Testament[] = ['OT', 'NT'];
/** The New Testament counts as reached while less than a row of the Old is in view. */
const ONE_ROW = 52;

/** One grid of the 66 books, under a jump to each Testament. */
export function AllBooks({ current, opensAt, onChoose }: Props): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const [testament, setTestament] = useState(bookOf(opensAt).testament);
  const [groupTops, setGroupTops] = useState<Partial<Record<BookGroup, number>>>({});
  const [offsetInGroup, setOffsetInGroup] = useState(0);
  const openingY = (groupTops[bookOf(opensAt).group] ?? 0) + offsetInGroup;
  const newTestamentY = groupTops.gospels ?? 0;

  useEffect(() => {
    scroller.current?.scrollTo({ y: openingY, animated: false });
  }, [openingY]);

  function jumpTo(chosen: Testament): void {
    setTestament(chosen);
    scroller.current?.scrollTo({ y: chosen === 'NT' ? newTestamentY : 0, animated: false });
  }

  function followScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent): void {
    const lastY = contentSize.height - layoutMeasurement.height;
    setTestament(contentOffset.y > Math.min(newTestamentY, lastY) - ONE_ROW ? 'NT' : 'OT');
  }

  return (
    <>
      <TabStrip
        tabs={TESTAMENTS}
        chosen={testament}
        labelOf={(each) => t(`testaments.${each}`)}
        onChoose={jumpTo}
      />
      <ScrollView
        ref={scroller}
        testID="books"
        contentContainerStyle={layout.stack}
        keyboardShouldPersistTaps="handled"
        onScrollBeginDrag={() => Keyboard.dismiss()}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => followScroll(nativeEvent)}>
        <BookGrid
          books={BOOKS}
          current={current}
          opening={{ value: opensAt, onOffset: setOffsetInGroup }}
          onGroupTop={(group, y) => setGroupTops((tops) => ({ ...tops, [group]: y }))}
          onChoose={onChoose}
        />
      </ScrollView>
    </>
  );
}
