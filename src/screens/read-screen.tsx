import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ReadSheets } from '@/components/read/read-sheets';
import { ReadToolbar } from '@/components/read/read-toolbar';
import { Reader } from '@/components/read/reader';
import type { PageActions } from '@/components/read/row-props';
import { WayBack } from '@/components/read/way-back';
import { layout } from '@/components/ui/layout';
import { showToast } from '@/components/ui/toast';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { passageOf } from '@/domain/passages';
import { positionOfLink } from '@/domain/read-link';
import { selectionOf } from '@/domain/selection';
import { useListeningLifecycle } from '@/hooks/use-listening-lifecycle';
import { t } from '@/locales';
import type { ReadingPosition } from '@/types/bible';
import type { TabRoutes } from '@/types/navigation';

export function ReadScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Read'>): ReactElement {
  const { reading, speech, listening } = useFeatures();
  const selection = useStore(reading.store, ({ sheet }) => selectionOf(sheet));
  const isFocused = useIsFocused();
  const { top } = useSafeAreaInsets();
  const { card } = usePalette();
  useListeningLifecycle(isFocused);

  const link = route.params?.link;
  useEffect(() => {
    if (link === undefined) return;
    const position = positionOfLink(link);
    if (position)
      reading.jump(passageOf(position), { translationId: position.translationId, isToStay: true });
    else showToast(t('read.badLink'));
    navigation.setParams({ link: undefined });
  }, [link, navigation, reading]);

  const atVerse = (verse: number): ReadingPosition => ({
    ...reading.store.getState().position,
    verse,
  });
  const openVerseSheet = (verse: number): void => reading.select(atVerse(verse));
  const actions: PageActions = {
    openVerseSheet,
    openWord: (strongsIds) => reading.showSheet({ kind: 'word', strongsIds }),
    pressVerse: (verse) =>
      speech.store.getState().status === 'playing'
        ? listening.start(atVerse(verse))
        : openVerseSheet(verse),
  };

  return (
    <View style={[layout.fill, { backgroundColor: card, paddingTop: top }]}>
      <ReadToolbar
        onTranslation={() => reading.showSheet({ kind: 'translation' })}
        onListen={() => listening.start()}
        onCommentary={() =>
          reading.showSheet({
            kind: 'study',
            tab: 'commentary',
            passage: passageOf(reading.store.getState().position),
          })
        }
      />
      <Reader actions={actions} selectedVerse={selection?.verseStart} />
      <WayBack />
      {isFocused && <ReadSheets />}
    </View>
  );
}
