import { once } from 'node:events';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { runCommand, startCommand } from './command';
import { temporaryFolder } from './folders';

test('--help names every command', async () => {
  const { code, out } = await runCommand(['--help']);
  expect(code).toBe(0);
  expect(out).toMatch(/serve[^]*backup[^]*restore[^]*verify[^]*DATA_DIR/);
});

test('a bad setting gets one line and a failing exit code', async () => {
  expect(await runCommand(['serve'], { PORT: 'http' })).toEqual({
    code: 1,
    out: '',
    errors: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

test('serve prints its address, turns a second server away, allows a backup and stops cleanly', async () => {
  const env = { PORT: '0', DATA_DIR: temporaryFolder(), LOG_LEVEL: 'error' };
  const server = startCommand(['serve'], env);
  const [url] = /http:\S+/.exec(String(await once(server.stdout, 'data')))!;
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);

  expect(await runCommand(['serve'], env)).toMatchObject({
    code: 1,
    errors: `${env.DATA_DIR} is in use by another server.\n`,
  });
  expect(await runCommand(['backup', join(temporaryFolder(), 'backup')], env)).toMatchObject({
    code: 0,
    out: expect.stringContaining('Backed up to'),
  });
  expect((await fetch(`${url}/health`)).status).toBe(200);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
