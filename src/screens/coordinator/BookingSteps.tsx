import type { FoundPatient, VisitSummary, Wire } from '@hemstund/contract';
import { staffBookingForm } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, ErrorNotice, Notice, Screen } from '../../components/common';
import { BookingDetails } from '../../components/coordinator/BookingDetails';
import { ChoiceRow } from '../../components/coordinator/ChoiceRow';
import { OfferPicker, OfferRows, type OfferChoice } from '../../components/coordinator/OfferPicker';
import { useBookForPatient } from '../../hooks/useCoordinator';
import { showSnackbar } from '../../store/snackbar';

interface Props {
  patient: FoundPatient;
  /** The follow-up task that the booking closes. Its specialist is chosen from the start. */
  task?: Wire<'GET /tasks/:id', 'reply'>;
  onChangePatient?: () => void;
  onBooked: (visit: VisitSummary) => void;
}

export function BookingSteps({ patient, task, onChangePatient, onBooked }: Props) {
  const { t } = useTranslation();
  const book = useBookForPatient();
  const [choice, setChoice] = useState<OfferChoice>(task?.visit ?? {});
  const { specialty, specialist, slot } = choice;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(staffBookingForm),
    defaultValues: { kind: task ? 'follow_up' : 'booked_by_staff', reason: '' },
  });

  function choose(next: OfferChoice) {
    if (book.isPending) return;
    book.reset();
    setChoice(next);
  }

  function finish(visit: VisitSummary) {
    showSnackbar(t('coordinator.book.done', { name: patient.name }));
    onBooked(visit);
  }

  const confirm = (slotId: string) =>
    handleSubmit((details) =>
      book.mutate(
        { params: { id: patient.id }, body: { ...details, slotId, taskId: task?.id } },
        { onSuccess: finish },
      ),
    );

  const footer = slot && (
    <>
      <ErrorNotice error={book.error} />
      <Button
        needsConnection
        label={t('coordinator.book.confirm')}
        busy={book.isPending}
        onPress={confirm(slot.id)}
      />
    </>
  );

  return (
    // The key starts each step scrolled to its top.
    <Screen
      key={slot?.id ?? specialist?.id ?? specialty}
      root={!task}
      title={t('coordinator.book.title')}
      footer={footer}
    >
      {task?.done && book.isIdle && <Notice kind="warning" text={t('coordinator.book.taskDone')} />}
      <Card>
        <ChoiceRow label={t('coordinator.book.patient')} value={patient.name} onChange={onChangePatient} />
        <OfferRows choice={choice} onChange={choose} />
      </Card>
      {slot ? (
        <BookingDetails control={control} start={slot.start} partner={patient.partner} />
      ) : (
        <OfferPicker choice={choice} onChange={choose} />
      )}
    </Screen>
  );
}
