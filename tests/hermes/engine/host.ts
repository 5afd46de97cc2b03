import { stopTimers } from './timers';
import { fromWire, toWire } from './wire';

export function describeError(error) {
  return `${error?.stack ?? error}${error?.cause ? `\nbecause of ${describeError(error.cause)}` : ''}`;
}

export async function runWork(work) {
  const outcome = await work(fromWire(globalThis.hermesInput)).then(
    (result) => ({ result }),
    (error) => ({ error: describeError(error) }),
  );
  globalThis.print(toWire(outcome));
  stopTimers();
}
