import { PAGE_SIZE, type ListPage } from '@ar-clothing/contract';
import { lt, type Column, type SQL } from 'drizzle-orm';

/** Fetch this many rows, by descending `seq`; the extra one shows that another page follows. */
export const PAGE_FETCH = PAGE_SIZE + 1;

export const beforeCursor = (seq: Column, cursor: string | undefined): SQL | undefined =>
  cursor ? lt(seq, Number(cursor)) : undefined;

export function toPage<Row extends { seq: number }>(rows: Row[]): ListPage<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? String(items[PAGE_SIZE - 1].seq) : null };
}

export const wholeList = <Item>(items: Item[]): ListPage<Item> => ({ items, nextCursor: null });
