import { z } from 'zod';

import type { Page } from '@/domain/api/route';
import { Refusal } from '@/domain/refusals';

export interface PageRequest {
  cursor?: string;
  limit: number;
}

export function readCursor<Position>(cursor: string, shape: z.ZodType<Position>): Position {
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refusal('invalid_request');
  }
}

/** `rows` were read with a limit one higher than the page's, to learn whether more follow. */
export function toPage<Row, Item>(
  rows: Row[],
  limit: number,
  positionOf: (row: Row) => unknown,
  present: (row: Row) => Item,
): Page<Item> {
  const last = rows.length > limit ? rows[limit - 1] : undefined;
  return {
    items: rows.slice(0, limit).map(present),
    nextCursor: last ? Buffer.from(JSON.stringify(positionOf(last))).toString('base64url') : null,
  };
}

/** The part of a query builder that paging needs, for any table with a `seq` column. */
interface Sequenced<Column, Row> {
  where(column: Column, operator: '<' | '>', seq: number): Sequenced<Column, Row>;
  orderBy(column: Column, direction: 'asc' | 'desc'): Sequenced<Column, Row>;
  limit(count: number): Sequenced<Column, Row>;
  execute(): Promise<Row[]>;
}

/** Pages through rows in the order in which they were made. */
export async function pageBySequence<Column extends string, Row extends { seq: number }, Item>(
  rows: Sequenced<NoInfer<Column>, Row>,
  [column, direction]: [Column, 'asc' | 'desc'],
  { cursor, limit }: PageRequest,
  present: (row: Row) => Item,
): Promise<Page<Item>> {
  const rest = cursor
    ? rows.where(column, direction === 'asc' ? '>' : '<', readCursor(cursor, z.int()))
    : rows;
  const page = rest.orderBy(column, direction).limit(limit + 1);
  return toPage(await page.execute(), limit, ({ seq }) => seq, present);
}
