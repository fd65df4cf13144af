import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type ReadSheet, ReadSheets } from '@/components/read/read-sheets';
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
import { useListeningLifecycle } from '@/hooks/use-listening-lifecycle';
import { t } from '@/locales';
import type { ReadingPosition } from '@/types/bible';
import type { TabRoutes } from '@/types/navigation';

export function ReadScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Read'>): ReactElement {
  const { reading, speech, listening, unlock } = useFeatures();
  const [sheet, setSheet] = useState<ReadSheet | null>(null);
  const { top } = useSafeAreaInsets();
  const { card } = usePalette();
  useListeningLifecycle(useIsFocused());

  const link = route.params?.link;
  useEffect(() => {
    if (link === undefined) return;
    const position = positionOfLink(link);
    if (position) reading.jump(position, passageOf(position));
    else showToast(t('read.badLink'));
    navigation.setParams({ link: undefined });
  }, [link, navigation, reading]);

  const atVerse = (verse: number): ReadingPosition => ({
    ...reading.store.getState().position,
    verse,
  });
  const openVerseSheet = (verse: number): void =>
    setSheet({ kind: 'verse', position: atVerse(verse) });
  const actions: PageActions = {
    openVerseSheet,
    openWord: (strongsIds) => setSheet({ kind: 'word', strongsIds }),
    pressVerse: (verse) =>
      speech.store.getState().status === 'playing' ? listening.start(verse) : openVerseSheet(verse),
  };

  function listen(): void {
    if (unlock.store.getState().status === 'unlocked') listening.start();
    else setSheet({ kind: 'lockedListening' });
  }

  return (
    <View style={[layout.fill, { backgroundColor: card, paddingTop: top }]}>
      <ReadToolbar
        onTranslation={() => setSheet({ kind: 'translation' })}
        onListen={listen}
        onCommentary={() => setSheet({ kind: 'commentary', at: atVerse(1) })}
      />
      <Reader
        actions={actions}
        selectedVerse={sheet?.kind === 'verse' ? sheet.position.verse : undefined}
      />
      <WayBack />
      {sheet && <ReadSheets sheet={sheet} onChange={setSheet} />}
    </View>
  );
}
