import { describe, expect, test } from 'vitest';

import { type RouteName, routes } from '@/domain/api';
import { LIVE_EVENTS_PATH } from '@/domain/api/notices';
import { CAPSULE_STATES } from '@/domain/model';

import type { Access } from './access/row';
import { ACCESS_TABLE, expectedOutcome } from './access/table';
import { buildWorld, CALLERS } from './access/world';
import { serverForFile } from './support/serverForFile';

const server = await serverForFile();
const worlds = await buildWorld(server);

test('the table covers every route that the server has', async () => {
  const { paths } = (await server.app.inject('/openapi.json')).json();
  const served = Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path.replace('{id}', ':id')}`),
  );
  const covered = Object.keys(ACCESS_TABLE).map((name) => {
    const route = routes[name as RouteName];
    return `${route.method} ${route.path}`;
  });
  expect([...covered, `GET ${LIVE_EVENTS_PATH}`].sort()).toEqual(served.sort());
});

describe.each(CAPSULE_STATES)('while %s', (state) => {
  const world = worlds[state];
  const cases = Object.entries(ACCESS_TABLE).flatMap(([name, rows]) =>
    [rows].flat().map((row: Access) => [name as RouteName, row.of ?? '', row] as const),
  );

  test.each(cases)('%s %s', async (name, _of, row) => {
    const outcomes: Record<string, string> = {};
    for (const who of CALLERS) {
      const response = await world.callers[who].send(name, row.input?.(world, who));
      const body = response.json();
      outcomes[who] = response.statusCode === 200 ? (row.shown?.(body, world) ?? 'ok') : body.code;
      if (response.statusCode === 200 && routes[name].method !== 'GET') await world.restore();
    }
    expect(outcomes).toEqual(
      Object.fromEntries(CALLERS.map((who) => [who, expectedOutcome(row, state, who)])),
    );
  });

  test(`GET ${LIVE_EVENTS_PATH}`, async () => {
    for (const who of CALLERS) {
      const { headers } = world.callers[who];
      const response = await fetch(server.url + LIVE_EVENTS_PATH, { headers });
      await response.body?.cancel();
      expect([who, response.status]).toEqual([who, who === 'signedOut' ? 401 : 200]);
    }
  });
});
