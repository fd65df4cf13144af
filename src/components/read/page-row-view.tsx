import { type ReactElement, memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { isHeadingRow, isPoetryRow } from '@/domain/page-rows';
import type { WordTag } from '@/types/words';

import { HeadingRow } from './heading-row';
import { pageColumnStyle } from './page-styles';
import { PoetryRow } from './poetry-row';
import { ProseRow } from './prose-row';
import type { PageMode, RowProps } from './row-props';
import { ScreenReaderRow } from './screen-reader-row';
import { TaggedRow } from './tagged-row';

type Props = RowProps & { mode: PageMode; tags: WordTag[] | undefined };

function RowContent({ mode, tags, ...props }: Props): ReactElement {
  if (mode === 'strongs' && props.row.kind !== 'letter')
    return <TaggedRow tags={tags ?? []} {...props} />;
  if (isHeadingRow(props.row)) return <HeadingRow {...props} />;
  if (mode === 'screenReader') return <ScreenReaderRow {...props} />;
  return isPoetryRow(props.row) ? <PoetryRow {...props} /> : <ProseRow {...props} />;
}

function Row(props: Props): ReactElement {
  const { row, type } = props;
  const continuesStanza = isPoetryRow(row) && row.kind !== 'stanza';
  const paddingTop = continuesStanza ? 0 : Math.round(type.fontSize * 0.75);
  return (
    <View style={[pageColumnStyle(type), { paddingTop }]}>
      <RowContent {...props} />
    </View>
  );
}

// The page rebuilds every row's marks when one verse changes, so they are compared by value.
function looksTheSame({ marks, ...before }: Props, { marks: nextMarks, ...after }: Props): boolean {
  return shallow(before, after) && marks.every((mark, index) => shallow(mark, nextMarks[index]));
}

export const PageRowView = memo(Row, looksTheSame);
