import { showToast } from '@/components/ui/toast';
import { NotesUnavailableError } from '@/features/notes';
import { t } from '@/locales';

/** Why the notes could not be read or written. */
export function causeOf(error: unknown): string {
  return t(`notes.causes.${error instanceof NotesUnavailableError ? error.reason : 'unknown'}`);
}

export function reportUnsavedChange(error: unknown): void {
  const message = t('notes.changeFailed', { cause: causeOf(error) });
  const isDamaged = error instanceof NotesUnavailableError && error.reason === 'damaged';
  showToast(isDamaged ? `${message} ${t('notes.seeSettings')}` : message);
}
