import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { layout } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { t } from '@/locales';

export function PrivacyScreen(): ReactElement {
  return (
    <Screen level="overTabs" surface="card" title={t('privacy.title')}>
      <ScrollView contentContainerStyle={layout.stack}>
        <Text>{t('privacy.summary')}</Text>
        {t('privacy.sections', { returnObjects: true }).map(({ heading, text }) => (
          <View key={heading} style={styles.section}>
            <Text role="heading" variant="strong">
              {heading}
            </Text>
            <Text>{text}</Text>
          </View>
        ))}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  section: { gap: 4, marginTop: 8 },
});
