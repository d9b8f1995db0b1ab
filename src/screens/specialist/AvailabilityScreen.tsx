import { SLOT_MINUTES } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { AddSlotsCard } from '../../components/availability/AddSlotsCard';
import { OwnSlots } from '../../components/availability/OwnSlots';
import { Screen } from '../../components/common';
import { DutyCard } from '../../components/staff/DutyCard';
import { WeekStrip } from '../../components/staff/WeekStrip';
import { useDayChoice } from '../../hooks/useDayChoice';

export function AvailabilityScreen() {
  const { t } = useTranslation();
  const choice = useDayChoice();

  return (
    <Screen
      root
      title={t('availability.title')}
      subtitle={t('availability.subtitle', { minutes: SLOT_MINUTES })}
    >
      <DutyCard />
      <WeekStrip {...choice} />
      {choice.day >= choice.today && <AddSlotsCard day={choice.day} />}
      <OwnSlots day={choice.day} />
    </Screen>
  );
}
