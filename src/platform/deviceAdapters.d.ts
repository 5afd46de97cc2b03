import type { Adapters } from '@/services/adapters';

export function createDeviceAdapters(): Adapters;
