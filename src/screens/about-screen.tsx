import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { t } from '@/locales';

import { expo } from '../../app.json';

export function AboutScreen(): ReactElement {
  const navigation = useNavigation();
  const credits = Object.values(t('about.credits', { returnObjects: true }));
  return (
    <Screen level="overTabs" title={t('about.title')}>
      <ScrollView contentContainerStyle={layout.stack}>
        <View style={styles.identity}>
          <Image source={require('../../assets/icons/icon.png')} alt="" style={styles.icon} />
          <Text variant="bookTitle">{t('about.name')}</Text>
          <Text variant="detail" tone="quiet">
            {t('about.version', { version: expo.version })}
          </Text>
        </View>
        <SectionLabel>{t('about.privacy')}</SectionLabel>
        <Card style={styles.privacy}>
          <Text>{t('about.privacyStatement')}</Text>
          {Platform.OS !== 'android' && <Text>{t('about.backup')}</Text>}
          <ListRow
            leadsOn
            label={t('privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <SectionLabel>{t('about.writing')}</SectionLabel>
        <Card>
          <Text>{t('about.writingStatement')}</Text>
        </Card>
        <SectionLabel>{t('about.sources')}</SectionLabel>
        <Card style={styles.credits}>
          {credits.map(({ name, credit }) => (
            <View key={name}>
              <Text variant="strong">{name}</Text>
              <Text variant="detail" tone="quiet">
                {credit}
              </Text>
            </View>
          ))}
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: 8 },
  icon: { width: 76, height: 76, marginBottom: 10, borderRadius: 18 },
  privacy: { paddingBottom: 2 },
  credits: { gap: 14 },
});
