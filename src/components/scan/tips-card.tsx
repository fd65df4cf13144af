import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { t } from '@/locales';

import { AdviceCard } from './advice-card';

const TIPS = [
  { name: 'light', icon: 'sunny-outline' },
  { name: 'steady', icon: 'hand-left-outline' },
  { name: 'heading', icon: 'text-outline' },
  { name: 'upright', icon: 'phone-portrait-outline' },
] as const;

export function TipsCard(): ReactElement {
  return (
    <AdviceCard title={t('scan.tips.title')}>
      {TIPS.map(({ name, icon }) => (
        <Row key={name} gap={12}>
          <Icon name={icon} size={20} tone="accent" />
          <Text variant="detail" style={layout.fill}>
            {t(`scan.tips.${name}`)}
          </Text>
        </Row>
      ))}
    </AdviceCard>
  );
}
