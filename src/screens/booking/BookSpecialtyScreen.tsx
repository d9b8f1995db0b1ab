import { useTranslation } from 'react-i18next';
import { SpecialtyPicker } from '../../components/booking/SpecialtyPicker';
import { Screen } from '../../components/common';
import type { StackProps } from '../../navigation/routes';
import { chooseOffer, chooseSpecialty } from '../../store/bookingDraft';
import { bookingStep } from './steps';

export function BookSpecialtyScreen({ navigation }: StackProps<'BookSpecialty'>) {
  const { t } = useTranslation();
  return (
    <Screen title={t('booking.steps.specialty')} step={bookingStep(1)}>
      <SpecialtyPicker
        onChoose={(specialty) => {
          chooseSpecialty(specialty);
          navigation.navigate('BookSpecialist');
        }}
        onFirstAvailable={(offer) => {
          chooseOffer(offer);
          navigation.navigate('BookReason');
        }}
      />
    </Screen>
  );
}
