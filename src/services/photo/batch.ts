import type { PickedFile } from '../pickedFile';
import type { PreparedMemory } from '../preparedMemory';

export interface BatchSteps {
  /** How many photos may be in memory at once, being prepared or waiting their turn. */
  lookahead: number;
  prepare(file: PickedFile): Promise<PreparedMemory>;
  deliver(prepared: PreparedMemory, file: PickedFile): Promise<void>;
  /** Called once for each file that was tried, in order. */
  onSettled(file: PickedFile, failure: { error: unknown } | null): void;
  signal: AbortSignal;
}

type Attempt = { prepared: PreparedMemory } | { error: unknown };

/**
 * Prepares several files at once but delivers them in the order given. One file's failure never
 * stops the others, and every file is discarded in the end, also after an abort.
 */
export async function runBatch(files: PickedFile[], steps: BatchSteps): Promise<void> {
  const waiting = [...files];
  const started: { file: PickedFile; attempt: Promise<Attempt> }[] = [];

  function startMore(): void {
    if (steps.signal.aborted) return;
    for (const file of waiting.splice(0, steps.lookahead - started.length)) {
      const attempt = steps.prepare(file).then(
        (prepared) => ({ prepared }),
        (error: unknown) => ({ error }),
      );
      started.push({ file, attempt });
    }
  }

  async function settle(file: PickedFile, attempt: Attempt): Promise<void> {
    if ('error' in attempt) return steps.onSettled(file, attempt);
    await steps.deliver(attempt.prepared, file).then(
      () => steps.onSettled(file, null),
      (error: unknown) => steps.onSettled(file, { error }),
    );
  }

  startMore();
  for (let next = started[0]; next; next = started[0]) {
    const attempt = await next.attempt;
    if (!steps.signal.aborted) await settle(next.file, attempt);
    next.file.discard();
    started.shift();
    startMore();
  }
  for (const file of waiting) file.discard();
}
