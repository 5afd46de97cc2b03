import { defineBackgroundRefresh } from '@/platform/backgroundRefresh';

import { getClient } from './client';
import { refreshInBackground } from './systemNotices';

defineBackgroundRefresh(() => refreshInBackground(getClient()));
