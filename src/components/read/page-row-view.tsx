import { type ReactElement, memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { isHeadingRow, isPoetryRow } from '@/domain/page-rows';
import type { WordTag } from '@/types/words';

import { HeadingRow } from './heading-row';
import { PoetryRow } from './poetry-row';
import { ProseRow } from './prose-row';
import type { PageMode, RowProps } from './row-props';
import { ScreenReaderRow } from './screen-reader-row';
import { TaggedRow } from './tagged-row';

type Props = RowProps & { mode: PageMode; tags: WordTag[] | undefined };

const MARGIN = 22;
/** About 70 characters. */
const LONGEST_LINE_IN_EMS = 34;

function RowContent({ mode, tags, ...props }: Props): ReactElement {
  if (mode === 'strongs' && props.row.kind !== 'letter')
    return <TaggedRow tags={tags ?? []} {...props} />;
  if (isHeadingRow(props.row)) return <HeadingRow {...props} />;
  if (mode === 'screenReader') return <ScreenReaderRow {...props} />;
  return isPoetryRow(props.row) ? <PoetryRow {...props} /> : <ProseRow {...props} />;
}

function Row(props: Props): ReactElement {
  const { row, type } = props;
  const continuesStanza = row.kind === 'line' || row.kind === 'indent';
  const paddingTop = continuesStanza ? 0 : Math.round(type.fontSize * 0.75);
  return (
    <View
      style={[
        styles.row,
        { paddingTop, maxWidth: type.fontSize * LONGEST_LINE_IN_EMS + 2 * MARGIN },
      ]}>
      <RowContent {...props} />
    </View>
  );
}

// The list rebuilds every row's marks when one verse changes, so they are compared by value.
function looksTheSame({ marks, ...before }: Props, { marks: nextMarks, ...after }: Props): boolean {
  return shallow(before, after) && marks.every((mark, index) => shallow(mark, nextMarks[index]));
}

export const PageRowView = memo(Row, looksTheSame);

const styles = StyleSheet.create({
  row: { width: '100%', alignSelf: 'center', paddingHorizontal: MARGIN },
});
