import type { VisitStatus, VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme';
import { Badge } from '../common';
import { chargeText, isOwed } from './visitWords';

const TONES: Record<VisitStatus, Tone> = {
  pending_payment: 'warning',
  scheduled: 'info',
  ready: 'good',
  in_call: 'good',
  completed: 'good',
  cancelled: 'neutral',
  late_cancelled: 'warning',
  no_show: 'error',
};

export function VisitStatusBadge({ visit: { kind, status } }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const queued = kind === 'drop_in' && status === 'scheduled';
  return <Badge tone={TONES[status]} label={t(`visits.status.${queued ? 'queued' : status}`)} />;
}

export function OwedBadge({ visit }: { visit: VisitSummary }) {
  return isOwed(visit) && <Badge tone="warning" icon="credit-card" label={chargeText(visit)} />;
}
