import { DAY, toInstant } from '@/domain/time';

/** The year of the oldest surviving photograph: scans of family albums carry real old dates. */
const EARLIEST_DAY = '1826-01-01';
/** Where clocks that were never set start. The day before is the same moment further west. */
const UNSET_CLOCK = /^(1899-12-3[01]|1903-12-31|1969-12-31|(1900|1904|1970|1980)-01-01)/;
/** A real day too, so only its very first second counts as an unset clock. */
const UNSET_CAMERA = /^\s*200[01]\D01\D01\D00:00:00/;

const NUMERIC_DATE = /^\s*(\d{4})[-:/.]\s?(\d{1,2})[-:/.]\s?(\d{1,2})/;
/** "Tue, 14 Jul 2020 …", which the PNG standard suggests. */
const WRITTEN_DATE = /\b(\d{1,2}) ([a-z]{3}) (\d{4})\b/i;
const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function dateParts(text: string): (string | number | undefined)[] {
  const numeric = NUMERIC_DATE.exec(text);
  if (numeric) return numeric.slice(1);
  const [, day, month = '', year] = WRITTEN_DATE.exec(text) ?? [];
  return [year, MONTHS.indexOf(month.toLowerCase()) + 1, day];
}

function calendarDay(text: string): string | null {
  const [year = NaN, month = NaN, day = NaN] = dateParts(text).map(Number);
  const date = new Date(Date.UTC(year, month - 1, day));
  // Date rolls 30 February over into March.
  const exists = date.getUTCFullYear() === year && date.getUTCMonth() === month - 1;
  return exists ? toInstant(date.getTime()).slice(0, 10) : null;
}

/**
 * The day on the camera's own clock, as YYYY-MM-DD. No zone is applied, so an evening photo stays
 * on its evening for every reader.
 */
export function firstBelievableDay(dates: string[], now: Date): string | null {
  // Somewhere east it is already tomorrow.
  const latestDay = toInstant(now.getTime() + DAY).slice(0, 10);
  const days = dates.filter((text) => !UNSET_CAMERA.test(text)).map(calendarDay);
  return (
    days.find((day) => day && day >= EARLIEST_DAY && day <= latestDay && !UNSET_CLOCK.test(day)) ??
    null
  );
}
