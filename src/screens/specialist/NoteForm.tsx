import { isFinished, NOTE_MAX_CHARACTERS, type VisitSummary } from '@hemstund/contract';
import { closeVisitForm } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, Card, CheckboxRow, ErrorNotice, Screen } from '../../components/common';
import { FormField } from '../../components/common/FormField';
import { PatientCard } from '../../components/specialist/PatientRecord';
import { VisitStatusBadge } from '../../components/visits/VisitStatusBadge';
import { useCloseVisit, useEnterCall } from '../../hooks/useMeeting';
import { useNoteDraft, type NoteDraft } from '../../hooks/useNoteDraft';

const NOTE_LINES = 6;

export function NoteForm({ visit, begun }: { visit: VisitSummary; begun: NoteDraft }) {
  const { t } = useTranslation();
  const enterCall = useEnterCall();
  const close = useCloseVisit();
  const { save } = useNoteDraft(visit.id);
  const { control, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(closeVisitForm),
    defaultValues: begun,
  });
  useEffect(() => subscribe({ formState: { values: true }, callback: ({ values }) => save(values) }));

  const underWay = visit.status === 'in_call' && visit.answeredAt !== null;
  const footer = (
    <>
      <ErrorNotice error={close.error} />
      <Button
        needsConnection
        icon="check"
        label={t('specialist.close.confirm')}
        busy={close.isPending}
        disabledReason={
          !underWay &&
          t(isFinished(visit.status) ? 'specialist.close.alreadyOver' : 'specialist.close.notUnderWay')
        }
        onPress={handleSubmit((body) => close.mutate({ params: { id: visit.id }, body }))}
      />
    </>
  );

  return (
    <Screen title={t('specialist.close.action')} footer={footer}>
      <PatientCard visit={visit} badge={<VisitStatusBadge visit={visit} />} />
      <FormField
        multiline
        numberOfLines={NOTE_LINES}
        control={control}
        name="note"
        label={t('specialist.close.note')}
        hint={t('specialist.close.noteHint')}
        maxCharacters={NOTE_MAX_CHARACTERS}
      />
      <Card>
        <Controller
          control={control}
          name="followUpRequested"
          render={({ field }) => (
            <CheckboxRow
              label={t('specialist.close.followUp')}
              hint={t('specialist.close.followUpHint')}
              checked={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Card>
      {underWay && (
        <Button
          needsConnection
          kind="text"
          icon="video"
          label={t('visits.returnToCall')}
          onPress={() => enterCall(visit.id)}
        />
      )}
    </Screen>
  );
}
