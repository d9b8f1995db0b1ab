import { VISIT_PRICE_SEK } from '@hemstund/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/errors';
import { FRAME_TEXT_SCALE } from '../../theme';
import { formatPrice } from '../../utils/format';
import { Button, ErrorNotice, Text } from '../common';
import type { RequestForm, VisitRequest } from './useRequestForm';

interface Props {
  form: RequestForm;
  busy: boolean;
  error: ApiError | null;
  disabledReason?: string | false;
  onConfirm: (request: VisitRequest) => void;
}

/** The pinned action under the request's fields, with what must stay in sight while the keyboard is up. */
export function ConfirmRequest({ form, error, onConfirm, ...button }: Props) {
  const { t } = useTranslation();
  const [payer, code] = useWatch({ control: form.control, name: ['payer', 'agreementCode'] });
  const [sentCode, setSentCode] = useState(code);
  const byCard = payer === 'card';
  const label = byCard
    ? t('booking.confirmAndPay', { price: formatPrice(VISIT_PRICE_SEK) })
    : t('booking.confirm');
  const outdated = error?.code === 'agreement_invalid' && (byCard || code !== sentCode);
  const confirm = form.handleSubmit((request) => {
    setSentCode(code);
    onConfirm(request);
  });

  return (
    <>
      {!outdated && <ErrorNotice error={error} />}
      <Text variant="secondary" centered maxFontSizeMultiplier={FRAME_TEXT_SCALE}>
        {t('booking.noExemption')}
      </Text>
      <Button {...button} needsConnection label={label} onPress={confirm} />
    </>
  );
}
