import { afterEach, expect, test, vi } from 'vitest';

import { captureDate } from '@/services/video/captureDate';

const APPLE = 'com.apple.quicktime.creationdate';
const exported = new Date('2024-02-02T12:00:00Z');

afterEach(() => void vi.unstubAllEnvs());

test.each([
  [{ [APPLE]: '2019-07-24T23:55:40-0700' }, '2019-07-24'],
  [{ [APPLE]: '2019-02-12T00:05:00+14:00' }, '2019-02-12'],
  [{ '©day': '2011-05-06T23:59:00' }, '2011-05-06'],
  [{ DATE_RECORDED: '2008-08-08' }, '2008-08-08'],
  [{ 'com.samsung.android.utc_offset': '+1300' }, '2024-02-03'],
])('%o is %s in every zone', (raw, day) => {
  for (const zone of ['Pacific/Kiritimati', 'Pacific/Pago_Pago', 'UTC']) {
    vi.stubEnv('TZ', zone);
    expect(captureDate({ raw, creationTime: exported })?.day).toBe(day);
  }
});

test.each(['2010', 'last summer', '2019-13-45T10:00:00+0100', '2999-01-01'])(
  'the tag "%s" gives way to the container',
  (text) => {
    expect(captureDate({ raw: { date: text }, creationTime: exported })?.moment).toEqual(exported);
  },
);

test.each([undefined, new Date(0), new Date('1904-01-02'), new Date('2999-01-01'), new Date(NaN)])(
  'a container time of %s is no date',
  (creationTime) => {
    expect(captureDate({ creationTime })).toBeNull();
  },
);
