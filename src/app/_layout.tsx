import type { ReactNode } from 'react';

import { GuardedRoutes } from '@/components/shell/GuardedRoutes';
import { ClientProvider } from '@/state/ClientProvider';

export { CrashScreen as ErrorBoundary } from '@/components/shell/DeadEnds';

export default function RootLayout(): ReactNode {
  return (
    <ClientProvider>
      <GuardedRoutes />
    </ClientProvider>
  );
}
