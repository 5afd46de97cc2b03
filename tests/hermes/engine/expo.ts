// The globals of Expo's src/winter/runtime.native.ts, and the streams that its bundler adds.
import 'expo/virtual/streams';

import structuredClone from '@ungap/structured-clone';
import { installAbortSignalPatch } from 'expo/src/winter/AbortSignal';
import { DOMException } from 'expo/src/winter/DOMException';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

Object.assign(globalThis, { TextDecoder, DOMException, structuredClone });
installAbortSignalPatch(AbortSignal);

// Loaded late, because it needs TextDecoder as it loads.
const { URL, URLSearchParams } = require('whatwg-url-minimum'); // eslint-disable-line @typescript-eslint/no-require-imports
Object.assign(globalThis, { URL, URLSearchParams });
