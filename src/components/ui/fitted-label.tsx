import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CONTROL_TEXT_SCALE, TYPE } from '@/constants/theme';

import { layout } from './layout';
import { Text } from './text';

type Props = { text: string; width: number; variant: 'heading' | 'label' };

/** A little over the average width of a character in the controls' face. */
const CHARACTER_EMS = 0.6;
const SMALLEST_SIZE = 10;

function longestOf(lines: string[]): number {
  return Math.max(...lines.map(({ length }) => length));
}

/** The text broken in two, as evenly as its spaces allow. */
function evenHalves(text: string): string[] {
  return [...text.matchAll(/ /g)]
    .map(({ index }) => [text.slice(0, index), text.slice(index + 1)])
    .reduce((best, halves) => (longestOf(halves) <= longestOf(best) ? halves : best), [text]);
}

/** A reference in a toolbar. It takes two lines, and then shrinks, rather than lose its numbers. */
export function FittedLabel({ text, width, variant }: Props): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, CONTROL_TEXT_SCALE);
  const sizeToFit = (lines: string[], largest: number): number =>
    Math.min(largest * scale, width / (CHARACTER_EMS * longestOf(lines)));
  const halves = evenHalves(text);
  const onOneLine = sizeToFit([text], TYPE[variant].fontSize);
  const onTwoLines = sizeToFit(halves, TYPE.label.fontSize);
  const fontSize = Math.max(onOneLine, onTwoLines, SMALLEST_SIZE);
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      style={[layout.shrink, { fontSize, lineHeight: fontSize * 1.3 }]}>
      {onTwoLines > onOneLine ? halves.join('\n') : text}
    </Text>
  );
}
