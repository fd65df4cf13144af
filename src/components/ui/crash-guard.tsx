import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { t } from '@/locales';

import { Button } from './button';
import { Notice } from './notice';

type Props = { onLeave?: () => void; children: ReactNode };

/** Keeps a crash inside one screen or sheet, and offers a way out of it. */
export function CrashGuard({ onLeave, children }: Props): ReactElement {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <Notice icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
          <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
          {onLeave && <Button kind="secondary" label={t('common.back')} onPress={onLeave} />}
        </Notice>
      )}>
      {children}
    </ErrorBoundary>
  );
}
