import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { unzipSync } from 'fflate';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { Actor } from '../../tools/support/actor';
import { NodeDevice } from '../../tools/support/nodeDevice';
import { createTestClock } from '../support/server';
import { startWorld } from '../support/world';

const frozen = (name) => readFileSync(join('tests/frozen/v1', name));
const { frozenAt, owner, guest, capsuleId, uploaded, queued, draft, device } = JSON.parse(
  frozen('stored.json'),
);
const dataDir = mkdtempSync(join(tmpdir(), 'capsule-frozen-'));
let world;

beforeAll(async () => {
  for (const [name, bytes] of Object.entries(
    unzipSync(brotliDecompressSync(frozen('data.zip.br'))),
  )) {
    mkdirSync(join(dataDir, name.endsWith('/') ? name : dirname(name)), { recursive: true });
    if (!name.endsWith('/')) writeFileSync(join(dataDir, name), bytes);
  }
  const clock = createTestClock();
  clock.set(frozenAt);
  world = await startWorld({ dataDir, clock });
});

afterAll(async () => {
  await world.close();
  rmSync(dataDir, { recursive: true });
});

async function fullHash({ client: { media } }, id) {
  if (!media.has(id, 'full')) return null;
  return createHash('sha256')
    .update(await media.bytes(id, 'full'))
    .digest('hex');
}

test("version 1's server data and device queue open whole, and the capsule's life goes on", async () => {
  const phone = new NodeDevice(world.server.url);
  for (const [path, base64] of device.disk)
    phone.disk.set(path, new Uint8Array(Buffer.from(base64, 'base64')));
  phone.keychain = new Map(device.keychain);
  const sender = world.keep(await Actor.on(phone, guest));
  expect(await sender.settled()).toEqual([]);
  expect(sender.client.queue.damagedIds()).toEqual([]);
  expect(await sender.client.staging.list()).toMatchObject([{ memoryId: draft.id }]);
  expect(await fullHash(sender, draft.id)).toBe(draft.sha256);

  const host = await world.restored({ credentials: owner });
  await host.decide(
    capsuleId,
    queued.map(({ id }) => id),
    'approved',
  );
  await world.reachOpening(host, capsuleId);

  const revealed = await sender.memories(capsuleId);
  expect(revealed).toHaveLength(uploaded.length + queued.length);
  for (const { id, details, sha256 } of [...uploaded, ...queued]) {
    expect(revealed.find((memory) => memory.id === id).details).toMatchObject(details);
    expect(await fullHash(sender, id)).toBe(sha256);
  }
});
