import type { ReactElement } from 'react';

import { CrashGuard } from '@/components/ui/crash-guard';

type Layout = { route: { name: string }; navigation: { goBack(): void }; children: ReactElement };

/** Every navigator's `screenLayout`, so that a crash in one screen leaves the others working. */
export function guardScreen({ route, navigation, children }: Layout): ReactElement {
  const isFirstScreen = route.name === 'Tabs' || route.name === 'Read';
  return (
    <CrashGuard onLeave={isFirstScreen ? undefined : () => navigation.goBack()}>
      {children}
    </CrashGuard>
  );
}
