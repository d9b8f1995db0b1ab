import { PAGE_SIZE } from '@hemstund/contract';
import { expect } from 'vitest';

export const idsOf = (items) => items.map(({ id }) => id);

/** The items of a list that must fill its first page and end on its second. */
export async function bothPages(person, key, { params = {}, query = {} } = {}) {
  const first = await person.call(key, { params, query });
  const second = await person.call(key, { params, query: { ...query, cursor: first.next } });
  expect([first.items.length, second.next]).toEqual([PAGE_SIZE, null]);
  return [...first.items, ...second.items];
}
