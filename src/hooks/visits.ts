import { FREE_TIME_ROUTES } from './booking';
import { useApiQuery } from './useApi';
import { useVisitMutation } from './useVisit';

export const useVisitRecord = (id: string) => useApiQuery('GET /visits/:id/record', { params: { id } });

export const useCancelVisit = () => useVisitMutation('POST /visits/:id/cancel', { stale: FREE_TIME_ROUTES });
