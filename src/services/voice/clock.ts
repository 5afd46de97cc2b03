import { SECOND } from '@/domain/time';

function minutesAndSeconds(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A running time, rounded down as a stopwatch shows it: 1:07. */
export function formatClock(ms: number): string {
  return minutesAndSeconds(Math.floor(Math.max(0, ms) / SECOND));
}

/** With tenths of a second: 1:07.4. */
export function formatFineClock(ms: number): string {
  const tenths = Math.round(ms / 100);
  return `${minutesAndSeconds(Math.floor(tenths / 10))}.${tenths % 10}`;
}
