import { getClient } from '@/state/client';

/** The memories that exist only on this device: queued, not delivered, or still being added. */
export async function countUnsent(): Promise<number> {
  const { queue, staging } = getClient();
  return queue.entries().length + (await staging.list()).length;
}
