import { readSettings } from '../../server/src/settings';
import { startTestServer } from '../../tests/support/server';
import { WEB_ROOT } from '../support/browser';
import { fillDemo } from './fill';
import { DEMO_PASSWORD, DEMO_PEOPLE, emailOf } from './people';

async function main() {
  const { host, port } = readSettings(process.env);
  const server = await startTestServer({ webRoot: WEB_ROOT, port, settings: { host } });
  for (const person of await fillDemo(server.url, server.clock)) person.stop();
  server.app.jobs.start();

  console.log(`The demo is running at ${server.url}. It keeps nothing when it stops.\n`);
  console.log(`Sign in with the password "${DEMO_PASSWORD}", then restore with the phrase:`);
  for (const { name, role, phrase } of DEMO_PEOPLE) {
    console.log(`  ${emailOf(name).padEnd(16)} ${role.padEnd(12)} ${phrase}`);
  }
  await new Promise((stop) => process.on('SIGINT', stop).on('SIGTERM', stop));
  await server.close();
}

main().then(
  () => process.exit(0),
  (error) => {
    console.error(error.message);
    process.exit(1);
  },
);
