import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { AppFrame } from '@/components/shell/AppFrame';

export { CrashScreen as ErrorBoundary } from '@/components/shell/DeadEnds';

export default function RootLayout(): ReactNode {
  return (
    <AppFrame>
      <Stack screenOptions={{ headerShown: false }} />
    </AppFrame>
  );
}
