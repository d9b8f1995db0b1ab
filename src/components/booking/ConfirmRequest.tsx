import { VISIT_PRICE_SEK } from '@hemstund/contract';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/errors';
import { formatPrice } from '../../utils/format';
import { Button, ErrorNotice } from '../common';
import type { RequestForm, VisitRequest } from './useRequestForm';

interface Props {
  form: RequestForm;
  busy: boolean;
  error: ApiError | null;
  disabledReason?: string | false;
  onConfirm: (request: VisitRequest) => void;
}

/** The pinned action under the request's fields, with the server's refusal where it cannot be missed. */
export function ConfirmRequest({ form, error, onConfirm, ...button }: Props) {
  const { t } = useTranslation();
  const byCard = useWatch({ control: form.control, name: 'payer' }) === 'card';
  const label = byCard
    ? t('booking.confirmAndPay', { price: formatPrice(VISIT_PRICE_SEK) })
    : t('booking.confirm');
  const outdated = byCard && error?.code === 'agreement_invalid';

  return (
    <>
      {!outdated && <ErrorNotice error={error} />}
      <Button {...button} needsConnection label={label} onPress={form.handleSubmit(onConfirm)} />
    </>
  );
}
