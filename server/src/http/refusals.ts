import { STATUS_CODES } from 'node:http';
import type { Duplex } from 'node:stream';

import type { FastifyReply, FastifyRequest } from 'fastify';

import { SERVER_TIME_HEADER } from '@/domain/api/route';
import { Refusal } from '@/domain/refusals';
import { SECOND } from '@/domain/time';

import { causedBy, storageRefusal } from '../storage/failures';

const UNIQUE_VIOLATION = '23505';
const DEADLOCK = '40P01';

function refusalFor(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  const { code, statusCode = 500 } = Object(error) as { code?: string; statusCode?: number };
  if (statusCode === 413) return new Refusal('too_large');
  if (statusCode === 404) return new Refusal('not_found');
  if (statusCode < 500) return new Refusal('invalid_request');
  if (code === UNIQUE_VIOLATION) return new Refusal('id_taken');
  return (
    storageRefusal(error) ??
    causedBy(error, new Refusal(code === DEADLOCK ? 'unavailable' : 'server_error'))
  );
}

/** Answers any error as `{ code, message }`. */
export function sendRefusal(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, status, retryAfterMs, cause } = refusalFor(error);
  if (status >= 500) request.log.error({ err: cause ?? error }, code);
  if (retryAfterMs !== undefined) reply.header('retry-after', Math.ceil(retryAfterMs / SECOND));
  reply.status(status).type('application/json').send({ code, message });
}

/** For what Node refuses before there is a request: broken HTTP and oversized headers. */
export function refuseConnection(socket: Duplex, now: number): void {
  const { code, message, status } = new Refusal('invalid_request');
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'content-type: application/json',
    `content-length: ${body.length}`,
    `${SERVER_TIME_HEADER}: ${now}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
