// Runs in a process of its own, because Jest's module loader cannot run the embedded database.
import { startTestServer } from '../../support/server';

startTestServer().then((server) => {
  process.on('message', async (now: number) => {
    server.clock.set(now);
    await server.runJobs();
    process.send('moved');
  });
  process.on('disconnect', () => server.close().then(() => process.exit()));
  process.send(server.url);
});
