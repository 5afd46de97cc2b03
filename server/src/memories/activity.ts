import type { ActivityType } from '@/domain/model';

import type { Row } from '../tables';

type MemoryEvent = Pick<Row<'activity'>, 'type' | 'actor_id' | 'subject_id' | 'memory_id'>;

/** The actor is null when the clock did it. */
export function memoryEvent(
  type: ActivityType,
  memory: { id: string; author_id: string },
  actorId: string | null,
): MemoryEvent {
  return { type, actor_id: actorId, subject_id: memory.author_id, memory_id: memory.id };
}
