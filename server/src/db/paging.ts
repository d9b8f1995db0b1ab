import { PAGE_SIZE, type Page } from '@hemstund/contract';
import { id as uuid, instant } from '@hemstund/contract/schemas';
import { asc, desc, sql, type SQLWrapper } from 'drizzle-orm';
import { z } from 'zod';
import { Refusal } from '../http/refusal';

const cursorParts = z.tuple([instant.refine((time) => time.getTime() >= 0), uuid]);

interface Order {
  time: SQLWrapper;
  id: SQLWrapper;
  direction: 'oldest_first' | 'latest_first';
}

/** The parts of a query for one page. It starts after a (time, id) pair, so late pages cost no more than the first. */
export function paging({ time, id, direction }: Order, cursor: string | undefined) {
  const [sort, isAfter] = direction === 'oldest_first' ? [asc, sql`>`] : [desc, sql`<`];
  const start = cursor ? cursorParts.safeParse(cursor.split('_')) : undefined;
  if (start?.error) throw new Refusal('invalid_input', { cursor: 'Use the `next` of an earlier page.' });
  return {
    where: start && sql`(${time}, ${id}) ${isAfter} ${start.data}`,
    orderBy: [sort(time), sort(id)],
    // The extra row tells whether another page follows.
    limit: PAGE_SIZE + 1,
  };
}

export function toPage<Row extends { id: string }>(rows: Row[], timeOf: (row: Row) => Date): Page<Row> {
  const items = rows.slice(0, PAGE_SIZE);
  const last = rows.length > PAGE_SIZE ? items.at(-1) : undefined;
  return { items, next: last ? `${timeOf(last).toISOString()}_${last.id}` : null };
}
