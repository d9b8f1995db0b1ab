import type { FreeSlot, Offer, Specialty, VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { capitalize, formatDayAndTime, specialtyName } from '../../utils/format';
import { SlotPicker } from '../booking/SlotPicker';
import { SpecialistPicker } from '../booking/SpecialistPicker';
import { SpecialtyPicker } from '../booking/SpecialtyPicker';
import { Heading } from '../common';
import { ChoiceRow } from './ChoiceRow';

/** With whom and when, chosen in this order. */
export interface OfferChoice {
  specialty?: Specialty;
  specialist?: VisitSummary['specialist'];
  slot?: FreeSlot;
}

interface Props {
  choice: OfferChoice;
  onChange: (choice: OfferChoice) => void;
}

/** Asks for the first thing that is still to be chosen. */
export function OfferPicker({ choice, onChange }: Props) {
  const { t } = useTranslation();
  const takeOffer = ({ specialist, ...slot }: Offer) =>
    onChange({ specialty: specialist.specialty, specialist, slot });

  if (choice.specialist) {
    return (
      <SlotPicker specialistId={choice.specialist.id} onChoose={(slot) => onChange({ ...choice, slot })} />
    );
  }
  return (
    <>
      <Heading>{t(choice.specialty ? 'booking.steps.specialist' : 'booking.steps.specialty')}</Heading>
      {choice.specialty ? (
        <SpecialistPicker
          specialty={choice.specialty}
          onChoose={(specialist) => onChange({ ...choice, specialist })}
        />
      ) : (
        <SpecialtyPicker onChoose={(specialty) => onChange({ specialty })} onFirstAvailable={takeOffer} />
      )}
    </>
  );
}

export function OfferRows({ choice: { specialty, specialist, slot }, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <>
      {specialty && (
        <ChoiceRow
          label={t('coordinator.book.specialty')}
          value={specialtyName(specialty)}
          onChange={() => onChange({})}
        />
      )}
      {specialist && (
        <ChoiceRow
          label={t('coordinator.book.specialist')}
          value={specialist.name}
          onChange={() => onChange({ specialty })}
        />
      )}
      {slot && (
        <ChoiceRow
          label={t('common.time')}
          value={capitalize(formatDayAndTime(slot.start))}
          onChange={() => onChange({ specialty, specialist })}
        />
      )}
    </>
  );
}
