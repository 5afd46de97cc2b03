import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readSettings, type Settings } from '../../server/src/settings';
import { startServer } from '../../server/src/startServer';
import { createDatabase } from './services/postgres';

export interface TestServerOptions {
  webRoot?: string;
  /** Keeps the database and objects on disk here, so that another server can start on them. */
  dataDir?: string;
  port?: number;
  /** Gets everything that the server can log. */
  logStream?: NodeJS.WritableStream;
  settings?: Partial<Settings>;
  /** To carry the time over a restart, or share it between servers. */
  clock?: TestClock;
  /** Runs the jobs on their schedule. Otherwise they run only in `runJobs`. */
  withJobs?: boolean;
}

export type TestClock = ReturnType<typeof createTestClock>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Ticks with real time, plus an offset. */
export function createTestClock() {
  let offset = 0;
  return {
    now: () => Date.now() + offset,
    set: (epochMs: number) => void (offset = epochMs - Date.now()),
    advance: (ms: number) => void (offset += ms),
  };
}

/** With TEST_DATABASE_URL, and TEST_S3_* beside it, each server gets a new database and bucket. */
async function sharedStorageVariables() {
  if (!process.env.TEST_DATABASE_URL) return {};
  return {
    DATABASE_URL: await createDatabase(process.env.TEST_DATABASE_URL),
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_ACCESS_KEY_ID: process.env.TEST_S3_ACCESS_KEY_ID,
    S3_SECRET_ACCESS_KEY: process.env.TEST_S3_SECRET_ACCESS_KEY,
    S3_BUCKET: process.env.TEST_S3_ENDPOINT && `test-${randomUUID()}`,
  };
}

/** The real server on a free loopback port, in memory unless told otherwise. */
export async function startTestServer(options: TestServerOptions = {}) {
  const { webRoot, dataDir, logStream, clock = createTestClock() } = options;
  const scratch = dataDir ? null : mkdtempSync(join(tmpdir(), 'capsule-server-'));
  const settings: Settings = {
    ...readSettings({
      ...(dataDir || options.settings?.databaseUrl ? {} : await sharedStorageVariables()),
      DATA_DIR: dataDir ?? scratch!,
      PORT: String(options.port ?? 0),
      LOG_LEVEL: logStream ? 'debug' : 'error',
      REQUESTS_PER_MINUTE: '1000000000',
    }),
    ...options.settings,
  };
  const server = await startServer({
    settings,
    clock,
    webRoot,
    logStream,
    inMemory: !dataDir && !settings.databaseUrl,
    holdJobs: !options.withJobs,
  });
  return {
    ...server,
    settings,
    clock,
    runJobs: () => server.app.jobs.runAll(),
    close: async () => {
      await server.close();
      if (scratch) rmSync(scratch, { recursive: true, force: true });
    },
  };
}
