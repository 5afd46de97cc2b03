import { accessSync, constants, statSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { launchChromium } from '../support/browser';
import { REPORT_NAME, tryMedia } from './tryMedia';

const USAGE = 'Usage: npm run try-media -- --out DIR FILE...';

/** npm runs scripts in the project's root, but paths are typed where npm was called. */
const asTyped = (path: string) => resolve(process.env.INIT_CWD ?? '.', path);

function readArguments() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: 'string' } },
  });
  if (!values.out || positionals.length === 0) throw new Error('Name a folder and a file.');
  const files = positionals.map(asTyped);
  for (const file of files) {
    accessSync(file, constants.R_OK);
    if (!statSync(file).isFile()) throw new Error(`${file} is not a file.`);
  }
  return { files, directory: asTyped(values.out) };
}

async function main() {
  let request: ReturnType<typeof readArguments>;
  try {
    request = readArguments();
  } catch (error) {
    console.error(`${error.message}\n${USAGE}`);
    process.exit(2);
  }
  const browser = await launchChromium();
  await tryMedia(browser, request, ({ file, result, takenDay, message }) =>
    console.log([file, result, takenDay ?? message].join('\t')),
  ).finally(() => browser.close());
  console.log(`Report: ${join(request.directory, REPORT_NAME)}`);
}

void main();
