import { Fragment, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { SectionLabel } from '@/components/ui/section-label';
import { t } from '@/locales';
import type { Book, Testament } from '@/types/bible';

import { ChoiceGrid } from './choice-grid';

type Props = { books: Book[]; current?: number; onChoose: (book: number) => void };

const TESTAMENTS: Testament[] = ['OT', 'NT'];
/** Below this, "Thessalonians" does not fit a third of the screen. */
const WIDTH_FOR_THREE_COLUMNS = 360;

export function BookGrid({ books, current, onChoose }: Props): ReactElement[] {
  const { width, fontScale } = useWindowDimensions();
  const columns = width / fontScale >= WIDTH_FOR_THREE_COLUMNS ? 3 : 2;
  return TESTAMENTS.filter((testament) => books.some((book) => book.testament === testament)).map(
    (testament) => (
      <Fragment key={testament}>
        <SectionLabel>{t(`testaments.${testament}`)}</SectionLabel>
        <ChoiceGrid
          choices={books
            .filter((book) => book.testament === testament)
            .map(({ number, name }) => ({ value: number, text: name, label: name }))}
          columns={columns}
          current={current}
          onChoose={onChoose}
        />
      </Fragment>
    ),
  );
}
