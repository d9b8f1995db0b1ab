import { SECOND_MS, type Offer } from '@hemstund/contract';
import { isBefore } from 'date-fns/isBefore';
import { useTranslation } from 'react-i18next';
import { useNow } from '../../hooks/useNow';
import { Button, Notice } from '../common';
import { OfferCard } from './OfferCard';

interface Props {
  start: string;
  nearest: Offer[];
  onChoose: (offer: Offer) => void;
  onSeeOthers: () => void;
}

/** Says that the chosen time can no longer be had, and offers the nearest ones. */
export function SlotGone({ start, nearest, onChoose, onSeeOthers }: Props) {
  const { t } = useTranslation();
  const ahead = isBefore(useNow(SECOND_MS), start);
  return (
    <>
      <Notice
        kind="warning"
        title={t(ahead ? 'booking.taken.title' : 'booking.taken.passed')}
        text={t('booking.taken.text')}
      />
      {nearest.map((offer) => (
        <OfferCard key={offer.id} offer={offer} onPress={() => onChoose(offer)} />
      ))}
      <Button kind="secondary" label={t('booking.taken.all')} onPress={onSeeOthers} />
    </>
  );
}
