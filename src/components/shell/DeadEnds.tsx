import { type ErrorBoundaryProps, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, CenteredScreen } from '@/components/kit';
import { useT } from '@/state/locale';

/** The error boundary. The error goes nowhere, not even on screen: it could quote a memory. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useT();
  return (
    <CenteredScreen title={t('common.crash.title')} intro={t('common.crash.message')}>
      <Button icon="refresh" label={t('common.retry')} onPress={retry} />
    </CenteredScreen>
  );
}

export function NotFoundScreen(): ReactNode {
  const t = useT();
  return (
    <CenteredScreen title={t('common.notFound.title')} intro={t('common.notFound.message')}>
      <Button label={t('common.notFound.goHome')} onPress={() => router.replace('/')} />
    </CenteredScreen>
  );
}
