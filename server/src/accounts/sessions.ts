import { randomBytes } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import { Refusal } from '@/domain/refusals';

import { broadcast } from '../live/broadcast';
import { inBatches } from '../queries';
import type { Row, Sql } from '../tables';
import { digest } from './hashes';

export interface Session {
  sessionId: string;
  userId: string;
}

declare module 'fastify' {
  interface FastifyRequest {
    session: Session | null;
  }
}

const TOKEN_BYTES = 32;
const BEARER = /^Bearer ([\w-]{43})$/i;
const SESSIONS_PER_MESSAGE = 150;

export async function startSession(db: Sql, userId: string, now: number): Promise<string> {
  const token = randomBytes(TOKEN_BYTES).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ token_hash: digest(token), user_id: userId, created_at: new Date(now) })
    .execute();
  return token;
}

export async function findSession(db: Sql, request: FastifyRequest): Promise<Session | null> {
  const token = BEARER.exec(request.headers.authorization ?? '')?.[1];
  if (!token) return null;
  const session = await db
    .selectFrom('sessions')
    .select(['id as sessionId', 'user_id as userId'])
    .where('token_hash', '=', digest(token))
    .executeTakeFirst();
  return session ?? null;
}

export function requireSession({ session }: FastifyRequest): Session {
  if (!session) throw new Refusal('signed_out');
  return session;
}

/** Also ends their event streams, in every process. */
export async function endSessions(db: Sql, by: 'id' | 'user_id', id: string): Promise<void> {
  const ended = await db.deleteFrom('sessions').where(by, '=', id).returning('id').execute();
  const batches = inBatches(ended, SESSIONS_PER_MESSAGE);
  await broadcast(
    db,
    batches.map((batch) => ({ endedSessionIds: batch.map((session) => session.id) })),
  );
}

/** Keeps the account from being deleted until the transaction ends. Comes before capsule locks. */
export async function holdAccount(db: Sql, userId: string): Promise<Row<'users'>> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (user.deleted_at) throw new Refusal('signed_out');
  return user;
}
