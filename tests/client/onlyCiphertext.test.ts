import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';

import { expect, onTestFinished, test } from 'vitest';

import { photoOf, sampleLetter } from '../../tools/support/sampleMemories';
import { startWorld } from '../support/world';

/** The text itself, in hex, and in base64 at each of its three alignments. */
function spellings(text) {
  const base64 = [0, 1, 2].map((skip) =>
    Buffer.from(text.slice(skip)).toString('base64').slice(0, -4),
  );
  return [text, Buffer.from(text).toString('hex'), ...base64];
}

const holds = (haystack, text) => spellings(text).some((spelling) => haystack.includes(spelling));

function filesUnder(folder) {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return Buffer.concat(files.map((file) => readFileSync(join(file.parentPath, file.name))));
}

test('nothing that people wrote or shot is in the database, objects, logs or requests', async () => {
  const dataDir = mkdtempSync(join(tmpdir(), 'capsule-markers-'));
  onTestFinished(() => rmSync(dataDir, { recursive: true }));
  const [logs, requests] = [[], []];
  const logStream = new PassThrough().on('data', (line) => logs.push(line));
  const world = await startWorld({ dataDir, logStream });
  const marker = (name) => `MARKER-${name}-7f3a91c2`;
  const picture = (name) => new TextEncoder().encode(marker(name).repeat(50));
  const markers = ['title', 'cover', 'caption', 'place', 'letter', 'photo', 'surprise'].map(marker);

  const [owner, guest] = [await world.person('Olga'), await world.person('Gus')];
  for (const { device } of [owner, guest]) {
    device.fetch = (url, init) => {
      requests.push(Buffer.from(url), Buffer.from(init.body ?? ''));
      return fetch(url, init);
    };
  }
  await guest.client.account.update({ displayName: marker('visible-name') });
  const capsuleId = await owner.createCapsule({ title: marker('title'), cover: picture('cover') });
  await owner.bringIn(capsuleId, guest);
  const [{ link }] = await owner.client.people.invitations(capsuleId);
  const notes = { caption: marker('caption'), placeName: marker('place') };
  const photoId = await guest.add(capsuleId, photoOf(picture('photo')), notes);
  const letterId = await guest.add(capsuleId, sampleLetter(marker('letter')));
  await owner.add(capsuleId, sampleLetter(marker('surprise')), { isSurprise: true });
  await guest.client.staging.stage(photoOf(picture('photo')), marker('caption'));
  await owner.decide(capsuleId, [photoId, letterId], 'approved');
  await world.reachOpening(owner, capsuleId);

  const revealed = JSON.stringify(await guest.memories(capsuleId));
  for (const name of ['caption', 'place', 'letter', 'surprise'])
    expect(revealed).toContain(marker(name));
  expect(await guest.client.media.bytes(photoId, 'thumbnail')).toEqual(picture('photo'));
  await world.close();

  const places = {
    dataDirectory: filesUnder(dataDir),
    logs: Buffer.concat(logs),
    requests: Buffer.concat(requests),
    devices: Buffer.concat([...owner.device.disk.values(), ...guest.device.disk.values()]),
  };
  // The search does find what the server is meant to see.
  expect(holds(places.dataDirectory, marker('visible-name'))).toBe(true);
  expect(holds(places.requests, marker('visible-name'))).toBe(true);
  expect(places.logs.includes('/memories')).toBe(true);

  const secrets = [...markers, link.split('#')[1], owner.credentials.phrase];
  for (const [place, bytes] of Object.entries(places)) {
    expect({ [place]: secrets.filter((secret) => holds(bytes, secret)) }).toEqual({ [place]: [] });
  }
});
