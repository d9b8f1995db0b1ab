import type { ClinicDay } from '@hemstund/contract';
import { FREE_TIME_ROUTES } from './useBooking';
import { useApiMutation, useApiQuery, usePagedQuery } from './useApi';
import { useVisitMutation } from './useVisit';

export const useSchedule = (day: ClinicDay) => usePagedQuery('GET /schedule', { query: { day } });

export const useRecordNoShow = () => useVisitMutation('POST /visits/:id/no-show');

export const useFindPatient = () => useApiMutation('POST /patients/search');

export const useBookForPatient = () =>
  useVisitMutation('POST /patients/:id/visits', { stale: [...FREE_TIME_ROUTES, 'GET /tasks'] });

export const useTasks = () => usePagedQuery('GET /tasks', { query: {} });

export const useTask = (id: string) => useApiQuery('GET /tasks/:id', { params: { id } });

export const useCloseTask = () => useApiMutation('POST /tasks/:id/done', { stale: ['GET /tasks'] });
