import type { ImportResult } from '@/features/notes';
import { t } from '@/locales';

import { causeOf } from './notes-failure';

export type Report = { message: string; isFailure?: boolean } | null;

function failure(cause: string): Report {
  return { message: t('transfer.nothingImported', { cause }), isFailure: true };
}

function reportOf(result: ImportResult): Report {
  if ('cause' in result) {
    if (result.cause === 'cancelled') return null;
    if (result.cause === 'badItem') return failure(t(`transfer.badItem.${result.kind}`, result));
    return failure(t(`transfer.causes.${result.cause}`));
  }
  const { notes, highlights, blank } = result;
  const updated = notes.updated + highlights.updated;
  const added = [
    notes.added > 0 && t('transfer.notes', { count: notes.added }),
    highlights.added > 0 && t('transfer.highlights', { count: highlights.added }),
  ].filter(Boolean);
  const sentences = [
    added.length > 0 && t('transfer.added', { marks: added.join(t('transfer.and')) }),
    updated > 0 && t('transfer.updated', { count: updated }),
    notes.keptBoth > 0 && t('transfer.keptBoth', { count: notes.keptBoth }),
    blank > 0 && t('transfer.blank', { count: blank }),
  ].filter(Boolean);
  return { message: sentences.join(' ') || t('transfer.nothingNew') };
}

/** What to tell the user of an import, which is nothing if they cancelled it. */
export function importReport(importing: Promise<ImportResult>): Promise<Report> {
  return importing.then(reportOf, (error: unknown) => failure(causeOf(error)));
}
