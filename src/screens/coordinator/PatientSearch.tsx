import type { FoundPatient } from '@hemstund/contract';
import { patientSearchForm } from '@hemstund/contract/schemas';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, ErrorNotice, Notice, Screen } from '../../components/common';
import { FormField } from '../../components/common/FormField';
import { useFindPatient } from '../../hooks/useCoordinator';

/** Finds a patient who can be booked for, or says why there is none. */
export function PatientSearch({ onFound }: { onFound: (patient: FoundPatient) => void }) {
  const { t } = useTranslation();
  const find = useFindPatient();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(patientSearchForm),
    defaultValues: { personalNumber: '' },
  });
  const search = handleSubmit(
    (body) => find.mutate({ body }, { onSuccess: ({ patient }) => patient?.hasProfile && onFound(patient) }),
    () => find.reset(),
  );
  const found = find.data?.patient;

  return (
    <Screen
      root
      title={t('coordinator.book.title')}
      footer={
        <Button
          needsConnection
          icon="search"
          label={t('coordinator.book.search')}
          busy={find.isPending}
          onPress={search}
        />
      }
    >
      <FormField
        control={control}
        name="personalNumber"
        label={t('coordinator.book.personalNumber')}
        hint={t('coordinator.book.numberHint')}
        inputMode="tel"
        autoComplete="off"
        enterKeyHint="search"
        onSubmitEditing={() => search()}
      />
      <ErrorNotice error={find.error} />
      {found === null && <Notice kind="warning" text={t('coordinator.book.notFound')} />}
      {found && !found.hasProfile && (
        <Notice kind="warning" text={t('coordinator.book.noProfile', { name: found.name })} />
      )}
    </Screen>
  );
}
