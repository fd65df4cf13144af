import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

type Props = {
  choices: { value: number; text: string; label: string }[];
  columns: number;
  current?: number;
  onChoose: (value: number) => void;
};

export function ChoiceGrid({ choices, columns, current, onChoose }: Props): ReactElement {
  const { accent, card, line } = usePalette();
  return (
    <View style={styles.grid}>
      {choices.map(({ value, text, label }) => {
        const isCurrent = value === current;
        const colours = isCurrent
          ? { backgroundColor: accent, borderColor: accent }
          : { backgroundColor: card, borderColor: line };
        return (
          <Touchable
            key={value}
            label={label}
            aria-selected={isCurrent}
            onPress={() => onChoose(value)}
            style={[styles.cell, { width: `${Math.floor(1000 / columns) / 10}%` }]}>
            <View style={[styles.tile, colours]}>
              <Text
                variant={isCurrent ? 'label' : 'detail'}
                tone={isCurrent ? 'onAccent' : 'text'}
                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
                style={styles.text}>
                {text}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  cell: { padding: 3 },
  tile: {
    flexGrow: 1,
    minHeight: 46,
    justifyContent: 'center',
    padding: 2,
    borderRadius: 8,
    borderWidth: 1,
  },
  text: { textAlign: 'center' },
});
