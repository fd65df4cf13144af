import { useNavigation } from '@react-navigation/native';
import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';

import { HighlightChoices } from '@/components/notes/highlight-choices';
import { reportUnsavedChange } from '@/components/notes/notes-failure';
import { ListRow } from '@/components/ui/list-row';
import { Loaded } from '@/components/ui/loaded';
import { Sheet } from '@/components/ui/sheet';
import { showToast } from '@/components/ui/toast';
import { useFeatures } from '@/contexts/features-context';
import { copiedVerse } from '@/domain/copied-verse';
import { passageOf } from '@/domain/passages';
import { passageLabel, verseLabel } from '@/domain/reference-labels';
import { nearestVerse } from '@/domain/verse-numbering';
import { useChapter } from '@/hooks/use-chapter';
import { useChapterMarks } from '@/hooks/use-chapter-marks';
import { t } from '@/locales';
import type { Chapter, ReadingPosition } from '@/types/bible';
import type { Note } from '@/types/notes';

type Props = { position: ReadingPosition; onCommentary: () => void; onClose: () => void };

function VerseActions({
  chapter,
  position,
  onCommentary,
  onClose,
}: Props & { chapter: Chapter }): ReactElement {
  const { notes } = useFeatures();
  const navigation = useNavigation();
  const { colourOf, notesOn } = useChapterMarks(chapter);
  const colour = colourOf(position.verse);
  const passage = { ...passageOf(position), translationId: position.translationId };

  function removeHighlight(): void {
    onClose();
    notes.removeHighlight(passage).catch(reportUnsavedChange);
  }

  function write(note?: Note): void {
    onClose();
    navigation.navigate('NoteEditor', note ?? passage);
  }

  async function copy(): Promise<void> {
    onClose();
    const { text } = nearestVerse(chapter.verses, position.verse);
    const isCopied = await setStringAsync(copiedVerse(position, text));
    showToast(t(isCopied ? 'read.copied' : 'read.notCopied', { place: verseLabel(position) }));
  }

  return (
    <>
      <HighlightChoices passage={passage} colour={colour} onDone={onClose} />
      {colour && (
        <ListRow
          icon="close-circle-outline"
          label={t('notes.removeHighlight')}
          onPress={removeHighlight}
        />
      )}
      {notesOn(position.verse).map((note) => (
        <ListRow
          key={note.id}
          leadsOn
          icon="document-text"
          label={note.text}
          detail={t('notes.noteOn', { passage: passageLabel(note) })}
          onPress={() => write(note)}
        />
      ))}
      <ListRow icon="create-outline" label={t('notes.add')} onPress={() => write()} />
      <ListRow icon="copy-outline" label={t('read.copy')} onPress={copy} />
      <ListRow icon="reader-outline" label={t('commentary.title')} onPress={onCommentary} />
    </>
  );
}

export function VerseSheet(props: Props): ReactElement {
  const { position, onClose } = props;
  const query = useChapter(position.translationId, position);
  return (
    <Sheet title={verseLabel(position)} onClose={onClose}>
      <Loaded query={query}>{(chapter) => <VerseActions chapter={chapter} {...props} />}</Loaded>
    </Sheet>
  );
}
