import { describeError } from '../engine/host';
import * as crypto from './crypto';
import * as media from './media';
import * as queue from './queue';
import * as words from './words';

const globals = () => ({
  engine: globalThis.HermesInternal.getRuntimeProperties()['OSS Release Version'],
  present: ['Buffer', 'WebAssembly', 'document', 'Worker'].filter((name) => name in globalThis),
  subtle: typeof globalThis.crypto.subtle,
  intl: Object.keys(Intl),
});

const SCENARIOS = { globals, ...crypto, ...media, ...queue, ...words };

/** Runs the scenario of each name in `inputs`. One that fails does not stop the others. */
export default async function runScenarios(inputs) {
  const outcomes = {};
  for (const name of Object.keys(inputs)) {
    try {
      outcomes[name] = { result: await SCENARIOS[name](inputs[name]) };
    } catch (error) {
      outcomes[name] = { error: describeError(error) };
    }
  }
  return outcomes;
}
