import { canJoin, type VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { usePresence } from '../../hooks/useMeeting';
import { Badge } from '../common';
import { VisitStatusBadge } from '../visits/VisitStatusBadge';

/** Whether the patient is there right now, while a call is due. At other times, how the visit stands. */
export function PresenceBadge({ visit, now }: { visit: VisitSummary; now: Date }) {
  const { t } = useTranslation();
  if (visit.status === 'ready') return <ReadyBadge visit={visit} />;
  const awaited = visit.status === 'scheduled' && canJoin(visit, now);
  return awaited ? (
    <Badge tone="neutral" label={t('specialist.presence.notReady')} />
  ) : (
    <VisitStatusBadge visit={visit} />
  );
}

function ReadyBadge({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { data, isSuccess } = usePresence(visit.id);
  if (!isSuccess) return <VisitStatusBadge visit={visit} />;
  const absence = visit.missedCallAt ? 'missed' : 'away';
  return data.patientPresent ? (
    <Badge tone="good" icon="user-check" label={t('specialist.presence.present')} />
  ) : (
    <Badge tone="warning" label={t(`specialist.presence.${absence}`)} />
  );
}
