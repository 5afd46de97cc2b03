import type { MemoryFilter } from '@/domain/api/memories';
import type { Page } from '@/domain/api/route';
import { LIMITS } from '@/domain/limits';

import type { OpenedMemory } from '../memories';
import { COMPARISONS, type Comparison, type ListName, orderOf, type Place, placeOf } from './order';

/** About two screens of tiles. Later pages grow, so that a long scroll takes few requests. */
const FIRST_PAGE = 48;

export type PageQuery = MemoryFilter & { cursor?: string; limit: number };

export interface ListSource {
  readPage(query: PageQuery): Promise<Page<OpenedMemory>>;
  memories(): Iterable<OpenedMemory>;
  announce(): void;
}

export interface ListState {
  memories: OpenedMemory[];
  /** False until the first page has arrived. */
  isLoaded: boolean;
  isComplete: boolean;
  error: unknown;
}

/** How far the pages have reached. With no cursor, they have reached the end. */
interface Reach {
  last?: Place;
  cursor: string | null;
  count: number;
}

/**
 * The shelf's memories in one review state, up to where its pages have reached. It stores no
 * memories itself, so no two lists can disagree about one.
 */
export class ShelfList {
  readonly compare: Comparison;
  private reach?: Reach;
  private error: unknown = null;
  private loading?: Promise<void>;
  private cached?: ListState;
  private isWanted = false;
  private life = 0;

  constructor(
    private readonly name: ListName,
    private readonly source: ListSource,
  ) {
    this.compare = COMPARISONS[orderOf(name)];
  }

  get state(): ListState {
    return (this.cached ??= {
      memories: this.collect(),
      isLoaded: this.reach !== undefined,
      isComplete: this.reach?.cursor === null,
      error: this.error,
    });
  }

  /** Reads the first page, unless that is done. None of the loads reject: see `state.error`. */
  start(): Promise<void> {
    return this.reach ? Promise.resolve() : this.retry();
  }

  /** Does nothing after a failure, since a list view asks again each time its state changes. */
  loadMore(): Promise<void> {
    return this.error ? Promise.resolve() : this.retry();
  }

  retry(): Promise<void> {
    if (this.reach?.cursor === null) return Promise.resolve();
    return this.loading ?? this.load(() => this.pageAfter(this.reach));
  }

  /** Reads to the end, or for as long as the signal allows. */
  async loadAll(signal?: AbortSignal): Promise<void> {
    const { life } = this;
    do await this.loadMore();
    while (this.reach?.cursor && !this.error && !signal?.aborted && life === this.life);
  }

  /** Reads again as much as had been read, for when events may have been missed. */
  async reload(): Promise<void> {
    while (this.loading) await this.loading;
    if (!this.isWanted) return;
    const wanted = this.reach?.cursor === null ? Infinity : (this.reach?.count ?? 0);
    await this.load(async () => {
      let reach = await this.pageAfter(undefined);
      while (reach.cursor && reach.count < wanted) reach = await this.pageAfter(reach);
      return reach;
    });
  }

  invalidate(): void {
    this.cached = undefined;
  }

  reset(): void {
    this.life++;
    this.isWanted = false;
    this.error = null;
    this.reach = this.loading = undefined;
  }

  private load(read: () => Promise<Reach>): Promise<void> {
    const { life } = this;
    const finish = (reach: Reach | undefined, error: unknown): void => {
      if (life !== this.life) return;
      this.reach = reach;
      this.error = error;
      this.loading = undefined;
      this.source.announce();
    };
    this.isWanted = true;
    return (this.loading = read().then(
      (reach) => finish(reach, null),
      (error: unknown) => finish(this.reach, error),
    ));
  }

  private async pageAfter(before: Reach | undefined): Promise<Reach> {
    const count = before?.count ?? 0;
    const { items, nextCursor } = await this.source.readPage({
      review: this.name === 'all' ? undefined : this.name,
      order: orderOf(this.name),
      cursor: before?.cursor ?? undefined,
      limit: Math.min(LIMITS.pageSize, Math.max(FIRST_PAGE, 2 * count)),
    });
    const last = items.at(-1);
    return { last: last && placeOf(last), cursor: nextCursor, count: count + items.length };
  }

  private collect(): OpenedMemory[] {
    const { reach, name, compare } = this;
    if (!reach) return [];
    const edge = reach.cursor === null ? undefined : reach.last;
    const within: OpenedMemory[] = [];
    for (const memory of this.source.memories()) {
      const belongs = name === 'all' || memory.review === name;
      if (belongs && (!edge || compare(memory, edge) <= 0)) within.push(memory);
    }
    return within.sort(compare);
  }
}
