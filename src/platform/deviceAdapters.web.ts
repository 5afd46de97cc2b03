import type { Adapters } from '@/services/adapters';

import { cipher, writeSegments } from './device/cipher.web';
import { connectivity } from './device/connectivity.web';
import { files } from './device/files.web';
import { secrets } from './device/secrets.web';
import { tabs } from './device/tabs.web';
import { upload } from './device/upload.web';

export function createDeviceAdapters(): Adapters {
  return {
    serverUrl: window.location.origin,
    // Kept out of the browser's cache, which would hold names and addresses in the clear.
    fetch: (url, init) => fetch(url, { ...init, cache: 'no-store' }),
    upload,
    files,
    secrets,
    cipher,
    writeSegments,
    connectivity,
    tabs,
  };
}
