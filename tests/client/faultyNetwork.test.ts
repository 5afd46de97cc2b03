import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { expect, onTestFinished, test, vi } from 'vitest';

import { MIB } from '@/domain/limits';

import { Actor } from '../../tools/support/actor';
import { photoOf, seededBytes, seededRandom } from '../../tools/support/sampleMemories';
import { startTestServer } from '../support/server';

const MEMORIES = 200;
const SEED = process.env.SEED ?? '1';

const contentOf = (index) =>
  seededBytes(`${SEED}/${index}`, index % 70 === 5 ? 9 * MIB : 3000 + index);

function faultyFetch(random, counts): typeof fetch {
  const faults = {
    dropped: () => Promise.reject(new Error('connection dropped')),
    lostReply: async (url, init) => {
      await (await fetch(url, init)).arrayBuffer();
      throw new Error('reply lost');
    },
    500: async () => Response.json({ code: 'server_error', message: '' }, { status: 500 }),
    429: async () => new Response('slow down', { status: 429 }),
  };
  return (url, init) => {
    const name = Object.keys(faults)[Math.floor(random() / 0.04)];
    if (!name || url.endsWith('/events')) return fetch(url, init);
    counts[name] = (counts[name] ?? 0) + 1;
    return faults[name](url, init);
  };
}

test(`${MEMORIES} memories each arrive once, byte for byte, through every kind of fault`, async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'capsule-faults-'));
  let server = await startTestServer({ dataDir });
  const [owner, guest] = [
    await Actor.signUp(server.url, 'Olga'),
    await Actor.signUp(server.url, 'Gus'),
  ];
  onTestFinished(async () => {
    for (const actor of [owner, guest]) actor.stop();
    await server.close();
    rmSync(dataDir, { recursive: true });
  });
  const capsuleId = await owner.createCapsule();
  await owner.bringIn(capsuleId, guest);
  await guest.client.capsules.list();

  const counts = {};
  const faulty = (guest.device.fetch = faultyFetch(seededRandom(SEED), counts));

  async function restartServer() {
    await server.close();
    server = await startTestServer({ dataDir });
    owner.device.serverUrl = guest.device.serverUrl = server.url;
  }

  async function revokeSession() {
    const headers = { authorization: `Bearer ${guest.client.session.token}` };
    await fetch(`${server.url}/auth/session`, { method: 'DELETE', headers });
    guest.client.wake();
    await vi.waitFor(() => expect(guest.device.keychain.has('session')).toBe(false), 60_000);
    guest.device.fetch = fetch;
    await guest.signIn();
    guest.device.fetch = faulty;
  }

  const ids = [];
  for (let index = 0; index < MEMORIES; index++) {
    ids.push(await guest.enqueue(capsuleId, photoOf(contentOf(index)), { caption: `${index}` }));
    // Lets uploads get under way, so that each interruption finds some at every step.
    const { queue } = guest.client;
    await vi.waitFor(() => expect(queue.entries().length).toBeLessThan(12), {
      timeout: 120_000,
      interval: 5,
    });
    if (index % 25 === 24) await guest.restart();
    if (index === 60 || index === 140) await restartServer();
    if (index === 110) await revokeSession();
  }
  expect(await guest.settled()).toEqual([]);

  const arrived = await owner.memories(capsuleId);
  expect(arrived.map(({ id }) => id).sort()).toEqual(ids.toSorted());
  for (const { id, details } of arrived) {
    expect(details.caption).toBe(`${ids.indexOf(id)}`);
    const full = await owner.client.media.bytes(id, 'full');
    expect(Buffer.compare(full, contentOf(ids.indexOf(id)))).toBe(0);
  }
  expect(Object.keys(counts).sort()).toEqual(['429', '500', 'dropped', 'lostReply']);
}, 600_000);
