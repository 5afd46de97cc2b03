import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { useNotices } from '@/components/notices/useNotices';
import { useReminders } from '@/components/notices/useReminders';
import { useStackOptions } from '@/components/shell/useStackOptions';

export default function SignedInLayout(): ReactNode {
  useNotices();
  useReminders();
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="index" />
      <Stack.Screen name="settings" options={{ animation: 'fade' }} />
    </Stack>
  );
}
