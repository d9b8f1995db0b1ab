import type { Page, VisitSummary } from '@hemstund/contract';
import { InfiniteQueryObserver, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useSession } from '../../store/session';
import { itemsOf } from '../../utils/itemsOf';
import { stopAll } from '../../utils/stopAll';
import { userStorage } from '../storage/userStorage';
import { pagedQuery } from './options';

/** The only replies that reach the disk: a patient's two lists of visit summaries, which hold no health text. */
const LISTS = ['upcoming', 'past'] as const;
export type VisitList = (typeof LISTS)[number];

/** Raise this when `VisitSummary` changes shape. Copies in another format are ignored. */
const FORMAT = 1;
/** Each page that is kept is also fetched again at the next start. */
const PAGES_KEPT = 3;

interface Copy {
  format: number;
  updatedAt: number;
  data: InfiniteData<Page<VisitSummary>, string>;
}

const storageKey = (when: VisitList) => `visits/${when}`;

export const visitListQuery = (when: VisitList) => pagedQuery('GET /visits', { query: { when } });

/** A copy that cannot be read is as good as none: the lists then come from the server. */
export async function restoreVisitCopy(client: QueryClient, userId: string): Promise<void> {
  await Promise.allSettled(
    LISTS.map(async (when) => {
      const copy: Copy | null = JSON.parse((await userStorage(userId).getItem(storageKey(when))) ?? 'null');
      if (copy?.format !== FORMAT) return;
      client.setQueryData(visitListQuery(when).queryKey, copy.data, { updatedAt: copy.updatedAt });
    }),
  );
}

/** Keeps both lists fetched and saved, whether or not a screen shows them. */
export function keepVisitCopy(client: QueryClient, userId: string): () => void {
  const keep = (when: VisitList) =>
    new InfiniteQueryObserver(client, visitListQuery(when)).subscribe((list) => {
      if (!list.isSuccess || list.isFetching || useSession.getState().user?.id !== userId) return;
      const { pages, pageParams } = list.data;
      const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
      const copy = JSON.stringify({ format: FORMAT, updatedAt: list.dataUpdatedAt, data });
      void userStorage(userId).setItem(storageKey(when), copy);
    });
  return stopAll(...LISTS.map(keep));
}

/** A visit as the lists last had it, and when that was. */
export function findListedVisit(client: QueryClient, visitId: string) {
  for (const when of LISTS) {
    const list = client.getQueryState(visitListQuery(when).queryKey);
    const visit = itemsOf(list?.data).find(({ id }) => id === visitId);
    if (list && visit) return { visit, updatedAt: list.dataUpdatedAt };
  }
}
