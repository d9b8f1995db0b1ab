import {
  cancellationTerms,
  isFinished,
  isKeptWaiting,
  SECOND_MS,
  type Instant,
  type VisitSummary,
} from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PayByCard } from '../../components/booking/PayByCard';
import { Button, Notice, QueryView, Screen } from '../../components/common';
import { CancellationNotice } from '../../components/visits/CancellationNotice';
import { CancelVisitDialog } from '../../components/visits/CancelVisitDialog';
import { isActionable, TestDevicesButton, VisitAction } from '../../components/visits/VisitAction';
import { VisitFacts } from '../../components/visits/VisitFacts';
import { VisitRecordCard } from '../../components/visits/VisitRecordCard';
import { isOwed } from '../../components/visits/visitWords';
import { useNow } from '../../hooks/useNow';
import { useVisit } from '../../hooks/useVisit';
import type { StackProps } from '../../navigation/routes';

export function VisitScreen({ route }: StackProps<'Visit'>) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const query = useVisit(route.params.visitId);

  return (
    <Screen
      title={t('visits.visit')}
      updatedAt={query.dataUpdatedAt}
      refreshing={query.isRefetching}
      footer={query.data && !isFinished(query.data.status) && <VisitAction visit={query.data} now={now} />}
    >
      <QueryView query={query}>{(visit) => <VisitDetails visit={visit} now={now} />}</QueryView>
    </Screen>
  );
}

interface Props {
  visit: VisitSummary;
  now: Instant;
}

function VisitDetails({ visit, now }: Props) {
  const { t } = useTranslation();
  const { status, cancelCause } = visit;
  const actionable = isActionable(visit, now);

  return (
    <>
      {cancelCause && <Notice quiet text={t(`visits.cancelCause.${cancelCause}`)} />}
      <VisitFacts visit={visit} />
      {isOwed(visit) && (
        <PayByCard visit={visit} label={t('visits.payNow')} kind={actionable ? 'secondary' : 'forward'} />
      )}
      <VisitRecordCard visitId={visit.id} />
      {!isFinished(status) && !actionable && <TestDevicesButton visitId={visit.id} />}
      {cancellationTerms(visit, now) && <Cancelling visit={visit} now={now} />}
    </>
  );
}

function Cancelling({ visit, now }: Props) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const bookedStart = visit.status !== 'pending_payment' && visit.scheduledAt;

  return (
    <>
      {isKeptWaiting(visit, now) ? (
        <Notice text={t('visits.terms.keptWaiting')} />
      ) : (
        bookedStart && <CancellationNotice start={bookedStart} />
      )}
      <Button
        compact
        needsConnection
        kind="danger"
        label={t('visits.cancel.action')}
        onPress={() => setAsking(true)}
      />
      {asking && <CancelVisitDialog visit={visit} onClose={() => setAsking(false)} />}
    </>
  );
}
