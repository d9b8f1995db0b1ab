import type { VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { formatLongDay, formatTime } from '../../utils/format';
import { Card, DetailRows } from '../common';
import { VisitWho } from './VisitCard';
import { VisitStatusBadge } from './VisitStatusBadge';
import { chargeText, refundText, shownStart } from './visitWords';

/** A card with all that is known of a visit but its health text: who, when, how it stands and what it costs. */
export function VisitFacts({ visit, forStaff }: { visit: VisitSummary; forStaff?: boolean }) {
  const { t } = useTranslation();
  const start = shownStart(visit);
  const special = visit.kind === 'drop_in' || visit.kind === 'follow_up';
  return (
    <Card>
      <VisitWho visit={visit} forStaff={forStaff} trailing={<VisitStatusBadge visit={visit} />} />
      <DetailRows
        ruledAbove
        rows={[
          { icon: 'calendar', label: t('visits.facts.date'), value: formatLongDay(start) },
          { icon: 'clock', label: t('common.time'), value: formatTime(start) },
          { icon: 'video', label: t('visits.facts.kind'), value: special && t(`visits.kind.${visit.kind}`) },
          {
            icon: 'credit-card',
            label: t(`visits.chargeFor.${visit.charge?.reason ?? 'visit'}`),
            value: chargeText(visit),
          },
          { icon: 'rotate-ccw', label: t('visits.facts.refund'), value: refundText(visit) },
        ]}
      />
    </Card>
  );
}
