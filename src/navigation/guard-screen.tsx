import type { ReactElement } from 'react';

import { CrashGuard } from '@/components/ui/crash-guard';

type Layout = { navigation: { canGoBack(): boolean; goBack(): void }; children: ReactElement };

/** Every navigator's `screenLayout`, so that a crash in one screen leaves the others working. */
export function guardScreen({ navigation, children }: Layout): ReactElement {
  return (
    <CrashGuard onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
      {children}
    </CrashGuard>
  );
}
