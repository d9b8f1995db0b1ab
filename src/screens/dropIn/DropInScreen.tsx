import type { Specialty, Wire } from '@hemstund/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequest } from '../../components/booking/ConfirmRequest';
import { OpenSpecialties } from '../../components/booking/OpenSpecialties';
import { RequestFields } from '../../components/booking/RequestFields';
import { useRequestForm, type VisitRequest } from '../../components/booking/useRequestForm';
import { Button, EmergencyNotice, EmptyState, Notice, QueryView, Screen } from '../../components/common';
import { useOpenDropIns, useRequestDropIn } from '../../hooks/useDropIn';
import type { StackProps } from '../../navigation/routes';
import { moveOn } from '../booking/steps';

export function DropInScreen(props: StackProps<'DropIn'>) {
  const { t } = useTranslation();
  const query = useOpenDropIns();
  if (query.data?.length) return <DropInForm open={query.data} {...props} />;

  return (
    <Screen title={t('home.dropIn.title')}>
      <QueryView query={query}>
        {() => (
          <EmptyState icon="moon" title={t('booking.dropIn.closed')} text={t('booking.dropIn.closedText')}>
            <Button
              needsConnection
              label={t('visits.book')}
              onPress={() => props.navigation.replace('BookSpecialty')}
            />
          </EmptyState>
        )}
      </QueryView>
      <EmergencyNotice />
    </Screen>
  );
}

function DropInForm({ open, navigation }: StackProps<'DropIn'> & { open: Wire<'GET /drop-in', 'reply'> }) {
  const { t } = useTranslation();
  const form = useRequestForm();
  const dropIn = useRequestDropIn();
  const [wanted, setWanted] = useState<Specialty | undefined>(
    open.length === 1 ? open[0]?.specialty : undefined,
  );
  // If the wanted one closes, the patient chooses again rather than being moved to another.
  const specialty = open.find((each) => each.specialty === wanted)?.specialty;

  const join = (request: VisitRequest) => {
    if (specialty)
      dropIn.mutate({ body: { ...request, specialty } }, { onSuccess: (visit) => moveOn(navigation, visit) });
  };

  return (
    <Screen
      title={t('home.dropIn.title')}
      footer={
        <ConfirmRequest
          form={form}
          busy={dropIn.isPending}
          error={dropIn.error}
          disabledReason={!specialty && t('booking.dropIn.chooseFirst')}
          onConfirm={join}
        />
      }
    >
      <OpenSpecialties open={open} value={specialty} onChange={setWanted} />
      <Notice quiet kind="good" icon="rotate-ccw" text={t('booking.dropIn.terms')} />
      <RequestFields form={form} />
    </Screen>
  );
}
