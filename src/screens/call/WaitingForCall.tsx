import { isKeptWaiting, SECOND_MS, type VisitSummary } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Advice } from '../../components/call/Advice';
import { DeviceCheck } from '../../components/call/DeviceCheck';
import { DeviceProblem } from '../../components/call/DeviceProblem';
import { WaitingStatus } from '../../components/call/WaitingStatus';
import { Button, Screen } from '../../components/common';
import { initialsOf } from '../../components/common/Initials';
import { CancelVisitDialog } from '../../components/visits/CancelVisitDialog';
import { isPaidByCard, shownStart } from '../../components/visits/visitWords';
import { usePresence, useStandBy } from '../../hooks/useMeeting';
import { useNow } from '../../hooks/useNow';
import { useOtherName } from '../../hooks/useOtherName';
import { formatDayAndTime } from '../../utils/format';

export function WaitingForCall({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const name = useOtherName(visit);
  const { data: presence, isError } = usePresence(visit.id);
  const news = presence?.specialistBusy ? 'busy' : presence?.patientPresent && 'told';
  const [cancelling, setCancelling] = useState(false);
  useStandBy();

  return (
    <Screen title={t('call.title')} subtitle={formatDayAndTime(shownStart(visit), now)}>
      <DeviceProblem />
      <WaitingStatus
        emblem={initialsOf(name)}
        title={t('call.waiting.title')}
        news={news && !isError && t(`call.waiting.${news}`, { name })}
      />
      {isKeptWaiting(visit, now) && (
        <Advice icon="clock" tone="warning" title={t('call.waiting.lateTitle')} text={t('call.waiting.late')}>
          <Button
            compact
            needsConnection
            kind="secondary"
            label={t(isPaidByCard(visit) ? 'call.waiting.refund' : 'call.waiting.cancelFree')}
            onPress={() => setCancelling(true)}
          />
        </Advice>
      )}
      <DeviceCheck />
      {cancelling && <CancelVisitDialog visit={visit} onClose={() => setCancelling(false)} />}
    </Screen>
  );
}
