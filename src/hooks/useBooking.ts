import {
  clinicDayOf,
  type ClinicDay,
  type FreeSlot,
  type RouteKey,
  type Specialty,
} from '@hemstund/contract';
import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { request } from '../api/request';
import { serverNow } from '../store/serverClock';
import { useApiMutation, useApiQuery } from './useApi';
import { useVisitMutation } from './useVisit';

/** Whatever takes or frees a slot makes these stale. */
export const FREE_TIME_ROUTES: RouteKey[] = [
  'GET /specialties',
  'GET /specialties/:specialty/specialists',
  'GET /specialists/:id/slots',
  'GET /slots/:id',
];

export const useSpecialties = () => useApiQuery('GET /specialties');

export const useSpecialists = (specialty: Specialty) =>
  useApiQuery('GET /specialties/:specialty/specialists', { params: { specialty } });

/** Never from memory: a slot that was taken a minute ago may be free again. */
export const useSlot = (id: string) => useApiQuery('GET /slots/:id', { params: { id } }, { gcTime: 0 });

/** A specialist's free slots by day, a week at a time. */
export function useFreeSlots(specialistId: string) {
  return useInfiniteQuery({
    queryKey: ['GET /specialists/:id/slots', specialistId],
    queryFn: ({ pageParam }) => fetchFreeWeek(specialistId, clinicDayOf(pageParam || serverNow())),
    initialPageParam: '',
    getNextPageParam: (week) => week.later,
    select: groupByDay,
  });
}

/** Skips ahead over a week with nothing free. */
async function fetchFreeWeek(id: string, day: ClinicDay) {
  const weekFrom = (from: ClinicDay) =>
    request('GET /specialists/:id/slots', { params: { id }, query: { from } });
  const week = await weekFrom(day);
  return week.slots.length === 0 && week.later ? weekFrom(clinicDayOf(week.later)) : week;
}

function groupByDay({ pages }: InfiniteData<{ slots: FreeSlot[] }>) {
  const days = new Map<ClinicDay, FreeSlot[]>();
  for (const slot of pages.flatMap((week) => week.slots)) {
    const day = clinicDayOf(slot.start);
    days.set(day, [...(days.get(day) ?? []), slot]);
  }
  return days;
}

/** Not a query, since guesses are limited and nothing may ask again by itself. */
export const useAgreementCheck = () => useApiMutation('POST /agreements/check');

export const useBookVisit = () => useVisitMutation('POST /visits', { stale: FREE_TIME_ROUTES });

export const useCancelVisit = () => useVisitMutation('POST /visits/:id/cancel', { stale: FREE_TIME_ROUTES });
