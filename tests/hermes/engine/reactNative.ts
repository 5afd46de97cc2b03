// The globals of React Native's Libraries/Core/InitializeCore, from the same packages where it uses one.
import { AbortController, AbortSignal } from 'abort-controller/dist/abort-controller';
import { Headers } from 'whatwg-fetch';

import { clearTimeout, setTimeout } from './timers';

const print = (...values) => globalThis.print(...values);

Object.assign(globalThis, {
  window: globalThis,
  self: globalThis,
  navigator: { product: 'ReactNative' },
  process: { env: { NODE_ENV: 'production' } },
  console: {
    assert: (holds, ...values) => holds || print(...values),
    log: print,
    info: print,
    warn: print,
    error: print,
  },
  performance: { now: Date.now },
  queueMicrotask: (callback) => globalThis.HermesInternal.enqueueJob(callback),
  setTimeout,
  clearTimeout,
  AbortController,
  AbortSignal,
  Headers,
  Blob() {
    throw new Error("React Native's Blob can neither be made from bytes nor give them.");
  },
});
