import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditMemoryScreen } from '@/components/capture/EditMemoryScreen';

export default function EditRoute(): ReactNode {
  const { id, memoryId } = useLocalSearchParams<{ id: string; memoryId: string }>();
  return <EditMemoryScreen key={memoryId} capsuleId={id} memoryId={memoryId} />;
}
