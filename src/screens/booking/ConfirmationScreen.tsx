import { JOIN_OPENS_MINUTES, type VisitSummary } from '@hemstund/contract';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, EmptyState, Notice, QueryView, Screen, useAnnouncement } from '../../components/common';
import { CancellationNotice } from '../../components/visits/CancellationNotice';
import { VisitFacts } from '../../components/visits/VisitFacts';
import { useUser } from '../../hooks/useUser';
import { useVisit } from '../../hooks/useVisit';
import type { StackProps } from '../../navigation/routes';

export function ConfirmationScreen({ navigation, route }: StackProps<'Confirmation'>) {
  const { t } = useTranslation();
  const { visitId } = route.params;
  const query = useVisit(visitId);
  const booked = query.data?.status === 'scheduled';

  return (
    <Screen
      title={t('booking.confirmation.title')}
      onBack={null}
      footer={
        <Button label={t('common.done')} onPress={() => navigation.popTo('Tabs', { screen: 'Home' })} />
      }
    >
      {/* This address can be opened again after the visit was cancelled, and must not call it booked then. */}
      <QueryView query={query}>
        {(visit) => (booked ? <Booked visit={visit} /> : <VisitFacts visit={visit} />)}
      </QueryView>
    </Screen>
  );
}

function Booked({ visit }: { visit: VisitSummary }) {
  const { t } = useTranslation();
  const { email } = useUser();
  const title = t('booking.confirmation.booked');
  useAnnouncement(title);

  return (
    <>
      <View>
        <EmptyState icon="check" tone="good" title={title} text={t('booking.confirmation.mail', { email })} />
      </View>
      <VisitFacts visit={visit} />
      {visit.scheduledAt && <CancellationNotice start={visit.scheduledAt} />}
      <Notice quiet icon="sun" text={t('booking.confirmation.onTheDay', { minutes: JOIN_OPENS_MINUTES })} />
    </>
  );
}
