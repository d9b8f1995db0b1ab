import { clinicDayOf, type ClinicDay, type FreeSlot } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFreeSlots } from '../../hooks/useBooking';
import { formatLongDay } from '../../utils/format';
import { Button, DayStrip, EmptyState, ErrorNotice, Heading, QueryView, TimeGrid } from '../common';

interface Props {
  specialistId: string;
  chosen?: FreeSlot | null;
  onChoose: (slot: FreeSlot) => void;
}

/** A specialist's free times. The strip has only days with something free, so no tap leads nowhere. */
export function SlotPicker({ specialistId, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const query = useFreeSlots(specialistId);
  const [wantedDay, setWantedDay] = useState<ClinicDay | null>(chosen ? clinicDayOf(chosen.start) : null);

  return (
    <QueryView query={query}>
      {(slotsByDay) => {
        const days = [...slotsByDay.keys()];
        const day = days.find((free) => free === wantedDay) ?? days[0];
        if (!day)
          return (
            <EmptyState icon="calendar" title={t('booking.noFreeTimes')} text={t('booking.tryAnother')} />
          );
        return (
          <>
            <DayStrip days={days} value={day} onChange={setWantedDay}>
              {query.hasNextPage && (
                <Button
                  compact
                  kind="secondary"
                  label={t('booking.later')}
                  busy={query.isFetchingNextPage}
                  onPress={query.fetchNextPage}
                />
              )}
            </DayStrip>
            <ErrorNotice error={query.isFetchNextPageError && query.error} />
            <Heading>{formatLongDay(day)}</Heading>
            <TimeGrid slots={slotsByDay.get(day) ?? []} chosenId={chosen?.id} onChoose={onChoose} />
          </>
        );
      }}
    </QueryView>
  );
}
