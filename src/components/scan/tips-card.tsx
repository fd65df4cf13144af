import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/use-announcement';
import { t } from '@/locales';

const TIPS = [
  { name: 'light', icon: 'sunny-outline' },
  { name: 'steady', icon: 'hand-left-outline' },
  { name: 'heading', icon: 'text-outline' },
] as const;

export function TipsCard(): ReactElement {
  useAnnouncement(t('scan.tips.title'));
  return (
    <Card style={layout.shrink}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.tips}>
        <Text role="heading" variant="strong">
          {t('scan.tips.title')}
        </Text>
        {TIPS.map(({ name, icon }) => (
          <Row key={name} gap={12}>
            <Icon name={icon} size={20} tone="accent" />
            <Text variant="detail" style={layout.fill}>
              {t(`scan.tips.${name}`)}
            </Text>
          </Row>
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  tips: { gap: 10 },
});
