import type { VisitSummary } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DeviceCheck } from '../../components/call/DeviceCheck';
import { DeviceProblem } from '../../components/call/DeviceProblem';
import { PlaceTip } from '../../components/call/PlaceTip';
import { WaitingStatus } from '../../components/call/WaitingStatus';
import { Button, ConfirmDialog, EmergencyNotice, Notice, QueryView, Screen } from '../../components/common';
import { isPaidByCard } from '../../components/visits/visitWords';
import { useQueuePlace } from '../../hooks/useDropIn';
import { useStandBy } from '../../hooks/useMeeting';
import { useCancelVisit } from '../../hooks/useBooking';
import { useConnection } from '../../store/connection';
import { formatPrice, specialtyName } from '../../utils/format';

export function WaitingRoom({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const queuePlace = useQueuePlace(visit.id);
  const offline = useConnection((connection) => connection.status !== 'online');
  useStandBy();

  return (
    <Screen
      title={t('dropIn.title')}
      subtitle={specialtyName(visit.specialty)}
      footer={<LeaveQueue visit={visit} />}
    >
      {offline && <Notice text={t('dropIn.keepsPlace')} />}
      <DeviceProblem />
      <QueryView query={queuePlace}>
        {({ place }) =>
          place && (
            <WaitingStatus
              emblem={String(place.position)}
              title={t('dropIn.position', place)}
              news={t('dropIn.wait', { count: place.waitMinutes })}
            />
          )
        }
      </QueryView>
      <EmergencyNotice />
      <DeviceCheck />
      <PlaceTip />
    </Screen>
  );
}

function LeaveQueue({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const leave = useCancelVisit();
  const [asking, setAsking] = useState(false);
  const price = formatPrice(visit.priceSek);

  return (
    <>
      <Button
        needsConnection
        kind="secondary"
        icon="log-out"
        label={t('dropIn.leave.action')}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        needsConnection
        visible={asking}
        title={t('dropIn.leave.title')}
        text={t(isPaidByCard(visit) ? 'dropIn.leave.refunded' : 'dropIn.leave.free', { price })}
        confirmLabel={t('dropIn.leave.confirm')}
        dismissLabel={t('dropIn.leave.stay')}
        busy={leave.isPending}
        error={leave.error}
        onConfirm={() => leave.mutate({ params: { id: visit.id }, body: {} })}
        onDismiss={() => setAsking(false)}
      />
    </>
  );
}
