import type { ClinicDay } from '@hemstund/contract';
import { useIsFocused } from '@react-navigation/native';
import { useApiQuery } from './useApi';
import { PRESENCE_POLL_MS } from './useMeeting';

/** Each read of the reasons is logged, so it is not polled from behind another screen. */
export function useMyDay(day: ClinicDay) {
  const refetchInterval = useIsFocused() && PRESENCE_POLL_MS;
  return useApiQuery('GET /my-day', { query: { day } }, { refetchInterval });
}
