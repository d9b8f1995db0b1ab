import { addClinicDays, clinicDayOf, inClinicZone, type ClinicDay } from '@hemstund/contract';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayChoice } from '../../hooks/useDayChoice';
import { formatLongDay } from '../../utils/format';
import { DayStrip, Heading, IconButton } from '../common';

const DAYS_IN_WEEK = 7;

function weekOf(day: ClinicDay): ClinicDay[] {
  const monday = clinicDayOf(startOfISOWeek(inClinicZone(day)));
  return Array.from({ length: DAYS_IN_WEEK }, (_, index) => addClinicDays(monday, index));
}

/** Chooses any day, a week at a time. */
export function WeekStrip({ day, today, setDay }: DayChoice) {
  const { t } = useTranslation();
  const moveWeeks = (weeks: number) => setDay(addClinicDays(day, weeks * DAYS_IN_WEEK));

  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.title} aria-live="polite">
          <Heading>{day === today ? t('common.today') : formatLongDay(day)}</Heading>
        </View>
        {day !== today && (
          <IconButton
            icon="corner-up-left"
            label={t('coordinator.week.toToday')}
            onPress={() => setDay(today)}
          />
        )}
        <IconButton
          icon="chevron-left"
          label={t('coordinator.week.previous')}
          onPress={() => moveWeeks(-1)}
        />
        <IconButton icon="chevron-right" label={t('coordinator.week.next')} onPress={() => moveWeeks(1)} />
      </View>
      <DayStrip fitted days={weekOf(day)} value={day} onChange={setDay} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
