import { afterAll, beforeAll, expect, test, vi } from 'vitest';

import { DAY } from '@/domain/time';
import { InboxGateway } from '@/services/notices/pushGateway';

import { startWorld } from '../support/world';

let world;
beforeAll(async () => void (world = await startWorld()));
afterAll(() => world.close());

const eventually = (read) => expect.poll(read, { timeout: 60_000 });

async function capsuleOfTwo() {
  const [owner, guest] = [await world.person('Olga'), await world.person('Gus')];
  const capsuleId = await owner.createCapsule();
  await owner.bringIn(capsuleId, guest);
  return { owner, guest, capsuleId };
}

test('notices that waited come first, then live ones, each once and in order', async () => {
  const { owner, guest, capsuleId } = await capsuleOfTwo();
  const gateway = new InboxGateway(guest.client);
  const types = [];
  const stop = gateway.onMessage(({ type }) => types.push(type));

  await owner.client.capsules.update(capsuleId, { opensAt: world.server.clock.now() + 9 * DAY });
  await world.reachOpening(owner, capsuleId);
  await eventually(() => types).toEqual(['admitted', 'date_moved', 'opened']);

  await gateway.check();
  stop();
  expect(types).toHaveLength(3);
  expect((await guest.client.api.call('listNotices', { query: {} })).items).toEqual([]);
});

test('a notice stays in the inbox while nobody listens, and is not repeated if marking it fails', async () => {
  const { guest } = await capsuleOfTwo();
  const { api } = guest.client;
  const unread = async () => (await api.call('listNotices', { query: {} })).items;
  const gateway = new InboxGateway(guest.client);
  await gateway.check();
  expect(await unread()).toHaveLength(1);

  const call = api.call.bind(api);
  const flaky = vi
    .spyOn(api, 'call')
    .mockImplementation((name, input) =>
      name === 'markNoticesRead' ? Promise.reject(new Error('cut off')) : call(name, input),
    );
  const listener = vi.fn();
  const stop = gateway.onMessage(listener);
  await expect(gateway.check()).rejects.toThrow('cut off');
  flaky.mockRestore();
  await gateway.check();
  stop();

  expect(listener).toHaveBeenCalledOnce();
  expect(await unread()).toEqual([]);
});

test('a device keeps its token across restarts, and another device has its own', async () => {
  const ada = await world.person('Ada');
  const token = await new InboxGateway(ada.client).register();
  await ada.restart();
  expect(await new InboxGateway(ada.client).register()).toBe(token);
  expect(await new InboxGateway((await world.restored(ada)).client).register()).not.toBe(token);
});
