export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export function toInstant(epochMs: number): string {
  return new Date(epochMs).toISOString();
}

/** The calendar day, as YYYY-MM-DD, on which a moment falls in this device's zone. */
export function toLocalDay(moment: Date): string {
  return toInstant(moment.getTime() - moment.getTimezoneOffset() * MINUTE).slice(0, 10);
}
