// The entry of every npm script. It uses only Node itself, so it works before anything is installed.
import { bundleCommand } from './lib/bundleCommand.mjs';
import { buildWebIfStale, installIfStale } from './lib/freshness.mjs';
import { run } from './lib/shell.mjs';

const typescript = (entry) => (args) => run('node', ['--import', 'tsx', entry, ...args]);

const withWebBuild = (task) => async (args) => {
  await buildWebIfStale();
  await task(args);
};

const TASKS = {
  'build-web': buildWebIfStale,
  'build-command': withWebBuild(bundleCommand),
  start: withWebBuild((args) => typescript('server/src/cli.ts')(['serve', ...args])),
  demo: withWebBuild(typescript('tools/demo/main.ts')),
  'try-media': withWebBuild(typescript('tools/try-media/main.ts')),
  bench: withWebBuild(typescript('bench/main.ts')),
  e2e: withWebBuild((args) => run('playwright', ['test', ...args])),
  faults: (args) => run('vitest', ['run', '--project', 'faults', '--maxWorkers=2', ...args]),
  hermes: typescript('tests/hermes/main.ts'),
  native: typescript('tools/check-native/main.ts'),
  test: async () => {
    await run('vitest', ['run', '--project', 'unit']);
    await run('jest');
  },
};

const [name, ...args] = process.argv.slice(2);
await installIfStale();
await TASKS[name](args);
