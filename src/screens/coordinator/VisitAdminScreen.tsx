import {
  cancellationTerms,
  canMove,
  isFinished,
  SECOND_MS,
  type Instant,
  type VisitSummary,
} from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Notice, QueryView, Screen, Text } from '../../components/common';
import { NoShowButton } from '../../components/coordinator/NoShowButton';
import { PatientRecord } from '../../components/specialist/PatientRecord';
import { CancelVisitDialog } from '../../components/visits/CancelVisitDialog';
import { VisitFacts } from '../../components/visits/VisitFacts';
import { useNow } from '../../hooks/useNow';
import { useVisit } from '../../hooks/useVisit';
import type { StackProps } from '../../navigation/routes';

export function VisitAdminScreen({ route }: StackProps<'VisitAdmin'>) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const query = useVisit(route.params.visitId);

  return (
    <Screen
      title={t('coordinator.visit.title')}
      footer={
        query.data && canMove(query.data.status, 'no_show') && <NoShowButton visit={query.data} now={now} />
      }
    >
      <QueryView query={query}>
        {(visit) => (
          <>
            {visit.status === 'no_show' && <Notice text={t('coordinator.visit.noShowDone')} />}
            <VisitFacts forStaff visit={visit} />
            <Card>
              <PatientRecord visitId={visit.id} />
            </Card>
            {!isFinished(visit.status) && <CancelButtons visit={visit} now={now} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function CancelButtons({ visit, now }: { visit: VisitSummary; now: Instant }) {
  const { t } = useTranslation();
  const [party, setParty] = useState<'patient' | 'clinic' | null>(null);

  return (
    <>
      <Text variant="secondary">{t('coordinator.visit.cancelHint')}</Text>
      {cancellationTerms(visit, now) && (
        <Button
          compact
          needsConnection
          kind="danger"
          label={t('coordinator.visit.cancelForPatient')}
          onPress={() => setParty('patient')}
        />
      )}
      <Button
        compact
        needsConnection
        kind="danger"
        label={t('coordinator.visit.cancelForClinic')}
        onPress={() => setParty('clinic')}
      />
      {party && (
        <CancelVisitDialog visit={visit} forClinic={party === 'clinic'} onClose={() => setParty(null)} />
      )}
    </>
  );
}
