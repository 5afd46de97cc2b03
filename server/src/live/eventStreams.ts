import { PassThrough } from 'node:stream';

import type { FastifyInstance } from 'fastify';

import { LIVE_EVENTS_PATH, LIVE_HEARTBEAT_MS, type LiveEvent } from '@/domain/api/notices';
import { MIB } from '@/domain/limits';
import { Refusal } from '@/domain/refusals';

import { findSession, requireSession } from '../accounts/sessions';
import type { Database } from '../storage/database';
import { LIVE_CHANNEL, type LiveMessage } from './broadcast';

/** A reader this far behind is cut off. It reconnects, and `ready` makes it read everything again. */
const BACKLOG_BYTES = MIB;

const frame = (event: LiveEvent): string => `data: ${JSON.stringify(event)}\n\n`;

export async function serveEventStreams(app: FastifyInstance, database: Database): Promise<void> {
  /** Each stream is listed under its user's id and under its session's. */
  const streamsById = new Map<string, Set<PassThrough>>();
  const allStreams = new Set<PassThrough>();
  let isClosing = false;

  const streamsOf = (ids: string[]): PassThrough[] =>
    ids.flatMap((id) => [...(streamsById.get(id) ?? [])]);
  const endAll = (): void => allStreams.forEach((stream) => stream.end());

  function write(streams: Iterable<PassThrough>, text: string): void {
    for (const stream of streams) {
      if (stream.writableLength > BACKLOG_BYTES) stream.destroy();
      else if (stream.writable) stream.write(text);
    }
  }

  function openStream(ids: string[]): PassThrough {
    const stream = new PassThrough();
    allStreams.add(stream);
    for (const id of ids) streamsById.set(id, (streamsById.get(id) ?? new Set()).add(stream));
    return stream.once('close', () => {
      allStreams.delete(stream);
      for (const id of ids) {
        streamsById.get(id)?.delete(stream);
        if (streamsById.get(id)?.size === 0) streamsById.delete(id);
      }
    });
  }

  function deliver(payload: string): void {
    const message: LiveMessage = JSON.parse(payload);
    if ('event' in message) write(streamsOf(message.userIds), frame(message.event));
    else streamsOf(message.endedSessionIds).forEach((stream) => stream.end());
  }

  // After a gap a revocation may have been missed, so everyone has to connect again.
  await database.listen(LIVE_CHANNEL, deliver, endAll);

  const heartbeat = setInterval(() => write(allStreams, ':\n\n'), LIVE_HEARTBEAT_MS).unref();
  app.addHook('preClose', async () => {
    isClosing = true;
    clearInterval(heartbeat);
    // Not `end`, which would wait for a reader that has stopped reading.
    allStreams.forEach((stream) => stream.destroy());
  });

  const schema = { summary: 'Follow changes as server-sent events', security: [{ session: [] }] };
  app.get(LIVE_EVENTS_PATH, { schema, exposeHeadRoute: false }, async (request, reply) => {
    const { userId, sessionId } = requireSession(request);
    const stream = openStream([userId, sessionId]);
    stream.write(frame({ type: 'ready' }));
    try {
      // A revocation between the first check and the line above would have gone unheard.
      if (!(await findSession(database.sql, request))) throw new Refusal('signed_out');
      if (isClosing) throw new Refusal('unavailable');
    } catch (error) {
      stream.destroy();
      throw error;
    }
    return reply
      .type('text/event-stream')
      .headers({ 'cache-control': 'no-store', 'x-accel-buffering': 'no', connection: 'close' })
      .send(stream);
  });
}
