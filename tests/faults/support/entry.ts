// The real server in a process of its own, with a clock that its parent can move.
import { readSettings } from '../../../server/src/settings';
import { startServer } from '../../../server/src/startServer';

let offsetMs = Number(process.env.CLOCK_OFFSET_MS);
process.on('message', (newOffsetMs: number) => {
  offsetMs = newOffsetMs;
  process.send!('moved');
});
process.on('disconnect', () => process.exit(1));

const clock = { now: () => Date.now() + offsetMs };
startServer({ settings: readSettings(process.env), clock }).then((server) => {
  process.on('SIGTERM', () => server.close().then(() => process.exit(0)));
  process.send!(server.url);
});
