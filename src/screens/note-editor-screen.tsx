import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { NoteEditor } from '@/components/notes/note-editor';
import { Loaded } from '@/components/ui/loaded';
import { useFeatures } from '@/contexts/features-context';
import { firstVerseOf } from '@/domain/passages';
import type { RootRoutes } from '@/types/navigation';

export function NoteEditorScreen({
  route,
}: NativeStackScreenProps<RootRoutes, 'NoteEditor'>): ReactElement {
  const { notes } = useFeatures();
  const { id, book, chapter, verseStart, verseEnd, text } = { id: '', text: '', ...route.params };
  const saved = { book, chapter, verseStart, verseEnd, text };
  const target = id ? { noteId: id } : firstVerseOf(saved);
  const query = useQuery({
    queryKey: ['draft', route.key],
    queryFn: () => notes.loadDraft(target),
  });
  return (
    <Loaded query={query}>
      {(keptDraft) => <NoteEditor target={target} saved={saved} keptDraft={keptDraft} />}
    </Loaded>
  );
}
