import { type Remote, wrap } from 'comlink';
import pLimit from 'p-limit';

import { MINUTE } from '@/domain/time';

/** A worker keeps its decoders' memory, so one that nobody needs is ended. */
const IDLE_MS = MINUTE;

export const WORKER_NOT_LOADED = 'The worker could not be loaded';

export type RunInWorker<Api> = <Result>(
  job: (api: Remote<Api>) => Promise<Result>,
) => Promise<Result>;

interface Member<Api> {
  worker: Worker;
  api: Remote<Api>;
  idleTimer?: ReturnType<typeof setTimeout>;
}

/** Gives each job a worker to itself, starting up to `size` of them as they are needed. */
export function createWorkerPool<Api>(size: number, start: () => Worker): RunInWorker<Api> {
  const limit = pLimit(size);
  const idle = new Set<Member<Api>>();

  function take(): Member<Api> {
    const [member] = idle;
    if (!member) {
      const worker = start();
      return { worker, api: wrap<Api>(worker) };
    }
    idle.delete(member);
    clearTimeout(member.idleTimer);
    return member;
  }

  function rest(member: Member<Api>): void {
    idle.add(member);
    member.idleTimer = setTimeout(() => {
      idle.delete(member);
      member.worker.terminate();
    }, IDLE_MS);
  }

  function run<Result>(job: (api: Remote<Api>) => Promise<Result>): Promise<Result> {
    const member = take();
    return new Promise((resolve, reject) => {
      // A worker that could not load would never answer.
      member.worker.onerror = () => {
        member.worker.terminate();
        reject(new Error(WORKER_NOT_LOADED));
      };
      job(member.api)
        .finally(() => rest(member))
        .then(resolve, reject);
    });
  }

  return (job) => limit(run, job) as ReturnType<typeof job>;
}
