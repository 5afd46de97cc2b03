import { afterAll } from 'vitest';

import { startTestServer, type TestServerOptions } from '../../../tests/support/server';

/** One server for a whole test file. Await it at the top of the file. */
export async function serverForFile(options?: TestServerOptions) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
