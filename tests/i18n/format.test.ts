import { afterEach, expect, test, vi } from 'vitest';

import { KIB, MIB } from '@/domain/limits';
import { LOCALES } from '@/domain/model';
import { DAY, HOUR, MINUTE, SECOND } from '@/domain/time';
import { formatFor } from '@/i18n/format';

const en = formatFor('en', 'GB');

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

test.each([
  [-5 * SECOND, '0 seconds', '0s'],
  [SECOND, '1 second', '1s'],
  [59.6 * SECOND, '1 minute', '1m'],
  [59.6 * MINUTE, '1 hour', '1h'],
  [23.6 * HOUR, '1 day', '1d'],
  [30 * DAY - 3 * SECOND, '30 days', '30d'],
  [500 * DAY, '500 days', '500d'],
  [18 * 365 * DAY, '18 years', '18y'],
])('%d ms left is %s', (ms, long, short) => {
  expect([en.timeLeft(ms), en.shortTimeLeft(ms)]).toEqual([long, short]);
});

test('a countdown gives its two largest units, and reaches zero only at the end', () => {
  expect(en.countdown(12 * DAY + 4.9 * HOUR)).toBe('12 days 4 hours');
  expect(en.countdown(2 * HOUR)).toBe('2 hours');
  expect(en.countdown(1)).toBe('1 second');
  expect(en.countdown(0)).toBe('0 seconds');
});

test('German declines days after a preposition', () => {
  const de = formatFor('de');
  expect([de.timeLeft(3 * DAY), de.timeUntil(3 * DAY), de.timeAgo(3 * DAY)]).toEqual([
    '3 Tage',
    'in 3 Tagen',
    'vor 3 Tagen',
  ]);
});

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a calendar day stays itself in %s',
  (zone) => {
    vi.stubEnv('TZ', zone);
    expect(formatFor('en', 'GB').calendarDay('2031-03-01')).toBe('1 March 2031');
  },
);

test("a moment is shown in the reader's zone, on either side of a daylight-saving change", () => {
  vi.stubEnv('TZ', 'Europe/Berlin');
  const de = formatFor('de');
  expect(de.dateTime('2031-03-29T17:00:00Z')).toBe('29. März 2031 um 18:00');
  expect(de.dateTime('2031-03-30T17:00:00Z')).toBe('30. März 2031 um 19:00');
});

test('Turkish capitals keep their dots', () => {
  expect(formatFor('tr').upperCase('gizlilik ayarları')).toBe('GİZLİLİK AYARLARI');
  expect(en.upperCase('privacy')).toBe('PRIVACY');
});

test('durations, sizes, lists and names', () => {
  expect([0, 7400, 299_600].map(en.duration)).toEqual(['0:00', '0:07', '5:00']);
  expect([1, 150 * MIB, 2 * KIB * MIB].map(en.bytes)).toEqual(['1 KB', '150 MB', '2 GB']);
  expect(formatFor('fr').bytes(1.5 * MIB)).toBe('1,5 Mo');
  expect([[], ['A'], ['A', 'B', 'C']].map(en.list)).toEqual(['', 'A', 'A, B and C']);
  expect(en.personName({ displayName: null })).toBe('Former member');
});

test.each(LOCALES)('%s needs no more of Intl than Hermes has', (locale) => {
  vi.stubGlobal('Intl', { DateTimeFormat: Intl.DateTimeFormat, NumberFormat: Intl.NumberFormat });
  const format = formatFor(locale);
  expect(format.timeUntil(3 * DAY)).toMatch(/^\D*3 \D+$/);
  expect(format.list(['A', 'B'])).toMatch(/^A \w+ B$/);
  expect(format.dateTime('2031-06-15T12:00:00Z')).toContain('2031');
});
