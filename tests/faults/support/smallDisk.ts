import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { appendFileSync, rmSync, statfsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { temporaryFolder } from '../../../server/test/hosting/folders';

// The mount exists only in a namespace of its own, and ends with the process that holds it.
const mounting = (folder: string, mebibytes: number) => [
  ...['--user', '--map-root-user', '--mount', 'sh', '-c'],
  `mount -t tmpfs -o size=${mebibytes}m small "$0" && echo mounted && cat`,
  folder,
];

export const canMountSmallDisk = spawnSync('unshare', mounting(tmpdir(), 1)).status === 0;

/** A real file system that is small enough to fill. */
export async function mountSmallDisk(mebibytes: number) {
  const folder = temporaryFolder();
  const holder = spawn('unshare', mounting(folder, mebibytes));
  onTestFinished(() => void holder.stdin.end());
  await once(holder.stdout, 'data');
  const root = `/proc/${holder.pid}/root${folder}`;
  const filler = join(root, 'filler');
  return {
    root,
    fill(bytesLeft = 0) {
      const { bavail, bsize } = statfsSync(root);
      appendFileSync(filler, Buffer.alloc(bavail * bsize - bytesLeft));
    },
    free: () => rmSync(filler),
  };
}
