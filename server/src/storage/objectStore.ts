import type { Readable } from 'node:stream';

import type { FastifyPluginAsync } from 'fastify';

/** What an object must be. `sha256` is base64. */
export interface ObjectFacts {
  bytes: number;
  sha256: string;
}

export interface ListedObject {
  key: string;
  /** When it was written, in epoch milliseconds. */
  storedAt: number;
}

/** Ciphertext, one object for each segment. A store out of reach refuses with `unavailable`. */
export interface ObjectStore {
  /** The URL accepts these very bytes and no others. */
  uploadUrl(
    key: string,
    facts: ObjectFacts,
  ): Promise<{ url: string; headers: Record<string, string> }>;
  downloadUrl(key: string): Promise<string>;
  /** Null when there is no such object. */
  size(key: string): Promise<number | null>;
  read(key: string): Promise<Readable | null>;
  /** Keys that name nothing are passed over. */
  remove(keys: string[]): Promise<void>;
  list(): AsyncIterable<ListedObject>;
  /** Serves the URLs of a store that has no server of its own. It needs no session. */
  routes?: FastifyPluginAsync;
}

export const OBJECT_KEY = /^[0-9a-f]{2}[0-9a-f.-]{1,200}$/;

/** The key holds the hash, so no upload URL, however old, can put other bytes under it. */
export function objectKey(mediaId: string, segment: number, sha256: string): string {
  return [mediaId.toLowerCase(), segment, Buffer.from(sha256, 'base64').toString('hex')].join('.');
}

export function mediaIdOfKey(key: string): string {
  return key.slice(0, key.indexOf('.'));
}

/** In hex. */
export function sha256OfKey(key: string): string {
  return key.slice(key.lastIndexOf('.') + 1);
}
