import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { MapGrid } from '@/components/study/map-grid';
import { StudyLink } from '@/components/study/study-link';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { UnlockGate } from '@/components/unlock-gate';
import { useMaps } from '@/hooks/use-maps';
import { t } from '@/locales';
import type { StudyRoutes } from '@/types/navigation';

export function StudyScreen({
  navigation,
}: NativeStackScreenProps<StudyRoutes, 'StudyHome'>): ReactElement {
  const mapCount = useMaps().data?.length;
  return (
    <Screen title={t('tabs.Study')}>
      <ScrollView contentContainerStyle={layout.stack}>
        <StudyLink
          icon="search"
          title={t('search.title')}
          detail={t('search.summary')}
          onPress={() => navigation.navigate('Search')}
        />
        <StudyLink
          icon="reader"
          title={t('commentary.title')}
          detail={t('commentary.summary')}
          onPress={() => navigation.navigate('CommentaryBooks')}
        />
        <StudyLink
          icon="language"
          title={t('dictionary.title')}
          detail={t('dictionary.summary')}
          onPress={() => navigation.navigate('Dictionary')}
        />
        <Row style={styles.maps}>
          <Text role="heading" variant="heading">
            {t('maps.title')}
          </Text>
          <Text tone="quiet">{mapCount}</Text>
        </Row>
        <UnlockGate>
          <MapGrid />
        </UnlockGate>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  maps: { marginTop: 10 },
});
