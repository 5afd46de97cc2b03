import { execFile } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';

import { bundleForHermes } from './bundle';
import { fromWire, toWire } from './wire';

const HERMES = join(
  dirname(require.resolve('hermes-engine-cli/package.json')),
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermes',
);

/**
 * Calls a module's default export under Hermes, with the optimiser on as in a release build.
 * Input and result are JSON that may hold bytes.
 */
export async function runUnderHermes(entry: string, input: unknown) {
  const folder = mkdtempSync(join(tmpdir(), 'capsule-hermes-'));
  const script = join(folder, 'script.js');
  const given = `globalThis.hermesInput = ${JSON.stringify(toWire(input))};\n`;
  writeFileSync(script, given + (await bundleForHermes(entry)));
  // After a failure the script stays, since the stack trace points into it.
  const { stdout } = await promisify(execFile)(HERMES, ['-O', '-w', '-Xmicrotask-queue', script], {
    maxBuffer: Infinity,
  });
  const lines = stdout.trimEnd().split('\n');
  for (const logged of lines.slice(0, -1)) console.error(logged);
  const { result, error } = fromWire(lines.at(-1) || '{"error":"The work never ended."}');
  if (error) throw new Error(error);
  rmSync(folder, { recursive: true });
  return result;
}
