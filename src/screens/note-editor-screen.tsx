import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { NoteForm } from '@/components/notes/note-form';
import { causeOf, reportUnsavedChange } from '@/components/notes/notes-failure';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Screen } from '@/components/ui/screen';
import { showToast } from '@/components/ui/toast';
import { MAX_NOTE_LENGTH } from '@/constants/notes';
import { useFeatures } from '@/contexts/features-context';
import { printedPassage } from '@/domain/mark-verses';
import { excessOf, isBlank } from '@/domain/note-rules';
import { passageLabel } from '@/domain/reference-labels';
import { useHeldExit } from '@/hooks/use-held-exit';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { RootRoutes } from '@/types/navigation';

type Props = NativeStackScreenProps<RootRoutes, 'NoteEditor'>;

/** Why what the editor holds is not on the disk, if it cannot be. */
function whyUnsaved(excess: number, error: unknown): string | undefined {
  const limit = { most: MAX_NOTE_LENGTH, excess };
  if (excess > 0) return t(excess === Infinity ? 'notes.farTooLong' : 'notes.tooLong', limit);
  return error ? t('notes.saveFailed', { cause: causeOf(error) }) : undefined;
}

export function NoteEditorScreen({ route, navigation }: Props): ReactElement {
  const { notes } = useFeatures();
  const [note] = useState(() => notes.openNote(route.params));
  const { content, isChanged, pending, error } = useStore(note.store);
  const [isGivenUp, setIsGivenUp] = useState(false);
  const passage = printedPassage(useTranslationId(), content);
  const isEmpty = isBlank(content.text);
  const excess = excessOf(content.text);
  const failure = isGivenUp ? undefined : whyUnsaved(excess, error);
  const exit = useHeldExit(pending > 0 || failure !== undefined);

  const onLeft = useEffectEvent(() => {
    note.close();
    if (isChanged && !isEmpty && !failure && !isGivenUp) showToast(t('notes.saved'));
  });
  useEffect(() => () => onLeft(), []);

  function save(): void {
    if (error) void note.change({});
    navigation.goBack();
  }

  function remove(): void {
    note.remove().then(() => {
      setIsGivenUp(true);
      if (navigation.isFocused()) navigation.goBack();
    }, reportUnsavedChange);
  }

  return (
    <Screen
      level="overTabs"
      title={passageLabel(passage)}
      actions={
        <Button
          label={t(exit.isWaiting && pending > 0 ? 'notes.saving' : 'notes.save')}
          disabled={isEmpty || excess > 0 || exit.isWaiting}
          onPress={save}
        />
      }>
      <NoteForm
        note={note}
        isNew={!('id' in route.params)}
        passage={passage}
        failure={failure}
        onDelete={remove}
      />
      {exit.isWaiting && pending === 0 && failure && (
        <ConfirmDialog
          title={t('notes.leaving.title')}
          message={t('notes.leaving.message', { failure })}
          confirmLabel={t('notes.leaving.action')}
          onConfirm={() => setIsGivenUp(true)}
          onCancel={exit.stay}
        />
      )}
    </Screen>
  );
}
