import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

import { expect, onTestFinished } from 'vitest';

import { verify } from '../../../server/src/backup';
import { readSettings } from '../../../server/src/settings';
import { temporaryFolder } from '../../../server/test/hosting/folders';
import { seededRandom } from '../../../tools/support/sampleMemories';
import { hasPostgres, startPostgres } from '../../support/services/postgres';
import { canRunSeaweed, startSeaweed } from '../../support/services/seaweed';
import { serverProcess } from './serverProcess';

export const SEED = Number(process.env.FAULT_SEED ?? 2045);

/** Whole numbers below a bound, the same for the same seed and purpose. */
export function seededDice(purpose: string) {
  const random = seededRandom(`${SEED}/${purpose}`);
  return (bound: number) => Math.floor(random() * bound);
}

export function report(title: string, counts: Record<string, number>) {
  const parts = Object.entries(counts).map(([name, count]) => `${name} ${count}`);
  process.stdout.write(`\n${title} (seed ${SEED}): ${parts.join(', ')}\n`);
}

export const NEEDS_SERVICES = 'needs PostgreSQL, and SeaweedFS or micromamba';
export const hasServices = hasPostgres() && canRunSeaweed();

export const embeddedVariables = () => ({ DATA_DIR: temporaryFolder() });

/** A PostgreSQL and a SeaweedFS that last as long as the test. */
export async function startServices() {
  const postgres = await startPostgres();
  onTestFinished(postgres.close);
  const seaweed = await startSeaweed();
  onTestFinished(seaweed.close);
  const variables = { ...seaweed.variables, S3_BUCKET: randomUUID(), DATABASE_URL: postgres.url };
  return { postgres, variables };
}

export async function startProcess(variables: Record<string, string>) {
  const server = serverProcess(variables);
  onTestFinished(async () => void (await server.kill()));
  await server.start();
  return server;
}

/** Runs `verify` on a server's data, and gives how many objects it found sound. */
export async function verifiedObjects(variables: Record<string, string>) {
  const { objects, damage } = await verify(readSettings(variables), undefined, () => undefined);
  expect(damage).toEqual([]);
  return objects.length;
}

/** A way to a loopback service that can be made to drop or to swallow connections. */
export async function startGate(serviceUrl: string) {
  const sockets = new Set<Socket>();
  let mode: 'open' | 'dropping' | 'silent' = 'open';
  const track = (socket: Socket) => {
    sockets.add(socket);
    return socket.on('error', () => undefined).on('close', () => sockets.delete(socket));
  };
  const server = createServer((caller) => {
    track(caller);
    if (mode === 'dropping') caller.destroy();
    if (mode !== 'open') return;
    caller.pipe(track(connect(Number(new URL(serviceUrl).port), '127.0.0.1'))).pipe(caller);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  function set(newMode: typeof mode) {
    mode = newMode;
    sockets.forEach((socket) => socket.destroy());
  }
  onTestFinished(() => {
    set('dropping');
    server.close();
  });
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, set };
}
