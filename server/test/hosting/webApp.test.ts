import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '../../../tests/support/server';

const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = `js/index-${'a'.repeat(32)}.js`;
const DEV_ORIGIN = 'http://localhost:8081';

const webRoot = mkdtempSync(join(tmpdir(), 'capsule-test-'));
mkdirSync(join(webRoot, 'js'));
writeFileSync(join(webRoot, 'index.html'), PAGE);
writeFileSync(join(webRoot, SCRIPT), 'start()');
writeFileSync(join(webRoot, `${SCRIPT}.br`), brotliCompressSync('start()'));

const server = await startTestServer({ webRoot, settings: { allowedOrigins: [DEV_ORIGIN] } });
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

const ask = (path: string, headers = {}, method = 'GET') =>
  fetch(server.url + path, { method, headers });
const AS_PAGE = { accept: 'text/html,*/*' };

test.for(['/', '/join', '/capsule/1/review?from=home'])(
  'a visit to %s gets the app',
  async (path) => {
    const response = await ask(path, AS_PAGE);
    expect([response.status, await response.text()]).toEqual([200, PAGE]);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  },
);

test('the API keeps its paths, and anything else is refused in its words', async () => {
  expect(await (await ask('/health', AS_PAGE)).json()).toEqual({ status: 'ok' });
  expect(await (await ask('/join', AS_PAGE, 'POST')).json()).toMatchObject({ code: 'signed_out' });
  for (const path of ['/nothing', '/js/gone.js', '/js/..%2f..%2fpackage.json']) {
    expect(await (await ask(path)).json()).toEqual({ code: 'not_found', message: 'Not found.' });
  }
});

test('hashed files are cached for good and sent compressed', async () => {
  const response = await ask(`/${SCRIPT}`, { 'accept-encoding': 'br' });
  expect(await response.text()).toBe('start()');
  expect(response.headers.get('content-encoding')).toBe('br');
  expect(response.headers.get('cache-control')).toContain('immutable');
});

test('pages may run only our scripts and reach only our storage', async () => {
  const { headers } = await ask('/join', AS_PAGE);
  const policy = headers.get('content-security-policy')!.split(';');
  const storage = server.settings.s3 ? ` ${server.settings.s3.publicEndpoint}` : '';
  expect(policy).toEqual(
    expect.arrayContaining([
      "default-src 'none'",
      "script-src 'self' 'wasm-unsafe-eval'",
      `connect-src 'self' blob: data:${storage}`,
      "frame-ancestors 'none'",
    ]),
  );
  expect(headers.get('permissions-policy')).toContain('camera=(self), microphone=(self)');
  expect(headers.get('referrer-policy')).toBe('no-referrer');
});

test('only a listed origin may call the API from another page', async () => {
  const allowedFor = async (origin: string) =>
    (await ask('/health', { origin })).headers.get('access-control-allow-origin');
  expect(await allowedFor(DEV_ORIGIN)).toBe(DEV_ORIGIN);
  expect(await allowedFor('http://localhost:9999')).toBeNull();
});
