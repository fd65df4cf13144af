import type { ReactElement } from 'react';

import { t } from '@/locales';
import { DiskFullError } from '@/types/disk-full-error';

import { Button } from './button';
import { Notice } from './notice';

type Props = { error: unknown; onRetry: () => void };

export function FailureNotice({ error, onRetry }: Props): ReactElement {
  const cause = error instanceof DiskFullError ? 'diskFull' : 'unknown';
  return (
    <Notice
      icon="alert-circle-outline"
      title={t(`failure.${cause}.title`)}
      message={t(`failure.${cause}.message`)}>
      <Button label={t('common.retry')} onPress={onRetry} />
    </Notice>
  );
}
