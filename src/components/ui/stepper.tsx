import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { t } from '@/locales';

import { IconButton } from './icon-button';
import { Row } from './row';
import { Text } from './text';

type Props = {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
};

export function Stepper({ label, value, min, max, onChange }: Props): ReactElement {
  function stepTo(next: number): void {
    onChange(next);
    AccessibilityInfo.announceForAccessibility(String(next));
  }

  return (
    <Row wraps spreads>
      <Text>{label}</Text>
      <Row gap={4}>
        <IconButton
          repeats
          icon="remove"
          tone="accent"
          fill="accentTint"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => stepTo(value - 1)}
        />
        <Text variant="strong" style={styles.value}>
          {value}
        </Text>
        <IconButton
          repeats
          icon="add"
          tone="accent"
          fill="accentTint"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => stepTo(value + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 40, textAlign: 'center' },
});
