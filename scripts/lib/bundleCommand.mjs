import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { projectRoot } from './shell.mjs';

/** The server and the domain as plain JavaScript. Libraries stay packages of their own. */
export async function bundleCommand() {
  // Imported late: it may have been installed only a moment ago.
  const { build } = await import('esbuild');
  await rm(join(projectRoot, 'dist/server'), { recursive: true, force: true });
  await build({
    absWorkingDir: projectRoot,
    entryPoints: ['server/src/cli.ts'],
    outdir: 'dist/server',
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
  });
}
