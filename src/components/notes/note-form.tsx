import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { layout } from '@/components/ui/layout';
import { QuotedPassage } from '@/components/ui/quoted-passage';
import { Row } from '@/components/ui/row';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { MAX_NOTE_LENGTH } from '@/constants/notes';
import { useFeatures } from '@/contexts/features-context';
import { noteLength, noteProblem } from '@/domain/note-rules';
import { passageLabel } from '@/domain/reference-labels';
import { lastVerseOf } from '@/domain/verse-numbering';
import { useTranslationId } from '@/hooks/use-translation-id';
import { t } from '@/locales';
import type { Passage } from '@/types/bible';
import type { NoteDraft } from '@/types/notes';

function NoteVerses({ passage }: { passage: Passage }): ReactElement | undefined {
  const { notes } = useFeatures();
  const translationId = useTranslationId();
  const { data } = useQuery({
    queryKey: ['quote', translationId, passageLabel(passage)],
    queryFn: () => notes.loadQuote(translationId, passage),
    placeholderData: keepPreviousData,
  });
  return data && <QuotedPassage passage={passage} {...data} />;
}

type Props = {
  draft: NoteDraft;
  failure: string | undefined;
  onChange: (changes: Partial<NoteDraft>) => void;
  /** Given while there are unsaved changes. */
  onDiscard: (() => void) | undefined;
};

export function NoteForm({ draft, failure, onChange, onDiscard }: Props): ReactElement {
  const [showsRange, setShowsRange] = useState(false);
  const isTooLong = noteProblem(draft) === 'tooLong';
  const alert = isTooLong
    ? t('notes.tooLong', { most: MAX_NOTE_LENGTH, over: noteLength(draft.text) - MAX_NOTE_LENGTH })
    : failure;

  return (
    <View style={[layout.fill, layout.gutters, styles.form]}>
      <ScrollView style={styles.verses} onScrollBeginDrag={() => Keyboard.dismiss()}>
        <NoteVerses passage={draft} />
      </ScrollView>
      <Row wraps spreads>
        <Chip
          icon="resize-outline"
          label={t('notes.changeVerses')}
          onPress={() => setShowsRange(true)}
        />
        {onDiscard && <Chip label={t('notes.discardDraft')} onPress={onDiscard} />}
      </Row>
      {alert ? (
        <AnnouncedText variant="detail" tone="danger">
          {alert}
        </AnnouncedText>
      ) : null}
      <Card style={styles.paper}>
        <TextField
          multiline
          autoFocus
          label={t('notes.field')}
          value={draft.text}
          onChangeText={(text) => onChange({ text })}
          style={styles.field}
        />
      </Card>
      {showsRange && (
        <Sheet title={passageLabel(draft)} onClose={() => setShowsRange(false)}>
          <Card>
            <Stepper
              label={t('notes.firstVerse')}
              value={draft.verseStart}
              min={1}
              max={draft.verseEnd}
              onChange={(verseStart) => onChange({ verseStart })}
            />
            <Stepper
              label={t('notes.lastVerse')}
              value={draft.verseEnd}
              min={draft.verseStart}
              max={lastVerseOf(draft)}
              onChange={(verseEnd) => onChange({ verseEnd })}
            />
          </Card>
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 6, paddingTop: 4, paddingBottom: 12 },
  verses: { flexGrow: 0, maxHeight: '28%' },
  paper: { flex: 1, padding: 0 },
  field: { padding: 14, paddingTop: 14, lineHeight: 24, verticalAlign: 'top' },
});
