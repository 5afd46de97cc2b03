import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { delimiter, join } from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';

export function findProgram(name: string, otherFolders: string[] = []) {
  return [...(process.env.PATH ?? '').split(delimiter), ...otherFolders]
    .map((folder) => join(folder, name))
    .find((path) => existsSync(path));
}

/** Below the range that the system hands out, so a port stays free while its server restarts. */
export async function freePorts(count: number) {
  const servers = [];
  while (servers.length < count) {
    const server = createServer().listen(10_000 + Math.floor(Math.random() * 20_000), '127.0.0.1');
    if (await once(server, 'listening').catch(() => null)) servers.push(server);
  }
  const ports = servers.map((server) => (server.address() as AddressInfo).port);
  await Promise.all(servers.map((server) => once(server.close(), 'close')));
  return ports;
}

/** Starts a program and waits until `probe` stops throwing. Returns how to stop it. */
export async function startDaemon(
  program: string,
  args: string[],
  probe: () => Promise<unknown>,
  options: SpawnOptions = {},
) {
  const child = spawn(program, args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'exit');
  const stopWithUs = () => child.kill('SIGQUIT');
  process.on('exit', stopWithUs);
  let log = '';
  child.stderr?.on('data', (text) => (log = (log + text).slice(-4000)));

  const stop = async (signal: NodeJS.Signals) => {
    process.off('exit', stopWithUs);
    child.kill(signal);
    await exited;
  };

  const deadline = Date.now() + 120_000;
  for (;;) {
    try {
      await probe();
      return stop;
    } catch (cause) {
      if (child.exitCode === null && Date.now() < deadline) await wait(100);
      else {
        await stop('SIGKILL');
        throw new Error(`${program} did not start:\n${log}`, { cause });
      }
    }
  }
}
