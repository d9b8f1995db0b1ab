import type { Instant } from '@hemstund/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { useTranslation } from 'react-i18next';
import { CountdownRing } from '../visits/CountdownRing';

/** The ring empties three times: over the last week, the last day and the last hour. */
function inLargestUnit(minutes: number) {
  if (minutes <= 60) return { unit: 'minutes', left: minutes, whole: 60 } as const;
  const hours = Math.round(minutes / 60);
  if (hours <= 24) return { unit: 'hours', left: hours, whole: 24 } as const;
  return { unit: 'days', left: Math.round(hours / 24), whole: 7 } as const;
}

export function StartCountdown({ start, now }: { start: Instant; now: Instant }) {
  const { t } = useTranslation();
  const minutes = differenceInMinutes(start, now, { roundingMethod: 'ceil' });
  if (minutes <= 0) {
    const word = t('home.countdown.now');
    return <CountdownRing left={1} whole={1} tone="good" figure={word} spokenLabel={word} />;
  }

  const { left, whole, ...scale } = inLargestUnit(minutes);
  const unit = t(`home.countdown.${scale.unit}`, { count: left });
  const spokenLabel = t('home.countdown.startsIn', { amount: left, unit });
  return (
    <CountdownRing
      left={left}
      whole={whole}
      tone="primary"
      figure={String(left)}
      unit={unit}
      spokenLabel={spokenLabel}
    />
  );
}
