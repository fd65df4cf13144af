import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { CONTROL_TEXT_SCALE, TYPE } from '@/constants/theme';

import { layout } from './layout';
import { Text } from './text';

type Props = { text: string; width: number; variant: 'heading' | 'label' };

/** A little over the average width of a character in the controls' face. */
const CHARACTER_EMS = 0.6;
const SMALLEST_SIZE = 10;

/** The characters in the longer line, when the text is broken in two as evenly as its spaces allow. */
function longerHalf(text: string): number {
  return Math.min(
    text.length,
    ...[...text.matchAll(/ /g)].map(({ index }) => Math.max(index, text.length - index - 1)),
  );
}

/** A reference in a toolbar. It takes two lines, and then shrinks, rather than lose its numbers. */
export function FittedLabel({ text, width, variant }: Props): ReactElement {
  const scale = Math.min(useWindowDimensions().fontScale, CONTROL_TEXT_SCALE);
  const onOneLine = Math.min(TYPE[variant].fontSize * scale, width / (CHARACTER_EMS * text.length));
  const onTwoLines = Math.min(
    TYPE.label.fontSize * scale,
    width / (CHARACTER_EMS * longerHalf(text)),
  );
  const fontSize = Math.max(onOneLine, onTwoLines, SMALLEST_SIZE);
  return (
    <Text
      variant={variant}
      allowFontScaling={false}
      style={[layout.shrink, { fontSize, lineHeight: fontSize * 1.3 }]}>
      {text}
    </Text>
  );
}
