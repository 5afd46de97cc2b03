import { fetch as streamingFetch } from 'expo/fetch';

import type { Adapters } from '@/services/adapters';
import { singleTab } from '@/services/singleTab';

import { cipher } from './device/cipher.native';
import { connectivity } from './device/connectivity.native';
import { files } from './device/files.native';
import { secrets } from './device/secrets.native';
import { upload } from './device/upload.native';
import { serverAddress } from './serverAddress';

export function createDeviceAdapters(): Adapters {
  // Also starts watching the network.
  serverAddress.get();
  return {
    get serverUrl() {
      return serverAddress.get();
    },
    fetch: streamingFetch as typeof fetch,
    upload,
    files,
    secrets,
    cipher,
    connectivity,
    tabs: singleTab(),
  };
}
