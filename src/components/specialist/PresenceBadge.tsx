import { canJoin, type VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { Badge } from '../common';
import { VisitStatusBadge } from '../visits/VisitStatusBadge';

interface Props {
  visit: VisitSummary;
  present: boolean | undefined;
  now: Date;
}

/** Whether the patient is there right now, while a call is due. At other times, how the visit stands. */
export function PresenceBadge({ visit, present, now }: Props) {
  const { t } = useTranslation();
  if (present === undefined || visit.status === 'in_call' || !canJoin(visit, now))
    return <VisitStatusBadge visit={visit} />;
  if (present) return <Badge tone="good" icon="user-check" label={t('specialist.presence.present')} />;
  if (visit.status === 'scheduled') return <Badge tone="neutral" label={t('specialist.presence.notReady')} />;
  return (
    <Badge
      tone="warning"
      label={t(visit.missedCallAt ? 'specialist.presence.missed' : 'specialist.presence.away')}
    />
  );
}
