import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';

import { expect, onTestFinished, test } from 'vitest';

import { temporaryFolder } from './folders';

function start(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', ...args], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function run(args: string[], env: Record<string, string> = {}) {
  const child = start(args, env);
  const [out, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, out, errors };
}

test('--help names every command', async () => {
  const { code, out } = await run(['--help']);
  expect(code).toBe(0);
  expect(out).toMatch(/serve[^]*backup[^]*restore[^]*verify[^]*DATA_DIR/);
});

test('a bad setting gets one line and a failing exit code', async () => {
  expect(await run(['serve'], { PORT: 'http' })).toEqual({
    code: 1,
    out: '',
    errors: 'PORT must be a whole number from 0 to 65535.\n',
  });
});

test('serve prints its address, turns a second server away, allows a backup and stops cleanly', async () => {
  const env = { PORT: '0', DATA_DIR: temporaryFolder(), LOG_LEVEL: 'error' };
  const server = start(['serve'], env);
  const [url] = /http:\S+/.exec(String(await once(server.stdout, 'data')))!;
  expect(url).toMatch(/^http:\/\/127\.0\.0\.1:\d+$/);

  expect(await run(['serve'], env)).toMatchObject({
    code: 1,
    errors: `${env.DATA_DIR} is in use by another server.\n`,
  });
  expect(await run(['backup', join(temporaryFolder(), 'backup')], env)).toMatchObject({
    code: 0,
    out: expect.stringContaining('Backed up to'),
  });
  expect((await fetch(`${url}/health`)).status).toBe(200);

  server.kill('SIGTERM');
  expect(await once(server, 'exit')).toEqual([0, null]);
});
