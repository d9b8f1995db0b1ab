import { useTranslation } from 'react-i18next';
import { SlotPicker } from '../../components/booking/SlotPicker';
import { SpecialistRow } from '../../components/booking/SpecialistPicker';
import { Card, Screen } from '../../components/common';
import type { StackProps } from '../../navigation/routes';
import { chooseOffer, useBookingChoices } from '../../store/bookingDraft';
import { BackToFirstStep, bookingStep } from './steps';

export function BookTimeScreen({ navigation }: StackProps<'BookTime'>) {
  const { t } = useTranslation();
  const { specialist, slot } = useBookingChoices();
  if (!specialist) return <BackToFirstStep />;

  return (
    <Screen title={t('booking.steps.time')} step={bookingStep(3)}>
      <Card>
        <SpecialistRow specialist={specialist} />
      </Card>
      <SlotPicker
        key={specialist.id}
        specialistId={specialist.id}
        chosen={slot}
        onChoose={(chosen) => {
          chooseOffer({ ...chosen, specialist });
          navigation.navigate('BookReason');
        }}
      />
    </Screen>
  );
}
