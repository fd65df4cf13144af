import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Loaded } from '@/components/ui/loaded';
import { Notice } from '@/components/ui/notice';
import { NotesUnavailableError } from '@/features/notes';
import { t } from '@/locales';

import { causeOf } from './notes-failure';
import { SetAsideButton } from './set-aside-button';

/** As `Loaded`, but a fault in the notes file is named, and has its way out. */
export function NotesLoaded<Data>(props: ComponentProps<typeof Loaded<Data>>): ReactElement {
  const { error, refetch } = props.query;
  if (!(error instanceof NotesUnavailableError)) return <Loaded {...props} />;
  return (
    <Notice icon="alert-circle-outline" title={t('notes.unavailable')} message={causeOf(error)}>
      <SetAsideButton />
      <Button kind="secondary" label={t('common.retry')} onPress={() => refetch()} />
    </Notice>
  );
}
