import { useTranslation } from 'react-i18next';
import { SpecialistPicker } from '../../components/booking/SpecialistPicker';
import { Notice, Screen } from '../../components/common';
import type { StackProps } from '../../navigation/routes';
import { chooseSpecialist, useBookingChoices } from '../../store/bookingDraft';
import { BackToFirstStep, bookingStep } from './steps';

export function BookSpecialistScreen({ navigation }: StackProps<'BookSpecialist'>) {
  const { t } = useTranslation();
  const { specialty } = useBookingChoices();
  if (!specialty) return <BackToFirstStep />;

  return (
    <Screen title={t('booking.steps.specialist')} step={bookingStep(2)}>
      <SpecialistPicker
        specialty={specialty}
        onChoose={(specialist) => {
          chooseSpecialist(specialist);
          navigation.navigate('BookTime');
        }}
      />
      <Notice quiet icon="award" text={t('booking.certified')} />
    </Screen>
  );
}
