import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/components/ui/touchable';
import { t } from '@/locales';

import { ProseRow } from './prose-row';
import type { RowProps } from './row-props';

/** A whole verse as one element, since screen readers stop at every span of a paragraph. */
export function ScreenReaderRow(props: RowProps): ReactElement {
  const [{ verse, text }] = props.row.pieces;
  const [{ tint, hasNote }] = props.marks;
  const isHighlighted = tint !== undefined && tint !== 'accentTint';
  const label = [
    t('read.verseWithText', { verse, text }),
    isHighlighted && t('read.highlighted'),
    hasNote && t('read.hasNote'),
  ];
  return (
    <Touchable
      label={label.filter(Boolean).join(' ')}
      onPress={() => props.actions.pressVerse(verse)}>
      <View aria-hidden>
        <ProseRow {...props} />
      </View>
    </Touchable>
  );
}
