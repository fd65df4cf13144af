import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { shallow } from 'zustand/shallow';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { useFeatures } from '@/contexts/features-context';
import { noteProblem } from '@/domain/note-rules';
import { t } from '@/locales';
import type { NoteDraft, NoteTarget } from '@/types/notes';

import { NoteForm } from './note-form';
import { reportUnsavedChange, unavailableMessage } from './notes-failure';

type Props = { target: NoteTarget; saved: NoteDraft; keptDraft: NoteDraft | null };

export function NoteEditor({ target, saved, keptDraft }: Props): ReactElement {
  const { notes } = useFeatures();
  const navigation = useNavigation();
  const [draft, setDraft] = useState(keptDraft ?? saved);
  const [asksToDiscard, setAsksToDiscard] = useState(false);
  const saving = useMutation({ mutationFn: () => notes.saveNote(target, draft) });
  const isChanged = !shallow(draft, saved);
  const isSaved = saving.isSuccess;

  useEffect(() => {
    if (!isSaved) return;
    showToast(t('notes.saved'));
    navigation.goBack();
  }, [isSaved, navigation]);

  useEffect(() => {
    if (isChanged && !isSaved)
      return navigation.addListener('beforeRemove', () => showToast(t('notes.draftKept')));
  }, [isChanged, isSaved, navigation]);

  function change(changes: Partial<NoteDraft>): void {
    const next = { ...draft, ...changes };
    setDraft(next);
    const keeping = shallow(next, saved)
      ? notes.discardDraft(target)
      : notes.keepDraft(target, next);
    keeping.catch(reportUnsavedChange);
  }

  function discard(): void {
    setAsksToDiscard(false);
    change(saved);
  }

  const canSave = noteProblem(draft) === undefined && !saving.isPending && !isSaved;
  const failure = saving.error
    ? `${t('notes.saveFailed')} ${unavailableMessage(saving.error) ?? t('notes.checkSpace')}`
    : undefined;

  return (
    <Screen
      level="overTabs"
      title={t('noteId' in target ? 'notes.edit' : 'notes.add')}
      actions={
        <Button label={t('notes.save')} disabled={!canSave} onPress={() => saving.mutate()} />
      }>
      <NoteForm
        draft={draft}
        failure={failure}
        onChange={change}
        onDiscard={isChanged ? () => setAsksToDiscard(true) : undefined}
      />
      {asksToDiscard && (
        <ConfirmDialog
          title={t('notes.discardTitle')}
          message={t('notes.discardMessage')}
          confirmLabel={t('notes.discard')}
          onConfirm={discard}
          onCancel={() => setAsksToDiscard(false)}
        />
      )}
    </Screen>
  );
}
