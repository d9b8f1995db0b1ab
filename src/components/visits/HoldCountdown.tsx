import { HOLD_MINUTES, MINUTE_MS, SECOND_MS, type Instant, type VisitSummary } from '@hemstund/contract';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { useTranslation } from 'react-i18next';
import { formatMinutesAndSeconds } from '../../utils/format';
import { CountdownRing } from './CountdownRing';

const URGENT_MS = 2 * MINUTE_MS;

export const holdLeftMs = ({ holdExpiresAt }: VisitSummary, now: Instant) =>
  Math.max(0, differenceInSeconds(holdExpiresAt ?? now, now)) * SECOND_MS;

export function HoldCountdown({ leftMs, large }: { leftMs: number; large?: boolean }) {
  const { t } = useTranslation();
  const time = formatMinutesAndSeconds(leftMs);
  return (
    <CountdownRing
      large={large}
      left={leftMs}
      whole={HOLD_MINUTES * MINUTE_MS}
      tone={leftMs > URGENT_MS ? 'primary' : 'warning'}
      figure={time}
      unit={t('booking.payment.left')}
      spokenLabel={t('booking.payment.timeLeft', { time })}
    />
  );
}
