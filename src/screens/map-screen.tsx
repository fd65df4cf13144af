import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useState } from 'react';

import { MapCaption } from '@/components/study/map-caption';
import { ZoomableMap } from '@/components/study/zoomable-map';
import { IconButton } from '@/components/ui/icon-button';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { useFeatures } from '@/contexts/features-context';
import { useJumpToRead } from '@/hooks/use-jump-to-read';
import { useMaps } from '@/hooks/use-maps';
import { Remembering, useMemory } from '@/hooks/use-remembered';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { RootRoutes } from '@/types/navigation';

export function MapScreen({ route }: NativeStackScreenProps<RootRoutes, 'Map'>): ReactElement {
  const { reading } = useFeatures();
  const query = useMaps();
  const jumpToRead = useJumpToRead();
  const [showsCaption, setShowsCaption] = useState(true);
  const found = query.data?.find(({ id }) => id === route.params.id);
  const title = found?.title ?? t('maps.title');
  const memory = useMemory([route.params.id], route.params.memory);

  function leaveFor(passage: Passage): void {
    const here = { id: route.params.id, memory: memory.save() };
    const sheet = reading.store.getState().sheet ?? undefined;
    jumpToRead(passage, { origin: { label: title, sheet, route: ['Map', here] } });
  }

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
    <Screen level="overTabs" surface="card" isWide title={title} actions={captionSwitch}>
      <Loaded query={{ ...query, data: found }}>
        {(map) => (
          <Remembering memory={memory}>
            <ZoomableMap map={map} />
            {showsCaption && <MapCaption caption={map.caption} onPassage={leaveFor} />}
          </Remembering>
        )}
      </Loaded>
    </Screen>
  );
}
