import type { ClinicDay } from '@hemstund/contract';
import { useApiMutation, useApiQuery } from './useApi';

const stale = ['GET /availability'] as const;

export const useOwnSlots = (day: ClinicDay) => useApiQuery('GET /availability', { query: { day } });

export const useAddSlots = () => useApiMutation('POST /availability', { stale });

export const useRemoveSlot = () => useApiMutation('DELETE /availability/:id', { stale });
