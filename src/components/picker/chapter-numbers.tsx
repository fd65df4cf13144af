import type { ReactElement } from 'react';

import { CHAPTERS } from '@/domain/chapters';
import { chapterLabel } from '@/domain/reference-labels';

import { ChoiceGrid, type Opening } from './choice-grid';

type Props = {
  book: number;
  current?: number;
  opening?: Opening;
  onChoose: (chapter: number) => void;
};

export function ChapterNumbers({ book, ...grid }: Props): ReactElement {
  const choices = CHAPTERS.filter((ref) => ref.book === book).map((ref) => ({
    value: ref.chapter,
    text: String(ref.chapter),
    label: chapterLabel(ref),
  }));
  return <ChoiceGrid choices={choices} columns={6} {...grid} />;
}
