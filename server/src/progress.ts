import { SECOND } from '@/domain/time';

/** Reports how far a step of long work has come. */
export type Progress = (step: string, done?: number, total?: number) => void;

/** One line that rewrites itself on a terminal; elsewhere, a line every few seconds. */
export function progressOn(stream: NodeJS.WriteStream): Progress {
  const intervalMs = stream.isTTY ? 100 : 5 * SECOND;
  let shownAt = -Infinity;
  return (step, done, total) => {
    const isFinished = done === total;
    if (!isFinished && performance.now() - shownAt < intervalMs) return;
    shownAt = performance.now();
    const line = total === undefined ? step : `${step}: ${done} of ${total}`;
    stream.write(stream.isTTY ? `\r${line}${isFinished ? '\n' : ''}` : `${line}\n`);
  };
}
