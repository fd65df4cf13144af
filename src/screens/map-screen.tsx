import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Prose } from '@/components/study/prose';
import { ZoomableMap } from '@/components/study/zoomable-map';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { SIZES } from '@/constants/theme';
import { useBookTypeAt } from '@/hooks/use-book-type';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useMaps } from '@/hooks/use-maps';
import { t } from '@/locales';
import type { RootRoutes } from '@/types/navigation';

const CAPTION_SIZE = 14;

export function MapScreen({ route }: NativeStackScreenProps<RootRoutes, 'Map'>): ReactElement {
  const query = useMaps();
  const type = useBookTypeAt(CAPTION_SIZE);
  const jumpToRead = useJumpToRead();
  const [showsCaption, setShowsCaption] = useState(true);
  const found = query.data?.find(({ id }) => id === route.params.id);
  const captionSwitch = (
    <IconButton
      icon={showsCaption ? 'information-circle' : 'information-circle-outline'}
      tone="accent"
      label={t('maps.caption')}
      role="switch"
      aria-checked={showsCaption}
      onPress={() => setShowsCaption(!showsCaption)}
    />
  );

  return (
    <Screen
      level="overTabs"
      surface="card"
      isWide
      title={found?.title ?? t('maps.title')}
      actions={captionSwitch}>
      <Loaded query={{ ...query, data: found }}>
        {(map) => (
          <>
            <ZoomableMap map={map} />
            {showsCaption && (
              <ScrollView style={styles.caption} contentContainerStyle={styles.captionText}>
                <Prose body={map.caption} type={type} onPassage={jumpToRead} />
              </ScrollView>
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  caption: { flexGrow: 0, maxHeight: '28%' },
  captionText: { padding: SIZES.padding, paddingTop: 12 },
});
