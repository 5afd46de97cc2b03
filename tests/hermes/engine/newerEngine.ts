// What React Native 0.86's Hermes (v250829098) has and the only published Hermes binary, 0.12, lacks.
// Add only what that version's include/hermes/VM/PredefinedStrings.def or lib/InternalJavaScript
// names. It has no toSorted, groupBy, iterator helpers, FinalizationRegistry or Symbol.dispose.
import { base64 } from '@scure/base';

import { latin1Of } from './wire';

function define(target, properties) {
  for (const [name, value] of Object.entries(properties)) {
    Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

function at(index) {
  return this[index < 0 ? this.length + index : index];
}
for (const { prototype } of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  define(prototype, { at });
}

define(Array.prototype, {
  toReversed() {
    return [...this].reverse();
  },
});

define(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });

define(Promise, {
  allSettled: (promises) =>
    Promise.all(
      [...promises].map((promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
});

// Named groups, as far as xmldom needs them to load. Babel takes care of those in literals.
const unnamed = (pattern) =>
  typeof pattern === 'string' ? pattern.replace(/\(\?<\w+>/g, '(') : pattern;
define(globalThis, {
  RegExp: new Proxy(RegExp, {
    construct: (Original, [pattern, flags]) => new Original(unnamed(pattern), flags),
  }),
});

function TextEncoder() {}
TextEncoder.prototype.encode = (text = '') => {
  const latin1 = unescape(encodeURIComponent(text));
  const bytes = new Uint8Array(latin1.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = latin1.charCodeAt(index);
  return bytes;
};

/** From Hermes's doc/IntlAPIs.md: one of the two phones ignores or refuses these. */
const UNSUPPORTED_OPTIONS = [
  'compactDisplay',
  'dayPeriod',
  'formatMatcher',
  'fractionalSecondDigits',
  'notation',
  'numberingSystem',
  'signDisplay',
];

/** This binary has no locale data. So these show which parts of Intl are called, not their wording. */
function intlService(methods) {
  return function (_locale, options = {}) {
    const unsupported = UNSUPPORTED_OPTIONS.find((name) => name in options);
    if (unsupported) throw new RangeError(`Not on every phone: ${unsupported}`);
    return methods;
  };
}

define(globalThis, {
  TextEncoder,
  atob: (text) => latin1Of(base64.decode(text)),
  Intl: {
    Collator: intlService({ compare: (a, b) => a.localeCompare(b) }),
    DateTimeFormat: intlService({ format: (date) => date.toISOString() }),
    NumberFormat: intlService({ format: String }),
  },
});
