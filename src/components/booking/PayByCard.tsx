import type { VisitSummary } from '@hemstund/contract';
import { useEffect, useEffectEvent, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useCardPayment } from '../../hooks/usePayment';
import { Button, ErrorNotice, Notice } from '../common';

interface Props extends Pick<ComponentProps<typeof Button>, 'label' | 'kind'> {
  visit: VisitSummary;
  /** The tap that led here already asked for the payment page. */
  openAtOnce?: boolean;
}

/** The button that opens the payment page, with whatever went wrong the last time. */
export function PayByCard({ visit, label, kind, openAtOnce }: Props) {
  const { t } = useTranslation();
  const payment = useCardPayment(visit);
  const declined = visit.charge?.status === 'failed';
  const open = useEffectEvent(payment.open);

  useEffect(() => {
    if (openAtOnce) open();
  }, [openAtOnce]);

  return (
    <>
      {declined && <Notice kind="error" text={t('booking.payment.declined')} />}
      {payment.blocked && <Notice kind="warning" text={t('booking.payment.notOpened')} />}
      <ErrorNotice error={payment.error} />
      <Button
        needsConnection
        kind={kind}
        icon="credit-card"
        label={declined ? t('booking.payment.anotherCard') : label}
        busy={payment.opening}
        onPress={payment.open}
      />
    </>
  );
}
