import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { verseOf } from '@/domain/passages';
import { t } from '@/locales';

import { ProseRow } from './prose-row';
import type { RowProps } from './row-props';

/** A whole verse as one element, since screen readers stop at every span of a paragraph. */
export function ScreenReaderRow(props: RowProps): ReactElement {
  const [{ verse, text, start, end }] = props.row.pieces;
  const [{ tint, isSelected, hasNote }] = props.marks;
  const isHighlighted = tint !== undefined && tint !== 'accentTint';
  const label = [
    t('read.verseWithText', { verse, text: text.slice(start, end) }),
    isHighlighted && t('read.highlighted'),
    hasNote && t('read.hasNote'),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(' ')}
      aria-selected={isSelected}
      onPress={() => props.actions.pressVerse(verseOf(props.chapter, verse))}>
      <View aria-hidden>
        <ProseRow {...props} />
      </View>
    </Touchable>
  );
}
