import { freeCancellationEndsAt, SECOND_MS } from '@hemstund/contract';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { formatDayAndTime } from '../../utils/format';
import { Notice } from '../common';

/** Until when a visit with this start is free to cancel, or that it no longer is. */
export function CancellationNotice({ start }: { start: string }) {
  const { t } = useTranslation();
  const now = useNow(SECOND_MS);
  const deadline = freeCancellationEndsAt(start);
  return isBefore(now, deadline) ? (
    <Notice
      quiet
      kind="good"
      icon="rotate-ccw"
      title={t('visits.terms.freeTitle', { deadline: formatDayAndTime(deadline) })}
      text={t('visits.terms.free')}
    />
  ) : (
    <Notice quiet kind="warning" title={t('visits.terms.lateTitle')} text={t('visits.terms.late')} />
  );
}
