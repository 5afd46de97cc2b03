import { projectRoot } from './shell.mjs';

/** The server and the domain as plain JavaScript. Libraries stay packages of their own. */
export async function bundleCommand() {
  // Imported late: it may have been installed only a moment ago.
  const { build } = await import('esbuild');
  await build({
    absWorkingDir: projectRoot,
    entryPoints: ['server/src/cli.ts'],
    outfile: 'dist/server/cli.mjs',
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    format: 'esm',
  });
}
