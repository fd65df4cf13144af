import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';
import { t } from '@/locales';
import type { Rendering } from '@/types/words';

type Props = {
  renderings: Rendering[];
  chosen: Rendering | undefined;
  onChoose: (rendering: Rendering | undefined) => void;
};

const FIRST_BARS = 4;
const MORE_BARS = 12;

export function RenderingChart({ renderings, chosen, onChoose }: Props): ReactElement {
  const { accent, accentTint } = usePalette();
  const [barCount, setBarCount] = useState(
    Math.max(FIRST_BARS, renderings.findIndex(({ id }) => id === chosen?.id) + 1),
  );
  return (
    <View>
      {renderings.slice(0, barCount).map((rendering) => {
        const { id, label, count } = rendering;
        const isChosen = id === chosen?.id;
        return (
          <Touchable
            key={id}
            role="radio"
            label={t('words.rendering', { label, count })}
            aria-checked={isChosen}
            onPress={() => onChoose(isChosen ? undefined : rendering)}
            style={[styles.row, isChosen && { backgroundColor: accentTint }]}>
            <Text variant="detail" maxFontSizeMultiplier={CONTROL_TEXT_SCALE} style={styles.label}>
              {label}
            </Text>
            <View style={layout.fill}>
              <View
                style={[
                  styles.bar,
                  { width: `${(100 * count) / renderings[0].count}%`, backgroundColor: accent },
                ]}
              />
            </View>
            <Text
              variant="detail"
              tone="quiet"
              maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
              style={styles.count}>
              {t('common.number', { value: count })}
            </Text>
          </Touchable>
        );
      })}
      {renderings.length > barCount && (
        <Chip
          label={t('words.moreRenderings')}
          onPress={() => setBarCount(barCount + MORE_BARS)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    marginHorizontal: -8,
    paddingHorizontal: 8,
    borderRadius: 8,
  },
  label: { width: '34%' },
  bar: { minWidth: 4, height: 10, borderRadius: 5 },
  count: { width: '18%', textAlign: 'right' },
  more: { alignSelf: 'flex-start' },
});
