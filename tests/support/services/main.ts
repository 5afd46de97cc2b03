// Runs PostgreSQL and SeaweedFS until told to stop, and prints one line of variables for the tests.
import { startPostgres } from './postgres';
import { startSeaweed } from './seaweed';

async function main() {
  const stopRequested = new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  const [postgres, seaweed] = await Promise.all([startPostgres(), startSeaweed()]);
  const variables = Object.entries({ DATABASE_URL: postgres.url, ...seaweed.variables });
  console.log(variables.map(([name, value]) => `TEST_${name}=${value}`).join(' '));
  await stopRequested;
  await Promise.all([postgres.close(), seaweed.close()]);
}

void main();
