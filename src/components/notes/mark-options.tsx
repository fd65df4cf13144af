import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet';
import { useFeatures } from '@/contexts/features-context';
import { passageLabel } from '@/domain/reference-labels';
import type { ListedMark } from '@/features/notes';
import { t } from '@/locales';
import type { Note } from '@/types/notes';

import { HighlightChoices } from './highlight-choices';
import { reportUnsavedChange } from './notes-failure';

/** Edits a note or highlight, or deletes it after asking. */
export function MarkOptions({
  mark,
  onClose,
}: {
  mark: ListedMark;
  onClose: () => void;
}): ReactElement {
  const { notes } = useFeatures();
  const navigation = useNavigation();
  const [asksToDelete, setAsksToDelete] = useState(false);
  const passage = passageLabel(mark.quote);

  function edit(note: Note): void {
    onClose();
    navigation.navigate('NoteEditor', note);
  }

  function remove(): void {
    onClose();
    const removal = mark.kind === 'note' ? notes.deleteNote(mark.id) : notes.removeHighlight(mark);
    removal.catch(reportUnsavedChange);
  }

  if (asksToDelete) {
    return (
      <ConfirmDialog
        title={t(`notes.deletion.${mark.kind}.title`)}
        message={t(`notes.deletion.${mark.kind}.message`, { passage })}
        confirmLabel={t('notes.delete')}
        onConfirm={remove}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet title={passage} onClose={onClose}>
      {mark.kind === 'note' ? (
        <ListRow isFirst icon="create-outline" label={t('notes.edit')} onPress={() => edit(mark)} />
      ) : (
        <HighlightChoices passage={mark} colour={mark.colour} onDone={onClose} />
      )}
      <ListRow
        icon="trash-outline"
        label={t(`notes.deletion.${mark.kind}.action`)}
        onPress={() => setAsksToDelete(true)}
      />
    </Sheet>
  );
}
