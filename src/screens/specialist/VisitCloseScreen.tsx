import type { VisitSummary } from '@hemstund/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { BackToStart } from '../../components/call/BackToStart';
import { ErrorState, LoadingState, Notice, Screen } from '../../components/common';
import { PatientCard } from '../../components/specialist/PatientRecord';
import { VisitStatusBadge } from '../../components/visits/VisitStatusBadge';
import { useNoteDraft } from '../../hooks/useNoteDraft';
import { useVisit } from '../../hooks/useVisit';
import type { StackProps } from '../../navigation/routes';
import { NoteForm } from './NoteForm';

export function VisitCloseScreen({ route }: StackProps<'VisitClose'>) {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const visit = useVisit(visitId);
  const { saved } = useNoteDraft(visitId);

  if (!visit.data || !saved.data) {
    const failed = [visit, saved].find((query) => query.isLoadingError);
    return (
      <Screen title={t('specialist.close.action')}>
        {failed ? <ErrorState error={failed.error} onRetry={failed.refetch} /> : <LoadingState />}
      </Screen>
    );
  }
  if (visit.data.status === 'completed') return <ClosedVisit visit={visit.data} />;
  return <NoteForm key={visitId} visit={visit.data} begun={saved.data} />;
}

function ClosedVisit({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { discard } = useNoteDraft(visit.id);
  useEffect(discard);

  return (
    <Screen title={t(`visits.kind.${visit.kind}`)} footer={<BackToStart />}>
      <Notice kind="good" text={t('specialist.close.done')} />
      <PatientCard visit={visit} badge={<VisitStatusBadge visit={visit} />} />
    </Screen>
  );
}
