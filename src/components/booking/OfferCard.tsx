import type { Offer } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { formatLongDay, formatTime, specialtyName } from '../../utils/format';
import { Card, CardRow, Initials } from '../common';

/** A time, and whom it is with. */
export function OfferCard({ offer: { start, specialist }, onPress }: { offer: Offer; onPress?: () => void }) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress}>
      <CardRow
        leading={<Initials name={specialist.name} />}
        title={t('common.dayAtTime', { day: formatLongDay(start), time: formatTime(start) })}
        subtitle={`${specialist.name} · ${specialtyName(specialist.specialty)}`}
        chevron={Boolean(onPress)}
      />
    </Card>
  );
}
