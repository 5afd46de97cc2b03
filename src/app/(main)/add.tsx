import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AddMemoryScreen } from '@/components/capture/AddMemoryScreen';

export default function AddRoute(): ReactNode {
  const { capsuleId } = useLocalSearchParams<{ capsuleId?: string }>();
  return <AddMemoryScreen capsuleId={capsuleId} />;
}
