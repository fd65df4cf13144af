import type { ReactElement } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { CONTROL_TEXT_SCALE } from '@/constants/theme';
import { usePalette } from '@/contexts/theme-context';

/** The choice to open at. `onOffset` is told how far to scroll from the grid's top to show it. */
export type Opening = { value?: number; onOffset: (y: number) => void };

const ROWS_ABOVE_OPENING = 3;

type Props = {
  choices: { value: number; text: string; label: string }[];
  columns: number;
  current?: number;
  opening?: Opening;
  onChoose: (value: number) => void;
};

export function ChoiceGrid({ choices, columns, current, opening, onChoose }: Props): ReactElement {
  const { accent, card, line } = usePalette();

  function reportOffset({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    opening?.onOffset(Math.max(layout.y - ROWS_ABOVE_OPENING * layout.height, 0));
  }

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
            onLayout={value === opening?.value ? reportOffset : undefined}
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
