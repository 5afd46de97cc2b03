import { createParser } from 'eventsource-parser';
import { vi } from 'vitest';

import { LIVE_EVENTS_PATH, type LiveEvent, liveEvent } from '@/domain/api/notices';

import type { User } from './caller';

export const until = (condition: () => unknown) =>
  vi.waitUntil(condition, { timeout: 120_000, interval: 5 });

/** Follows a person's event stream. It resolves once `ready` has arrived. */
export async function follow({ server, headers }: Pick<User, 'server' | 'headers'>) {
  const response = await fetch(new URL(LIVE_EVENTS_PATH, server.url), { headers });
  const events: LiveEvent[] = [];
  const parser = createParser({
    onEvent: ({ data }) => events.push(liveEvent.parse(JSON.parse(data))),
  });
  const ended = response
    .body!.pipeThrough(new TextDecoderStream())
    .pipeTo(new WritableStream({ write: (text) => parser.feed(text) }))
    .catch(() => undefined);
  await until(() => events.length > 0);
  return {
    events,
    ended,
    has: (type: LiveEvent['type']) => events.some((event) => event.type === type),
    memoryIds: () => events.flatMap((event) => (event.type === 'memories' ? event.memoryIds : [])),
  };
}
