import type { FreeSlot, Specialty, VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { capitalize, formatDayAndTime, specialtyName } from '../../utils/format';
import { SlotPicker } from '../booking/SlotPicker';
import { SpecialistPicker } from '../booking/SpecialistPicker';
import { SpecialtyPicker } from '../booking/SpecialtyPicker';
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
export function OfferPicker({ choice: { specialty, specialist }, onChange }: Props) {
  if (specialist)
    return (
      <SlotPicker
        specialistId={specialist.id}
        onChoose={(slot) => onChange({ specialty, specialist, slot })}
      />
    );
  if (specialty)
    return (
      <SpecialistPicker
        specialty={specialty}
        onChoose={(chosen) => onChange({ specialty, specialist: chosen })}
      />
    );
  return (
    <SpecialtyPicker
      onChoose={(chosen) => onChange({ specialty: chosen })}
      onFirstAvailable={(offer) =>
        onChange({ specialty: offer.specialist.specialty, specialist: offer.specialist, slot: offer })
      }
    />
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
