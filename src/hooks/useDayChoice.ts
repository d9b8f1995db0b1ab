import { clinicDayOf, MINUTE_MS, type ClinicDay } from '@hemstund/contract';
import { useState } from 'react';
import { useNow } from './useNow';

export interface DayChoice {
  day: ClinicDay;
  today: ClinicDay;
  setDay: (day: ClinicDay) => void;
}

/** The day that a staff screen shows. Left on today, it follows the calendar past midnight. */
export function useDayChoice(): DayChoice {
  const today = clinicDayOf(useNow(MINUTE_MS));
  const [otherDay, setOtherDay] = useState<ClinicDay | null>(null);
  return { day: otherDay ?? today, today, setDay: (day) => setOtherDay(day === today ? null : day) };
}
