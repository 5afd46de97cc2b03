import { type ChildProcess, fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { renameSync } from 'node:fs';
import { resolve } from 'node:path';

import { buildSync } from 'esbuild';
import type { InjectOptions } from 'fastify';

import type { TestServer } from '../../support/server';

const ENTRY = resolve('dist/test-server.mjs');
let bundledEntry: string | undefined;

/** Bundled once, because a hundred restarts through a TypeScript loader take minutes. */
function entryPath() {
  if (bundledEntry) return bundledEntry;
  const outfile = `${ENTRY}.${randomUUID()}`;
  const entryPoints = ['tests/faults/support/entry.ts'];
  buildSync({
    entryPoints,
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
  });
  // Test files run side by side, and none may start a bundle that another is still writing.
  renameSync(outfile, ENTRY);
  return (bundledEntry = ENTRY);
}

/** A server that can be killed and started again. `api` fits the helpers of the API tests. */
export function serverProcess(variables: Record<string, string>) {
  let child: ChildProcess;
  let exited: Promise<unknown[]>;
  let offsetMs = 0;
  let log = '';
  const api = { url: '', clock: { now: () => Date.now() + offsetMs }, app: { inject } };

  /** Fastify's `inject`, but over the network. */
  async function inject({ method, url, headers, payload }: InjectOptions) {
    const response = await fetch(api.url + url, {
      method,
      headers: { ...(headers as object), ...(payload && { 'content-type': 'application/json' }) },
      body: JSON.stringify(payload),
    });
    const body = await response.text();
    return { statusCode: response.status, body, json: () => JSON.parse(body) };
  }

  async function nextMessage() {
    const [message] = await Promise.race([once(child, 'message'), exited]);
    if (typeof message !== 'string') throw new Error(`The server ended:\n${log}`);
    return message;
  }

  function launch() {
    const env = { PORT: '0', REQUESTS_PER_MINUTE: '1000000000', ...variables };
    child = fork(entryPath(), {
      env: { ...env, CLOCK_OFFSET_MS: String(offsetMs) },
      execArgv: [],
      silent: true,
    });
    exited = once(child, 'exit');
    for (const output of [child.stdout, child.stderr]) output!.on('data', (text) => (log += text));
  }

  async function end(signal: NodeJS.Signals) {
    child?.kill(signal);
    return (await exited)?.[0];
  }

  return {
    api: api as unknown as TestServer,
    /** Starts it without waiting for it to listen. */
    launch,
    async start() {
      launch();
      api.url = await nextMessage();
    },
    kill: () => end('SIGKILL'),
    /** Gives the exit code. */
    stop: () => end('SIGTERM'),
    log: () => log,
    /** Works whether or not it is running. Servers given one offset keep the same time. */
    async setClockOffset(newOffsetMs: number) {
      offsetMs = newOffsetMs;
      if (!child?.connected) return;
      child.send(offsetMs);
      await nextMessage();
    },
  };
}

export type ServerProcess = ReturnType<typeof serverProcess>;
