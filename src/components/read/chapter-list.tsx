import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { ChapterSteps } from '@/components/ui/chapter-steps';
import { SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { type PageRow, paragraphRows, verseRows } from '@/domain/page-rows';
import type { BookType } from '@/hooks/use-book-type';
import { useVerseMarks } from '@/hooks/use-verse-marks';
import { useVerseScroll } from '@/hooks/use-verse-scroll';
import type { Chapter } from '@/types/bible';
import type { ChapterTags } from '@/types/words';

import { PageRowView } from './page-row-view';
import type { PageActions, PageMode } from './row-props';

export type PageProps = {
  mode: PageMode;
  type: BookType;
  actions: PageActions;
  firstVerse: number;
  selectedVerse: number | undefined;
  /** Whether this is the page that the reader sees, rather than one waiting beside it. */
  isInFront: boolean;
  /** Until the open chapter has been painted, nothing beyond the screen is drawn. */
  drawsAhead: boolean;
  onShown: () => void;
};

type Props = PageProps & { chapter: Chapter; tags?: ChapterTags };

/** The list's own default on a phone. */
const DRAW_DISTANCE = 250;
/** More than a screen holds. */
const ROWS_NEAR_LANDING = 40;
/** What is off the screen waits this long, so that drawing it does not hold up what is on it. */
const TIME_TO_PAINT_MS = 100;

/** One chapter's text. It is laid out once: a new mode, size or first verse needs a new key. */
export function ChapterList({ chapter, tags, ...page }: Props): ReactElement {
  const { mode, type, actions, firstVerse, selectedVerse, isInFront, drawsAhead, onShown } = page;
  const { reading } = useFeatures();
  const { fontScale } = useWindowDimensions();
  const [rows] = useState(() => (mode === 'print' ? paragraphRows : verseRows)(chapter.verses));
  const markOf = useVerseMarks(chapter, selectedVerse);
  const followedVerse = useStore(reading.store, ({ isFollowingSpeech, position }) =>
    isInFront && isFollowingSpeech ? position.verse : undefined,
  );

  const listRef = useRef<FlashListRef<PageRow>>(null);
  const { isLanding, hasLanded, firstRow, listProps } = useVerseScroll(listRef, {
    rows,
    lineHeight: type.lineHeight * fontScale,
    firstVerse,
    followedVerse,
    onReaderScroll: (verse) => isInFront && reading.scrollTo({ ...chapter, verse }),
  });

  useEffect(() => {
    if (!hasLanded) return;
    const timer = setTimeout(onShown, TIME_TO_PAINT_MS);
    return () => clearTimeout(timer);
  }, [hasLanded, onShown]);

  function renderRow({ item: row, index }: { item: PageRow; index: number }): ReactElement {
    // The list lays out its top before it can scroll, and nobody will see those rows.
    if (isLanding && index < firstRow - ROWS_NEAR_LANDING)
      return <View style={{ height: 2 * type.lineHeight }} />;
    return (
      <PageRowView
        row={row}
        marks={row.pieces.map(({ verse }) => markOf(verse))}
        tags={tags?.[row.kind === 'title' ? 0 : row.pieces[0].verse]}
        mode={mode}
        type={type}
        actions={actions}
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      drawDistance={drawsAhead ? DRAW_DISTANCE : 0}
      style={isLanding ? styles.landing : undefined}
      // With keys, the list holds the text still while rows above it are first measured.
      keyExtractor={(_, index) => String(index)}
      getItemType={({ kind }) => kind}
      renderItem={renderRow}
      ListFooterComponent={
        <View style={styles.foot}>
          {mode === 'screenReader' && (
            <ChapterSteps from={chapter} onStep={(to) => reading.open({ ...to, verse: 1 })} />
          )}
        </View>
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  landing: { opacity: 0 },
  foot: { padding: SIZES.padding, paddingBottom: SIZES.wayBack },
});
