import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import pg from 'pg';

import { findProgram, freePorts, startDaemon } from './processes';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

function findInitdb() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  return findProgram(
    'initdb',
    versions.map((version) => join(DEBIAN_FOLDER, version, 'bin')),
  );
}

export const hasPostgres = () => Boolean(findInitdb());

/** PostgreSQL refuses to run as root. */
function unprivilegedUser() {
  if (process.getuid?.() !== 0) return null;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

async function runStatement(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** The address of a new, empty database on the same server. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await runStatement(serverUrl, `create database ${name}`);
  return Object.assign(new URL(serverUrl), { pathname: name }).href;
}

/** A PostgreSQL of one's own on loopback, with its data in a temporary folder. */
export async function startPostgres() {
  const initdb = findInitdb();
  if (!initdb) throw new Error('This needs PostgreSQL. On Debian: apt-get install postgresql');
  const folder = mkdtempSync(join(tmpdir(), 'capsule-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const cluster = ['-D', folder, '-U', 'capsule', '-A', 'trust', '-E', 'UTF8', '--no-locale'];
  execFileSync(initdb, [...cluster, '--no-sync'], options);

  const [port] = await freePorts(1);
  const url = `postgres://capsule@127.0.0.1:${port}/postgres`;
  const args = ['-D', folder, '-h', '127.0.0.1', '-p', String(port), '-k', '', '-N', '300'];
  const launch = () =>
    startDaemon(join(dirname(initdb), 'postgres'), args, () => runStatement(url, ''), options);

  let stop = await launch();
  /** Stops at once, with no checkpoint, as in a crash. */
  const crash = () => stop('SIGQUIT');
  return {
    url,
    crash,
    restart: async () => void (stop = await launch()),
    close: async () => {
      await crash();
      rmSync(folder, { recursive: true });
    },
  };
}
