import { canMarkNoShow, GRACE_MINUTES, type Instant, type VisitSummary } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecordNoShow } from '../../hooks/useCoordinator';
import { formatPrice } from '../../utils/format';
import { Button, ConfirmDialog } from '../common';

export function NoShowButton({ visit, now }: { visit: VisitSummary; now: Instant }) {
  const { t } = useTranslation();
  const mark = useRecordNoShow();
  const [asking, setAsking] = useState(false);
  const hasJoined = visit.status === 'ready' && !visit.missedCallAt;
  const whyNot = hasJoined
    ? t('coordinator.visit.noShowJoined')
    : t('coordinator.visit.noShowFrom', { minutes: GRACE_MINUTES });

  return (
    <>
      <Button
        needsConnection
        label={t('coordinator.visit.noShow')}
        disabledReason={!canMarkNoShow(visit, now) && whyNot}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        needsConnection
        visible={asking}
        title={t('coordinator.visit.noShowTitle')}
        text={t('coordinator.visit.noShowText', {
          name: visit.patient.name,
          price: formatPrice(visit.priceSek),
        })}
        confirmLabel={t('coordinator.visit.noShowConfirm')}
        dismissLabel={t('visits.cancel.keep')}
        busy={mark.isPending}
        error={mark.error}
        onConfirm={() => mark.mutate({ params: { id: visit.id } })}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
