import { type ReactElement, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { ResultList } from '@/components/ui/result-list';
import { SectionLabel } from '@/components/ui/section-label';
import { VerseResult } from '@/components/ui/verse-result';
import { useFeatures } from '@/contexts/features-context';
import { chapterLabel, verseLabel } from '@/domain/reference-labels';
import { usePages } from '@/hooks/use-pages';
import { useRemembered } from '@/hooks/use-remembered';
import { useRememberedRow } from '@/hooks/use-remembered-row';
import { t } from '@/locales';
import type { VerseRef } from '@/types/bible';
import type { Rendering, StrongsId, WordEntry, WordVerse } from '@/types/words';

import { EntryHead } from './entry-head';
import { RenderingChart } from './rendering-chart';

type Props = {
  entry: WordEntry;
  onOpen: (id: StrongsId) => void;
  onVerse: (verse: VerseRef) => void;
};

export function EntryView({ entry, onOpen, onVerse }: Props): ReactElement {
  const { words } = useFeatures();
  const [rendering, setRendering] = useRemembered<Rendering | undefined>(
    `${entry.id} rendering`,
    undefined,
  );
  const rememberedRow = useRememberedRow<WordVerse>(`${entry.id} row`);
  const sought = { id: entry.id, renderingId: rendering?.id };
  const query = usePages(['word-verses', sought], (after?: VerseRef) =>
    words.loadVerses(sought, after),
  );
  const filterTop = useRef(0);

  /** The filter moves to the top, so that the list that it changes is in view below it. */
  function choose(chosen: Rendering | undefined): void {
    setRendering(chosen);
    rememberedRow.ref.current?.scrollToOffset({ offset: filterTop.current, animated: true });
  }

  const head = (
    <View style={[layout.gutters, styles.head]}>
      <EntryHead entry={entry} onOpen={onOpen} />
      <View
        style={styles.filter}
        onLayout={({ nativeEvent }) => {
          filterTop.current = nativeEvent.layout.y;
        }}>
        <SectionLabel>{t('words.verses')}</SectionLabel>
        <RenderingChart entry={entry} chosen={rendering} onChoose={choose} />
      </View>
    </View>
  );

  return (
    <ResultList
      {...rememberedRow}
      subject={entry.id}
      paging={query}
      data={query.data?.pages.flatMap((page) => page.verses)}
      ListHeaderComponent={head}
      ListFooterComponent={<Loaded query={query}>{() => null}</Loaded>}
      renderItem={({ item }) => (
        <VerseResult
          reference={
            item.verse === 0
              ? t('words.psalmTitle', { psalm: chapterLabel(item) })
              : verseLabel(item)
          }
          text={item.text}
          marks={item.marks}
          onPress={() => onVerse({ ...item, verse: Math.max(item.verse, 1) })}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: 4, paddingBottom: 10 },
  filter: { gap: 4 },
});
