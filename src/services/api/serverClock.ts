import { EventEmitter } from 'eventemitter3';

import { SECOND } from '@/domain/time';

/** A smaller step is only the difference between two journeys over the network. */
const NOTICEABLE_MS = 2 * SECOND;

/** The server's time, for countdowns: a phone's own clock may be a day wrong. */
export class ServerClock extends EventEmitter<{ corrected: [] }> {
  private offsetMs = 0;

  now(): number {
    return Date.now() + this.offsetMs;
  }

  /** A reading is as old as its journey here, so this clock never runs ahead of the server's. */
  observe(serverTime: number): void {
    const step = serverTime - this.now();
    this.offsetMs += step;
    if (Math.abs(step) > NOTICEABLE_MS) this.emit('corrected');
  }
}
