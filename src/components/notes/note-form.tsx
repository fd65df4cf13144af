import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AnnouncedText } from '@/components/ui/announced-text';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { layout } from '@/components/ui/layout';
import { QuotedPassage } from '@/components/ui/quoted-passage';
import { Row } from '@/components/ui/row';
import { TextField } from '@/components/ui/text-field';
import { useFeatures } from '@/contexts/features-context';
import { isBlank } from '@/domain/note-rules';
import { passageLabel } from '@/domain/reference-labels';
import type { OpenNote } from '@/features/notes';
import { useExcerptType } from '@/hooks/use-book-type';
import { t } from '@/locales';
import type { TranslatedPassage } from '@/types/notes';

import { RangeSheet } from './range-sheet';
import { SetAsideButton } from './set-aside-button';

function NoteVerses({ passage }: { passage: TranslatedPassage }): ReactElement | undefined {
  const { notes } = useFeatures();
  const excerptType = useExcerptType();
  const { data: quote } = useQuery({
    queryKey: ['quote', passage],
    queryFn: () => notes.loadQuote(passage),
    placeholderData: keepPreviousData,
  });
  return quote && <QuotedPassage passage={quote} {...quote} textStyle={excerptType} />;
}

type Props = {
  note: OpenNote;
  isNew: boolean;
  /** The note's verses, as they are shown. */
  passage: TranslatedPassage;
  failure: string | undefined;
  onDelete: () => void;
};

export function NoteForm({ note, isNew, passage, failure, onDelete }: Props): ReactElement {
  const text = useStore(note.store, ({ content }) => content.text);
  const isChanged = useStore(note.store, (state) => state.isChanged);
  const [question, setQuestion] = useState<'range' | 'discard' | 'delete'>();
  const dismiss = (): void => setQuestion(undefined);
  const isEmpty = isBlank(text);
  const alert = failure ?? (isEmpty && !isNew ? t('notes.emptied') : undefined);

  return (
    <View style={[layout.fill, layout.gutters, styles.form]}>
      <ScrollView keyboardDismissMode="on-drag" style={styles.verses}>
        <NoteVerses passage={passage} />
      </ScrollView>
      <Row>
        <Row wraps style={layout.fill}>
          <Chip
            icon="resize-outline"
            text={t('notes.verses')}
            label={t('notes.changeVerses')}
            onPress={() => setQuestion('range')}
          />
          {isChanged && (
            <Chip label={t('notes.discarding.action')} onPress={() => setQuestion('discard')} />
          )}
        </Row>
        <IconButton
          icon="trash-outline"
          tone="quiet"
          label={t('notes.deletion.note.action')}
          disabled={isNew && isEmpty}
          onPress={() => setQuestion('delete')}
        />
      </Row>
      {alert ? (
        <AnnouncedText variant="detail" tone={failure ? 'danger' : 'quiet'}>
          {alert}
        </AnnouncedText>
      ) : null}
      {failure ? <SetAsideButton onDone={() => note.change({})} /> : null}
      <Card style={styles.paper}>
        <TextField
          multiline
          autoFocus
          label={t('notes.field')}
          placeholder={t('notes.placeholder')}
          value={text}
          onChangeText={(typed) => note.change({ text: typed })}
          style={styles.field}
        />
      </Card>
      {question === 'range' && (
        <RangeSheet passage={passage} onChange={note.change} onClose={dismiss} />
      )}
      {question === 'discard' && (
        <ConfirmDialog
          title={t('notes.discarding.title')}
          message={t(isNew ? 'notes.discarding.newNote' : 'notes.discarding.message')}
          confirmLabel={t('notes.discard')}
          onConfirm={() => {
            dismiss();
            void note.discardChanges();
          }}
          onCancel={dismiss}
        />
      )}
      {question === 'delete' && (
        <ConfirmDialog
          title={t('notes.deletion.note.title')}
          message={t('notes.deletion.note.message', { passage: passageLabel(passage) })}
          confirmLabel={t('notes.delete')}
          onConfirm={() => {
            dismiss();
            onDelete();
          }}
          onCancel={dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 6, paddingTop: 4, paddingBottom: 12 },
  verses: { flexGrow: 0, maxHeight: '28%' },
  // With the keyboard up on a small phone, the verses give way before the field does.
  paper: { flex: 1, minHeight: 100, padding: 0 },
  field: { padding: 14, paddingTop: 14, lineHeight: 24, verticalAlign: 'top' },
});
