import { expect, onTestFinished, test } from 'vitest';

import { fillDemo } from '../../tools/demo/fill';
import { startWorld } from '../support/world';

test('the demo has a capsule in each state, which its people can sign in to and read', async () => {
  const world = await startWorld();
  onTestFinished(() => world.close());
  const people = (await fillDemo(world.server.url, world.server.clock)).map(world.keep);

  const viewer = await world.restored(people[3]);
  const capsules = await viewer.client.capsules.list();
  expect(capsules.map(({ state }) => state)).toEqual(['collecting', 'sealed', 'open']);
  const kinds = (await viewer.memories(capsules[2].id)).map(({ details }) => details.content.kind);
  expect(new Set(kinds)).toEqual(new Set(['photo', 'voice', 'letter']));
});
