import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { AnnouncedText } from '@/components/ui/announced-text';
import { layout } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { Row } from '@/components/ui/row';
import { useFeatures } from '@/contexts/features-context';
import { usePalette } from '@/contexts/theme-context';
import { type Notes, NotesUnavailableError } from '@/features/notes';
import { t } from '@/locales';
import { logError } from '@/log';

import { type Report, importReport } from './import-report';
import { causeOf } from './notes-failure';
import { SetAsideButton } from './set-aside-button';

async function exportReport(notes: Notes): Promise<Report> {
  try {
    const result = await notes.exportMarks();
    return result === 'nothingToExport' ? { message: t('transfer.nothingToExport') } : null;
  } catch (error) {
    if (error instanceof NotesUnavailableError) return { message: causeOf(error), isFailure: true };
    logError(error);
    return { message: t('transfer.exportFailed'), isFailure: true };
  }
}

/** Export and import. What happened stays on the screen, since a toast could be missed. */
export function TransferRows(): ReactElement {
  const { notes } = useFeatures();
  const { accent } = usePalette();
  const {
    mutate,
    reset,
    isPending,
    variables,
    data: report,
  } = useMutation({
    mutationFn: (way: 'exporting' | 'importing') =>
      way === 'exporting' ? exportReport(notes) : importReport(notes.importMarks()),
  });

  return (
    <>
      <ListRow
        isFirst
        icon="share-outline"
        label={t('transfer.export')}
        detail={t('transfer.exportDetail')}
        disabled={isPending}
        onPress={() => mutate('exporting')}
      />
      <ListRow
        icon="download-outline"
        label={t('transfer.import')}
        detail={t('transfer.importDetail')}
        disabled={isPending}
        onPress={() => mutate('importing')}
      />
      {isPending && (
        <Row style={styles.report}>
          <ActivityIndicator aria-hidden color={accent} />
          <AnnouncedText variant="label" tone="quiet" style={layout.shrink}>
            {t(`transfer.${variables}`)}
          </AnnouncedText>
        </Row>
      )}
      {report && (
        <AnnouncedText
          variant="label"
          tone={report.isFailure ? 'danger' : 'good'}
          style={styles.report}>
          {report.message}
        </AnnouncedText>
      )}
      <SetAsideButton style={styles.report} onDone={reset} />
    </>
  );
}

const styles = StyleSheet.create({
  report: { marginBottom: 14 },
});
