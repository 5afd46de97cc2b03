import { resolve } from 'node:path';

import { expect, test } from 'vitest';

import { readSettings } from '../../src/settings';

const S3 = {
  DATABASE_URL: 'postgres://capsule@127.0.0.1/capsule',
  S3_ENDPOINT: 'http://127.0.0.1:8333',
  S3_BUCKET: 'capsules',
  S3_ACCESS_KEY_ID: 'id',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test('with nothing set it is embedded, on loopback, and trusts no proxy', () => {
  expect(readSettings({ PORT: '', HOST: '  ' })).toMatchObject({
    host: '127.0.0.1',
    port: 8080,
    dataDir: resolve('data'),
    databaseUrl: null,
    s3: null,
    trustProxy: false,
    allowedOrigins: [],
  });
});

test('values are read as people write them', () => {
  const settings = readSettings({
    ...S3,
    PORT: ' 9000\r',
    CAPSULE_QUOTA_GIB: '0.5',
    TRUST_PROXY: '127.0.0.1, ::1,10.0.0.0/8',
    ALLOWED_ORIGINS: 'http://localhost:8081/',
  });
  expect(settings).toMatchObject({
    port: 9000,
    capsuleQuotaBytes: 2 ** 29,
    trustProxy: ['127.0.0.1', '::1', '10.0.0.0/8'],
    allowedOrigins: ['http://localhost:8081'],
    s3: { publicEndpoint: S3.S3_ENDPOINT, region: 'us-east-1' },
  });
});

test.for<[Record<string, string>, string]>([
  [{ PORT: 'eighty' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ PORT: '65536' }, 'PORT must be a whole number from 0 to 65535.'],
  [{ HOST: 'http://localhost' }, 'HOST must be an IP address or a host name.'],
  [{ CAPSULE_QUOTA_GIB: '5GB' }, 'CAPSULE_QUOTA_GIB must be a number, such as 50.'],
  [{ LOG_LEVEL: 'loud' }, 'LOG_LEVEL must be one of silent, error, warn, info, debug.'],
  [
    { TRUST_PROXY: 'true' },
    'TRUST_PROXY must list the addresses of your proxies, such as 127.0.0.1.',
  ],
  [{ ALLOWED_ORIGINS: '*' }, 'ALLOWED_ORIGINS must start with http:// or https://.'],
  [
    { DATABASE_URL: 'mysql://root:hunter2@localhost' },
    'DATABASE_URL must look like postgres://user:password@host/database.',
  ],
  [{ ...S3, S3_ENDPOINT: 'localhost:8333' }, 'S3_ENDPOINT must start with http:// or https://.'],
  [{ ...S3, S3_BUCKET: '' }, 'S3_BUCKET must be set too, since S3_ENDPOINT is.'],
  [{ ...S3, DATABASE_URL: '' }, 'DATABASE_URL must be set too, since S3_ENDPOINT is.'],
])('%j gets one line', ([variables, line]) => {
  expect(() => readSettings(variables)).toThrow(expect.objectContaining({ message: line }));
});
