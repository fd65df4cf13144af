import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AnnouncedText } from '@/components/ui/announced-text';
import { ListRow } from '@/components/ui/list-row';
import { useFeatures } from '@/contexts/features-context';
import type { ImportResult } from '@/features/notes';
import { t } from '@/locales';

import { unavailableMessage } from './notes-failure';

type Report = { message: string; isFailure?: boolean } | null;

function importReport(result: ImportResult): Report {
  if ('cause' in result) {
    if (result.cause === 'cancelled') return null;
    const cause =
      result.cause === 'badItem'
        ? t(`transfer.badItem.${result.kind}`, result)
        : t(`transfer.causes.${result.cause}`);
    return { message: t('transfer.nothingImported', { cause }), isFailure: true };
  }
  const { notes, highlights } = result;
  const updated = notes.updated + highlights.updated;
  if (notes.added + highlights.added + updated === 0) return { message: t('transfer.nothingNew') };
  const added = t('transfer.added', {
    notes: t('transfer.notes', { count: notes.added }),
    highlights: t('transfer.highlights', { count: highlights.added }),
  });
  return { message: updated > 0 ? `${added} ${t('transfer.updated', { count: updated })}` : added };
}

/** Export and import. What happened stays on the screen, since a toast could be missed. */
export function TransferRows(): ReactElement {
  const { notes } = useFeatures();
  const transfer = useMutation({
    mutationFn: (run: () => Promise<Report>) => run(),
  });

  function exportAll(): Promise<Report> {
    return notes.exportMarks().then(
      (result) =>
        result === 'nothingToExport' ? { message: t('transfer.nothingToExport') } : null,
      (error: unknown) => ({
        message: unavailableMessage(error) ?? t('transfer.exportFailed'),
        isFailure: true,
      }),
    );
  }

  const importAll = (): Promise<Report> => notes.importMarks().then(importReport);
  const report: Report | undefined = transfer.isPending
    ? { message: t('transfer.working') }
    : transfer.data;

  return (
    <>
      <ListRow
        isFirst
        icon="share-outline"
        label={t('transfer.export')}
        detail={t('transfer.exportDetail')}
        disabled={transfer.isPending}
        onPress={() => transfer.mutate(exportAll)}
      />
      <ListRow
        icon="download-outline"
        label={t('transfer.import')}
        detail={t('transfer.importDetail')}
        disabled={transfer.isPending}
        onPress={() => transfer.mutate(importAll)}
      />
      {report && (
        <AnnouncedText
          variant="label"
          tone={report.isFailure ? 'danger' : 'good'}
          style={styles.report}>
          {report.message}
        </AnnouncedText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  report: { paddingBottom: 14 },
});
