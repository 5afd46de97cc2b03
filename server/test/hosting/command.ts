import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

export function startCommand(args: string[], env: Record<string, string>) {
  const child = spawn(process.execPath, ['--import', 'tsx', 'server/src/cli.ts', ...args], { env });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

export async function runCommand(args: string[], env: Record<string, string> = {}) {
  const child = startCommand(args, env);
  const [out, errors, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, out, errors };
}
