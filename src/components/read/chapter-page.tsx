import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, View, useWindowDimensions } from 'react-native';

import { Loaded } from '@/components/ui/loaded';
import { useSheetHeights } from '@/components/ui/sheet-host';
import { SIZES } from '@/constants/theme';
import type { Target } from '@/domain/page-geometry';
import { paragraphRows, verseRows } from '@/domain/page-rows';
import { passageOf } from '@/domain/passages';
import { nearestVerse } from '@/domain/verse-numbering';
import type { BookType } from '@/hooks/use-book-type';
import { type PageText, usePageText } from '@/hooks/use-page-text';
import { useRowBatches } from '@/hooks/use-row-batches';
import { type PassingMarks, useVerseMarks } from '@/hooks/use-verse-marks';
import { useVerseScroll } from '@/hooks/use-verse-scroll';
import type { ReadingPosition, Span } from '@/types/bible';

import { ChapterEnding, ChapterOpening } from './chapter-ends';
import { PageRowView } from './page-row-view';
import type { PageActions, PageMode } from './row-props';

export type PageProps = PassingMarks & {
  /** The chapter to show, and the verse to land on whenever it is laid out. */
  position: ReadingPosition;
  mode: PageMode;
  type: BookType;
  actions: PageActions;
  /** Whether this is the page that the reader sees, rather than one waiting beside it. */
  isInFront: boolean;
  isFollowingSpeech: boolean;
  spokenWords: Span | null;
  /** Where the selection goes when it is out of view. */
  selectionAlign: Target['align'];
  /** The height of the sheet that lies over the foot of the window. */
  cover: number;
};

/** About a screenful on a phone. */
const ROWS_IN_A_BATCH: Record<PageMode, number> = { print: 16, screenReader: 16, strongs: 3 };

function ChapterText({ chapter, tags, position, ...page }: PageProps & PageText): ReactElement {
  const { mode, type, actions, isInFront, isFollowingSpeech, cover } = page;
  const { selection, selectionAlign, sought, spoken, spokenWords } = page;
  const { fontScale } = useWindowDimensions();
  const roomAboveSheet = useSheetHeights().full - cover - SIZES.padding;
  const markOf = useVerseMarks(chapter, { selection, sought, spoken });

  const [landing] = useState({
    ...position,
    verse: nearestVerse(chapter.verses, position.verse).verse,
  });
  const rows = mode === 'print' ? paragraphRows(chapter.verses) : verseRows(chapter.verses);
  const drawn = useRowBatches(rows, {
    firstRow: rows.findIndex(({ pieces }) => pieces.some(({ verse }) => verse === landing.verse)),
    batchSize: ROWS_IN_A_BATCH[mode],
    isGrowing: isInFront,
  });
  const scroller = useRef<ScrollView>(null);
  const { reveal, scrollProps } = useVerseScroll(scroller, {
    drawn,
    landing,
    isInFront,
    lineHeight: type.lineHeight * fontScale,
    onShow: actions.show,
    onScroll: actions.scrollTo,
  });

  // A glide aims at an offset, which rows drawn above would move.
  const canGlide = isInFront && drawn.rowsAbove === 0;
  const hasEnding = drawn.rowsBelow === 0;

  const showSelection = useEffectEvent(() => {
    if (!canGlide || !selection) return;
    const inView = reveal({ passage: selection, align: selectionAlign }, roomAboveSheet);
    if (inView) actions.scrollTo(inView);
  });
  useEffect(() => showSelection(), [selection, cover, canGlide, hasEnding]);

  const showVoice = useEffectEvent(() => {
    if (canGlide && spoken && isFollowingSpeech && !selection)
      reveal({ passage: passageOf(spoken), words: spokenWords, align: 'top' });
  });
  useEffect(() => showVoice(), [spoken, spokenWords, canGlide, hasEnding]);

  return (
    <ScrollView ref={scroller} scrollsToTop={isInFront} {...scrollProps}>
      <View>{drawn.rowsAbove === 0 && <ChapterOpening chapter={chapter} type={type} />}</View>
      {drawn.rows.map((row, index) => (
        <PageRowView
          key={drawn.rowsAbove + index}
          chapter={chapter}
          row={row}
          marks={row.pieces.map(({ verse }) => markOf(verse))}
          tags={tags?.[row.kind === 'title' ? 0 : row.pieces[0].verse]}
          mode={mode}
          type={type}
          actions={actions}
        />
      ))}
      <View style={{ paddingBottom: cover }}>
        {hasEnding && <ChapterEnding chapter={chapter} type={type} onOpen={actions.openChapter} />}
      </View>
    </ScrollView>
  );
}

/** One chapter. Whatever changes its layout sets it afresh, at the verse that `position` names. */
export function ChapterPage(page: PageProps): ReactElement {
  const { position, mode, type } = page;
  const { width, fontScale } = useWindowDimensions();
  const query = usePageText(position.translationId, position, mode === 'strongs');
  const { translationId, book, chapter } = position;
  const setting = [translationId, book, chapter, mode, type.fontSize, fontScale, width].join();
  return (
    <Loaded query={query}>{(text) => <ChapterText key={setting} {...text} {...page} />}</Loaded>
  );
}
