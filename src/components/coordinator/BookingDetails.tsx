import { REASON_MAX_CHARACTERS, VISIT_PRICE_SEK } from '@hemstund/contract';
import { staffBookingForm } from '@hemstund/contract/schemas';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { formatPrice } from '../../utils/format';
import { Notice, SegmentedControl } from '../common';
import { FormField } from '../common/FormField';
import { CancellationNotice } from '../visits/CancellationNotice';

interface Props {
  control: Control<z.input<typeof staffBookingForm>, unknown, z.output<typeof staffBookingForm>>;
  start: string;
  partner: string | null;
}

/** The last step of a coordinator's booking: the type, the reason, and the terms to tell the patient. */
export function BookingDetails({ control, start, partner }: Props) {
  const { t } = useTranslation();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'kind' });
  const kinds = staffBookingForm.shape.kind.options.map((kind) => ({
    value: kind,
    label: t(`coordinator.book.kinds.${kind}`),
  }));
  const payer = partner
    ? t('coordinator.book.partnerPays', { partner })
    : t('coordinator.book.patientPays', { price: formatPrice(VISIT_PRICE_SEK) });

  return (
    <>
      <SegmentedControl label={t('visits.facts.kind')} options={kinds} value={value} onChange={onChange} />
      <Notice quiet icon="credit-card" text={payer} />
      <CancellationNotice start={start} />
      <FormField
        multiline
        control={control}
        name="reason"
        label={t('coordinator.book.reason')}
        hint={t('coordinator.book.reasonHint')}
        maxCharacters={REASON_MAX_CHARACTERS}
      />
    </>
  );
}
