import type { Offer } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { ConfirmRequest } from '../../components/booking/ConfirmRequest';
import { OfferCard } from '../../components/booking/OfferCard';
import { RequestFields } from '../../components/booking/RequestFields';
import { SlotGone } from '../../components/booking/SlotGone';
import { useRequestForm, type VisitRequest } from '../../components/booking/useRequestForm';
import { Screen } from '../../components/common';
import { CancellationNotice } from '../../components/visits/CancellationNotice';
import { useBookVisit, useSlot } from '../../hooks/useBooking';
import type { StackProps } from '../../navigation/routes';
import { chooseOffer, useBookingChoices } from '../../store/bookingDraft';
import { BackToFirstStep, bookingStep, moveOn } from './steps';

export function BookReasonScreen(props: StackProps<'BookReason'>) {
  const { specialist, slot } = useBookingChoices();
  if (!specialist || !slot) return <BackToFirstStep />;
  return <LastStep key={slot.id} offer={{ ...slot, specialist }} {...props} />;
}

function LastStep({ offer, navigation }: StackProps<'BookReason'> & { offer: Offer }) {
  const { t } = useTranslation();
  const form = useRequestForm();
  const slot = useSlot(offer.id).data;
  const booking = useBookVisit();
  const header = { title: t('booking.steps.reason'), step: bookingStep(4) };

  const book = (request: VisitRequest) =>
    booking.mutate(
      { body: { ...request, slotId: offer.id } },
      { onSuccess: (visit) => moveOn(navigation, visit) },
    );

  if (slot?.bookable === false) {
    return (
      <Screen key="gone" {...header}>
        <SlotGone
          start={slot.start}
          nearest={slot.nearest}
          onChoose={chooseOffer}
          onSeeOthers={() => navigation.popTo('BookSpecialist')}
        />
      </Screen>
    );
  }

  return (
    <Screen
      {...header}
      footer={<ConfirmRequest form={form} busy={booking.isPending} error={booking.error} onConfirm={book} />}
    >
      <OfferCard offer={offer} />
      <CancellationNotice start={offer.start} />
      <RequestFields form={form} autoFocus={!form.getValues('reason')} />
    </Screen>
  );
}
