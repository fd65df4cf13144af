import type { ReactNode } from 'react';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { SIZES } from '@/constants/theme';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { t } from '@/locales';

type Props = {
  /** For a gate that has no padding or scrolling around it. */
  isInset?: boolean;
  children: ReactNode;
};

/** Shows its children once the app is bought, and until then the card that unlocks them. */
export function UnlockGate({ isInset, children }: Props): ReactNode {
  const { unlock } = useFeatures();
  const { status } = useStore(unlock.store);
  const { accent } = usePalette();
  if (status === 'unlocked') return children;

  async function ask(request: 'buy' | 'restore'): Promise<void> {
    const outcome = await unlock[request]();
    if (outcome === 'failed') showToast(t('unlock.failed'));
    if (outcome === 'locked') showToast(t(`unlock.stillLocked.${request}`));
  }

  const card = (
    <Card style={styles.card}>
      <Row>
        <Icon name="lock-closed" size={18} tone="accent" />
        <Text role="heading" variant="heading" style={layout.shrink}>
          {t('unlock.title')}
        </Text>
      </Row>
      <Text tone="quiet">{t(status === 'slow' ? 'unlock.slow' : 'unlock.message')}</Text>
      {status === 'waiting' ? (
        <ActivityIndicator color={accent} aria-label={t('unlock.waiting')} style={styles.spinner} />
      ) : (
        <ButtonRow>
          <Button kind="secondary" label={t('unlock.restore')} onPress={() => ask('restore')} />
          <Button label={t('unlock.buy')} onPress={() => ask('buy')} />
        </ButtonRow>
      )}
    </Card>
  );
  return isInset ? (
    <ScrollView contentContainerStyle={[layout.stack, layout.belowField]}>{card}</ScrollView>
  ) : (
    card
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  spinner: { height: SIZES.touch },
});
