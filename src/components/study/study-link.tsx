import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon, type IconName } from '@/components/ui/icon';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { usePalette } from '@/contexts/theme-context';

type Props = { icon: IconName; title: string; detail: string; onPress: () => void };

export function StudyLink({ icon, title, detail, onPress }: Props): ReactElement {
  const { accentTint } = usePalette();
  return (
    <Touchable label={`${title}, ${detail}`} onPress={onPress}>
      <Card style={styles.card}>
        <View style={[styles.tile, { backgroundColor: accentTint }]}>
          <Icon name={icon} tone="accent" />
        </View>
        <View style={layout.fill}>
          <Text variant="strong">{title}</Text>
          <Text variant="detail" tone="quiet">
            {detail}
          </Text>
        </View>
        <Icon name="chevron-forward" size={18} tone="quiet" />
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 14 },
  tile: { width: 42, height: 42, borderRadius: 10, alignItems: 'center', justifyContent: 'center' },
});
