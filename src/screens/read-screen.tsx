import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PageStrips } from '@/components/read/page-strips';
import { ReadSheets } from '@/components/read/read-sheets';
import { ReadToolbar } from '@/components/read/read-toolbar';
import { Reader } from '@/components/read/reader';
import { layout } from '@/components/ui/layout';
import { showToast } from '@/components/ui/toast';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { passageOf } from '@/domain/passages';
import { positionOfLink } from '@/domain/read-link';
import { useListeningLifecycle } from '@/hooks/use-listening-lifecycle';
import { t } from '@/locales';
import type { TabRoutes } from '@/types/navigation';

export function ReadScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Read'>): ReactElement {
  const { reading } = useFeatures();
  const [cover, setCover] = useState(0);
  const { top } = useSafeAreaInsets();
  const { card } = usePalette();
  useListeningLifecycle(useIsFocused());

  const link = route.params?.link;
  useEffect(() => {
    if (link === undefined) return;
    const position = positionOfLink(link);
    if (position)
      reading.jump(passageOf(position), { translationId: position.translationId, isToStay: true });
    else showToast(t('read.badLink'));
    navigation.setParams({ link: undefined });
  }, [link, navigation, reading]);

  return (
    <View style={[layout.fill, { backgroundColor: card, paddingTop: top }]}>
      <ReadToolbar />
      <Reader cover={cover} />
      <PageStrips />
      <ReadSheets onCover={setCover} />
    </View>
  );
}
