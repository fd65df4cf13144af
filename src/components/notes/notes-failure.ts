import { showToast } from '@/components/ui/toast';
import { NotesUnavailableError } from '@/features/notes';
import { t } from '@/locales';

/** Why the notes could not be reached, when that is what went wrong. */
export function unavailableMessage(error: unknown): string | undefined {
  return error instanceof NotesUnavailableError
    ? t(`notes.unavailable.${error.reason}`)
    : undefined;
}

export function reportUnsavedChange(error: unknown): void {
  showToast(unavailableMessage(error) ?? t('common.notSaved'));
}
