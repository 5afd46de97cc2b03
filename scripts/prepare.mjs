// npm runs this when it packs the project or installs it from git, and both need the built command.
// It also runs it after a plain install in the checkout, which needs no build.
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { noteInstalled } from './lib/freshness.mjs';
import { projectRoot, run } from './lib/shell.mjs';

const isPacking = ['pack', 'publish'].includes(process.env.npm_command);
const isInstalledElsewhere =
  resolve(process.env.npm_config_local_prefix ?? projectRoot) !== resolve(projectRoot);
const hasBuildTools = existsSync(resolve(projectRoot, 'node_modules/expo'));

if (isPacking || isInstalledElsewhere) await run('node', ['scripts/run.mjs', 'build-command']);
else if (hasBuildTools) await noteInstalled();
