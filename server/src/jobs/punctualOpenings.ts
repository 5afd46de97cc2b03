import { setTimeout as wait } from 'node:timers/promises';

import { SECOND } from '@/domain/time';

import type { Context } from '../context';
import { fadeAndOpen } from './openings';

/** Longer than the pause between two runs of the job, so that every opening is seen coming. */
const LOOK_AHEAD_MS = SECOND;
const LONGEST_HOLD_MS = 2 * SECOND;

export interface PunctualOpenings {
  /** `fadeAndOpen`, and again at the very moment of an opening that is about to come. */
  openOnTime(): Promise<void>;
  underWay(): Promise<unknown> | undefined;
}

/**
 * At midnight a crowd asks at once, and the openings would queue behind its requests. So requests
 * give way for a moment. This is only for speed: a request that comes first opens its own capsule.
 */
export function createPunctualOpenings(context: Context): PunctualOpenings {
  const { db, clock } = context;
  let hold: { from: number; over: Promise<unknown> } | undefined;

  async function nextOpening(): Promise<number> {
    const next = await db
      .selectFrom('capsules')
      .select('opens_at')
      .where('state', '<>', 'open')
      .where('opens_at', '>', new Date(clock.now()))
      .orderBy('opens_at')
      .limit(1)
      .executeTakeFirst();
    return next ? +next.opens_at : Infinity;
  }

  async function openOnTime(): Promise<void> {
    await fadeAndOpen(context);
    const from = await nextOpening();
    // A timer may fire a millisecond early.
    const leadMs = from - clock.now() + 2;
    if (leadMs > LOOK_AHEAD_MS) return;
    const opening = wait(leadMs).then(() => fadeAndOpen(context));
    const patience = wait(leadMs + LONGEST_HOLD_MS, undefined, { ref: false });
    hold = { from, over: Promise.race([Promise.allSettled([opening]), patience]) };
    await opening.finally(() => (hold = undefined));
  }

  return { openOnTime, underWay: () => (hold && clock.now() >= hold.from ? hold.over : undefined) };
}
