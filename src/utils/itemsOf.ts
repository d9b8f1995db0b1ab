import type { Page } from '@hemstund/contract';

/** The items of a paged list, as far as it has been fetched. */
export function itemsOf<Item>(list: { pages: Page<Item>[] } | undefined): Item[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}
