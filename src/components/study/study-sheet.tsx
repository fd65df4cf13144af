import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { HalfSheet } from '@/components/ui/sheet';
import { TabStrip } from '@/components/ui/tab-strip';
import { UnlockGate } from '@/components/unlock-gate';
import { WordSheet } from '@/components/words/word-sheet';
import { useFeatures } from '@/contexts/features-context';
import { bookOf, isSameChapter } from '@/domain/chapters';
import { firstVerseOf, passageIn } from '@/domain/passages';
import { passageLabel } from '@/domain/reference-labels';
import { verseIn } from '@/domain/verse-numbering';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { Remembering, useMemory } from '@/hooks/use-remembered';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { StudyTab, StudyView } from '@/types/reading';

import { ChapterCommentary } from './chapter-commentary';
import { CompareTab } from './compare-tab';
import { Introduction } from './introduction';
import { RelatedTab } from './related-tab';
import { usePrefetchStudy } from './study-queries';
import { WordsTab } from './words-tab';

const TABS: StudyTab[] = ['commentary', 'compare', 'related', 'words'];
const FREE_TABS: StudyTab[] = ['compare', 'related'];

type Props = { sheet: StudyView; onCover?: (height: number) => void };

/** All that the app has on the selected passage, under the page that shows it. */
export function StudySheet({ sheet, onCover }: Props): ReactElement {
  const { passage, tab, isFull = false, showsIntroduction, word } = sheet;
  const { book, chapter, verseStart, verseEnd } = passage;
  const { reading } = useFeatures();
  const translationId = useTranslationId();
  const navigation = useNavigation();
  const jumpToRead = useJumpToRead();
  const prefetchTabs = usePrefetchStudy(passage);
  const label = passageLabel(passage);
  const memory = useMemory([book, chapter, verseStart, verseEnd], sheet.memory);

  const change = (changes: Partial<StudyView>): void => reading.showSheet({ ...sheet, ...changes });
  const asItStands = (): StudyView => ({ ...sheet, memory: memory.save() });
  const leaveFor = (other: Passage): void =>
    jumpToRead(other, { origin: { label, sheet: asItStands() } });

  function select(range: Passage): void {
    const onPage = passageIn(translationId, range);
    if (onPage && isSameChapter(onPage, passage))
      reading.showSheet({ kind: 'study', tab, passage: onPage });
    else leaveFor(range);
  }

  function openMap(id: number): void {
    // A jump from the map's caption takes the sheet from the store, for its way back.
    reading.showSheet(asItStands());
    navigation.navigate('Map', { id });
  }

  function drawTab(): ReactNode {
    if (showsIntroduction) return <Introduction book={book} onPassage={leaveFor} />;
    switch (tab) {
      case 'commentary':
        return (
          <ChapterCommentary
            at={verseIn('KJV', firstVerseOf(passage))}
            onIntroduction={() => change({ showsIntroduction: true })}
            onMap={openMap}
            onRange={select}
            onPassage={leaveFor}
          />
        );
      case 'compare':
        return <CompareTab passage={passage} />;
      case 'related':
        return <RelatedTab passage={passage} onPassage={leaveFor} />;
      case 'words':
        return (
          <WordsTab passage={passage} onWord={(id) => change({ word: { strongsIds: [id] } })} />
        );
    }
  }

  return (
    <>
      <HalfSheet
        title={showsIntroduction ? t('commentary.about', { book: bookOf(book).name }) : label}
        isFull={isFull}
        isCovered={word !== undefined}
        tabs={
          <TabStrip
            tabs={TABS}
            chosen={tab}
            labelOf={(each) => t(`study.tabs.${each}`)}
            onChoose={(chosen) => change({ tab: chosen, showsIntroduction: false })}
          />
        }
        onResize={(full) => change({ isFull: full })}
        onRise={prefetchTabs}
        onCover={onCover}
        onBack={showsIntroduction ? () => change({ showsIntroduction: false }) : undefined}
        onClose={reading.closeSheet}>
        <Remembering memory={memory}>
          {FREE_TABS.includes(tab) ? drawTab() : <UnlockGate isInset>{drawTab()}</UnlockGate>}
        </Remembering>
      </HalfSheet>
      {word && (
        <WordSheet
          word={word}
          wayBack={(left) => ({ sheet: { ...asItStands(), word: left } })}
          onChange={(changed) => change({ word: changed })}
          onClose={() => change({ word: undefined })}
        />
      )}
    </>
  );
}
