import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useFeatures } from '@/contexts/features-context';
import { passageLabel } from '@/domain/reference-labels';
import type { ListedMark } from '@/features/notes';
import { t } from '@/locales';
import type { HighlightColour, HighlightRun, Note } from '@/types/notes';

import { ColourChoices } from './colour-choices';
import { reportUnsavedChange } from './notes-failure';

type Props = { mark: ListedMark; onClose: () => void };

/** Edits a note or highlight, or deletes it after asking. */
export function MarkOptions({ mark, onClose }: Props): ReactElement {
  const { notes } = useFeatures();
  const navigation = useNavigation();
  const [asksToDelete, setAsksToDelete] = useState(false);
  const passage = passageLabel(mark.quote);

  function edit(note: Note): void {
    onClose();
    navigation.navigate('NoteEditor', note);
  }

  function recolour(run: HighlightRun, colour: HighlightColour): void {
    onClose();
    notes.setHighlight(run, colour).catch(reportUnsavedChange);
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
        <Row wraps spreads style={styles.colours}>
          <Text>{t('notes.highlight')}</Text>
          <ColourChoices
            size={40}
            chosen={mark.colour}
            onChoose={(colour) => recolour(mark, colour)}
          />
        </Row>
      )}
      <ListRow
        icon="trash-outline"
        label={t(`notes.deletion.${mark.kind}.action`)}
        onPress={() => setAsksToDelete(true)}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  colours: { paddingBottom: 8 },
});
