// The command line's own setTimeout ignores the delay, which would trip every watchdog at once.
const nextTurn = globalThis.setTimeout;

const timers = new Map();
let lastId = 0;
let isWaiting = false;

function wait() {
  if (isWaiting || timers.size === 0) return;
  isWaiting = true;
  nextTurn(() => {
    isWaiting = false;
    const [id, first] = [...timers].sort(([, a], [, b]) => a.dueAt - b.dueAt)[0] ?? [];
    if (first?.dueAt <= Date.now() && timers.delete(id)) first.callback();
    wait();
  });
}

export function setTimeout(callback, delayMs = 0) {
  timers.set(++lastId, { callback, dueAt: Date.now() + delayMs });
  wait();
  return lastId;
}

export const clearTimeout = (id) => void timers.delete(id);

export const stopTimers = () => timers.clear();
