import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useStackOptions } from '@/components/shell/useStackOptions';
import { useSession } from '@/state/hooks';

export default function OnboardingLayout(): ReactNode {
  // An account that has keys never gets a second pair.
  const hasKeys = Boolean(useSession().account?.keys);
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={!hasKeys}>
        <Stack.Screen name="phrase" />
      </Stack.Protected>
      <Stack.Protected guard={hasKeys}>
        <Stack.Screen name="restore" />
      </Stack.Protected>
    </Stack>
  );
}
