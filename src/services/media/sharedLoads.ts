interface Load<Value> {
  result: Promise<Value>;
  controller: AbortController;
  waiting: number;
}

/** Runs one load for all who ask for the same thing, and stops it when the last of them gives up. */
export class SharedLoads<Value> {
  private readonly loads = new Map<string, Load<Value>>();

  join(
    name: string,
    start: (signal: AbortSignal) => Promise<Value>,
    signal?: AbortSignal,
  ): Promise<Value> {
    const load = this.loads.get(name) ?? this.begin(name, start);
    load.waiting++;
    signal?.addEventListener('abort', () => {
      if (--load.waiting > 0) return;
      this.end(name, load);
      load.controller.abort();
    });
    return load.result;
  }

  private begin(name: string, start: (signal: AbortSignal) => Promise<Value>): Load<Value> {
    const controller = new AbortController();
    const result = start(controller.signal).finally(() => this.end(name, load));
    const load: Load<Value> = { result, controller, waiting: 0 };
    this.loads.set(name, load);
    return load;
  }

  private end(name: string, load: Load<Value>): void {
    if (this.loads.get(name) === load) this.loads.delete(name);
  }
}
