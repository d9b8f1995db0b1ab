import { cancellationTerms, type VisitSummary } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ApiError } from '../../api/errors';
import { useCancelVisit } from '../../hooks/useBooking';
import { serverNow } from '../../store/serverClock';
import { showSnackbar } from '../../store/snackbar';
import { formatPrice } from '../../utils/format';
import { ConfirmDialog, Notice, Text } from '../common';
import { isPaidByCard } from './visitWords';

interface Props {
  visit: VisitSummary;
  /** A coordinator cancelling for the clinic, which never costs the patient anything. */
  forClinic?: boolean;
  onClose: () => void;
}

/** Mount it to ask. It accepts the late fee only after it has shown the warning. */
export function CancelVisitDialog({ visit, forClinic = false, onClose }: Props) {
  const { t } = useTranslation();
  const cancel = useCancelVisit();
  // Fixed at opening, so the terms cannot change under a finger. If they do, the server refuses and we ask again.
  const [late, setLate] = useState(() => !forClinic && cancellationTerms(visit, serverNow()) === 'late');
  const price = formatPrice(visit.priceSek);

  // A promise, since the cancelled visit may take this dialog off the screen before a callback would run.
  const confirm = () =>
    cancel.mutateAsync({ params: { id: visit.id }, body: { acceptLateFee: late, forClinic } }).then(
      () => {
        showSnackbar(t('visits.cancel.done'));
        onClose();
      },
      (error: ApiError) => setLate(late || error.code === 'late_fee_applies'),
    );

  return (
    <ConfirmDialog
      visible
      danger
      needsConnection
      title={t('visits.cancel.title')}
      confirmLabel={t(late ? 'visits.cancel.confirmLate' : 'visits.cancel.confirm')}
      dismissLabel={t('visits.cancel.keep')}
      busy={cancel.isPending}
      error={cancel.error}
      onConfirm={confirm}
      onDismiss={onClose}
    >
      {late ? (
        <Notice kind="warning" text={t('visits.cancel.late', { price })} />
      ) : (
        <Text>{t(isPaidByCard(visit) ? 'visits.cancel.refunded' : 'visits.cancel.free', { price })}</Text>
      )}
    </ConfirmDialog>
  );
}
