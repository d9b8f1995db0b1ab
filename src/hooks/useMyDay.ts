import type { ClinicDay } from '@hemstund/contract';
import { useApiQuery } from './useApi';

export const useMyDay = (day: ClinicDay) => useApiQuery('GET /my-day', { query: { day } });
