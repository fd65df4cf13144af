import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, Switch, View } from 'react-native';

import { TransferRows } from '@/components/notes/transfer-rows';
import { TranslationChoices } from '@/components/read/translation-choices';
import { FontSizeCard } from '@/components/settings/font-size-card';
import { ThemeChoices } from '@/components/settings/theme-choices';
import { VoiceCard } from '@/components/settings/voice-card';
import { Card } from '@/components/ui/card';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { SectionLabel } from '@/components/ui/section-label';
import { Text } from '@/components/ui/text';
import { OVERLAY } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { useSetting } from '@/hooks/use-setting';
import { t } from '@/locales';

export function SettingsScreen(): ReactElement {
  const { settings, reading } = useFeatures();
  const navigation = useNavigation();
  const { accent, quiet } = usePalette();
  const defaultTranslation = useSetting('defaultTranslation');
  const analyticsEnabled = useSetting('analyticsEnabled');

  return (
    <Screen level="overTabs" title={t('settings.title')}>
      <ScrollView contentContainerStyle={layout.stack}>
        <FontSizeCard />
        <SectionLabel>{t('settings.theme')}</SectionLabel>
        <ThemeChoices />
        <SectionLabel>{t('settings.defaultTranslation')}</SectionLabel>
        <Card style={styles.rows}>
          <TranslationChoices chosen={defaultTranslation} onChoose={reading.switchTranslation} />
        </Card>
        <SectionLabel>{t('read.readAloud')}</SectionLabel>
        <VoiceCard />
        <SectionLabel>{t('settings.notes')}</SectionLabel>
        <Card style={styles.rows}>
          <TransferRows />
        </Card>
        <SectionLabel>{t('about.privacy')}</SectionLabel>
        <Card style={styles.rows}>
          <Row gap={12} style={styles.usage}>
            <View style={layout.fill}>
              <Text>{t('settings.usage')}</Text>
              <Text variant="detail" tone="quiet">
                {t('settings.usageDetail')}
              </Text>
            </View>
            <Switch
              aria-label={t('settings.usage')}
              value={analyticsEnabled}
              onValueChange={(isOn) => settings.setState({ analyticsEnabled: isOn })}
              trackColor={{ true: accent, false: quiet }}
              thumbColor={OVERLAY.ink}
            />
          </Row>
          <ListRow leadsOn label={t('about.title')} onPress={() => navigation.navigate('About')} />
        </Card>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { paddingVertical: 2, gap: 0 },
  usage: { paddingVertical: 12 },
});
