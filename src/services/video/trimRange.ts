import { LIMITS } from '@/domain/limits';
import { SECOND } from '@/domain/time';

const SHORTEST_MS = SECOND;
const NOTICEABLE_JUMP_MS = 2.5 * SECOND;
const END_STEP_MS = SECOND / 2;

/** A stretch of a clip, on the file's own clock. */
export interface TrimRange {
  startMs: number;
  endMs: number;
}

export interface Timeline extends TrimRange {
  /**
   * The later moments at which a cut may start, in order: the key frames. Starting anywhere else
   * would need the frames before it, and those are what the person wants gone.
   */
  keyFramesMs: number[];
}

export type TrimEdge = 'start' | 'end';

export function lengthOf({ startMs, endMs }: TrimRange): number {
  return endMs - startMs;
}

export function startPoints({ startMs, endMs, keyFramesMs }: Timeline): number[] {
  return [startMs, ...keyFramesMs.filter((point) => point <= endMs - SHORTEST_MS)];
}

/** Whether the start jumps far enough for the person to notice, and to be owed a reason. */
export function hasFewStarts(timeline: Timeline): boolean {
  return lengthOf(timeline) / startPoints(timeline).length > NOTICEABLE_JUMP_MS;
}

function nearestStart(timeline: Timeline, wantedMs: number): number {
  return startPoints(timeline).reduce((best, point) =>
    Math.abs(point - wantedMs) < Math.abs(best - wantedMs) ? point : best,
  );
}

function from(timeline: Timeline, startMs: number, wantedEndMs: number): TrimRange {
  const latest = Math.min(timeline.endMs, startMs + LIMITS.videoMs);
  return { startMs, endMs: Math.min(latest, Math.max(wantedEndMs, startMs + SHORTEST_MS)) };
}

export function firstRange(timeline: Timeline): TrimRange {
  return from(timeline, timeline.startMs, Infinity);
}

/** Moves one edge, and pulls the other along when the range would be too long or too short. */
export function moveEdge(
  timeline: Timeline,
  range: TrimRange,
  edge: TrimEdge,
  wantedMs: number,
): TrimRange {
  if (edge === 'start') return from(timeline, nearestStart(timeline, wantedMs), range.endMs);
  const endMs = Math.min(wantedMs, timeline.endMs);
  const pulledStart = startPoints(timeline).find(
    (point) => point >= Math.max(range.startMs, endMs - LIMITS.videoMs),
  );
  const canPull = pulledStart !== undefined && pulledStart <= endMs - SHORTEST_MS;
  return from(timeline, canPull ? pulledStart : range.startMs, endMs);
}

/** Moves the whole range, keeping its length as far as the clip allows. */
export function slideRange(timeline: Timeline, range: TrimRange, wantedStartMs: number): TrimRange {
  const length = lengthOf(range);
  const startMs = nearestStart(timeline, Math.min(wantedStartMs, timeline.endMs - length));
  return from(timeline, startMs, startMs + length);
}

/** One step for a button, an arrow key or a screen reader. */
export function stepEdge(
  timeline: Timeline,
  range: TrimRange,
  edge: TrimEdge,
  direction: 1 | -1,
): TrimRange {
  if (edge === 'end') return moveEdge(timeline, range, edge, range.endMs + direction * END_STEP_MS);
  const points = startPoints(timeline);
  const next = points[points.indexOf(range.startMs) + direction];
  return next === undefined ? range : moveEdge(timeline, range, edge, next);
}
